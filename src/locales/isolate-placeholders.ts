import { isolateText } from '@/lib/bidi';

/** Returns `texts` with each `{{placeholder}}` isolated, since its value can have either direction. */
export function isolatePlaceholders<Texts>(texts: Texts): Texts {
  return JSON.parse(JSON.stringify(texts).replace(/\{\{[^{}]+\}\}/g, isolateText)) as Texts;
}
