import { hasArabicLetters, isolateText, RIGHT_TO_LEFT_MARK } from '@/lib/bidi';

const SEPARATOR = ' · ';

/** Joins the parts that are present into one line, such as "Riverside Depot · 30 min break". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  const texts = parts.filter((part): part is string => Boolean(part));
  if (!texts.some(hasArabicLetters)) {
    return texts.join(SEPARATOR);
  }
  // Unless isolated, a Latin name pulls the number after it out of an Arabic date.
  const line = texts.map(isolateText).join(SEPARATOR);
  // Isolated parts give the line no direction, so inside a sentence it would run left to right.
  return /[a-z]/i.test(line) ? line : line + RIGHT_TO_LEFT_MARK;
}

/** Puts each part of a `joinDetails` text on its own line. */
export function stackDetails(text: string): string {
  return text.replaceAll(SEPARATOR, '\n');
}
