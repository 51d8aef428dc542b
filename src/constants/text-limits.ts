/** The lengths of the server's `ShortText` and `LongText`. */
export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 2000;
