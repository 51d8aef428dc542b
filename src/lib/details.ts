import { hasArabicLetters, isolateText } from '@/lib/bidi';

const SEPARATOR = ' · ';

/** Joins the parts that are present into one line, such as "Riverside Depot · 30 min break". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  const texts = parts.filter((part): part is string => Boolean(part));
  // Unless isolated, a Latin name pulls the number after it out of an Arabic date.
  return (texts.some(hasArabicLetters) ? texts.map(isolateText) : texts).join(SEPARATOR);
}

/** Puts each part of a `joinDetails` text on its own line. */
export function stackDetails(text: string): string {
  return text.replaceAll(SEPARATOR, '\n');
}
