import { isolateText } from '@/lib/bidi';

// A text of placeholders alone needs this mark to keep its direction inside another text.
const RIGHT_TO_LEFT_MARK = '\u200f';

/** Returns `texts` with each `{{placeholder}}` isolated, since its value can have either direction. */
export function isolatePlaceholders<Texts>(texts: Texts): Texts {
  const json = JSON.stringify(texts).replace(
    /\{\{[^{}]+\}\}/g,
    (placeholder) => RIGHT_TO_LEFT_MARK + isolateText(placeholder),
  );
  return JSON.parse(json) as Texts;
}
