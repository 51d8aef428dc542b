import { isolateText, RIGHT_TO_LEFT_MARK } from '@/lib/bidi';

/** Returns `texts` with each `{{placeholder}}` isolated, since its value can have either direction. */
export function isolatePlaceholders<Texts>(texts: Texts): Texts {
  const json = JSON.stringify(texts).replace(
    /\{\{[^{}]+\}\}/g,
    // A text of placeholders alone needs the mark to keep its direction inside another text.
    (placeholder) => RIGHT_TO_LEFT_MARK + isolateText(placeholder),
  );
  return JSON.parse(json) as Texts;
}
