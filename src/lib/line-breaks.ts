const NO_BREAK_SPACE = '\u00a0';
const ZERO_WIDTH_SPACE = '\u200b';
const WORD_JOINER = '\u2060';

// A longer word would not fit on one line with its number at 200% text.
const NUMBER_BEFORE_SHORT_WORD = /(^|[^\w:-])(\d{1,3}) (?=\S{1,9}(?!\S))/g;
const EMAIL_ADDRESS = /\S+@\S+/g;
// Not the last dot, which would leave ".com" alone on a line.
const ADDRESS_BREAK = /@|\.(?=\w\S*[.@]\w)/g;

export function preventWrap(text: string): string {
  // A line can break after a dash even when a no-break space follows.
  return text.replaceAll(' ', NO_BREAK_SPACE).replaceAll('–', `–${WORD_JOINER}`);
}

/**
 * Keeps a number with its unit or month and a "·" with the word before it, and lets text wrap
 * after an underscore and before the "@" and the dots of an e-mail address.
 */
export function adjustLineBreaks(text: string): string {
  return text
    .replace(EMAIL_ADDRESS, (address) => address.replace(ADDRESS_BREAK, `${ZERO_WIDTH_SPACE}$&`))
    .replaceAll('_', `_${ZERO_WIDTH_SPACE}`)
    .replace(NUMBER_BEFORE_SHORT_WORD, `$1$2${NO_BREAK_SPACE}`)
    .replaceAll('© ', `©${NO_BREAK_SPACE}`)
    .replaceAll(' · ', `${NO_BREAK_SPACE}· `);
}
