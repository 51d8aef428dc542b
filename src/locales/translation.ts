type PluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type WithAllPluralForms<Key> = Key extends `${infer Stem}_other`
  ? `${Stem}_${PluralCategory}`
  : Key;

/** The keys of the English texts in `Source`, with all six plural forms wherever English has one. */
export type Translation<Source> = {
  [Key in keyof Source as WithAllPluralForms<Key>]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};
