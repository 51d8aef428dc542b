const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Replaces the digits that an Arabic or Persian keypad types with 0 to 9. */
export function toLatinDigits(text: string): string {
  // Both digit blocks start at a multiple of 16.
  return text.replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}
