import { ar } from '@/locales/ar';
import { en } from '@/locales/en';

function flattenTexts(texts: object, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** Leaves out `count`, which the singular and dual forms spell as a word. */
function listPlaceholders(text = '') {
  return [...new Set(text.match(/\{\{(?!count\b)\w+/g))].sort().join();
}

const englishTexts = flattenTexts(en);
const arabicTexts = new Map(flattenTexts(ar));

test('every English text has an Arabic translation', () => {
  expect(englishTexts.filter(([key]) => !arabicTexts.get(key))).toEqual([]);
});

test('every translation has the placeholders of its English text', () => {
  expect(
    englishTexts.filter(
      ([key, text]) => listPlaceholders(text) !== listPlaceholders(arabicTexts.get(key)),
    ),
  ).toEqual([]);
});
