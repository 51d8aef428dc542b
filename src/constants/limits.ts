/** The server's limit for names and other one-line text. */
export const MAX_SHORT_TEXT_LENGTH = 200;
