export const RIGHT_TO_LEFT_MARK = '\u200f';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export function hasArabicLetters(text: string): boolean {
  return /[\u0621-\u064a]/.test(text);
}

/** Keeps `text` from reordering its neighbours, as a Latin name does to the date that follows it in Arabic. */
export function isolateText(text: string): string {
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}
