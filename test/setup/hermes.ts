// Node implements these and Hermes does not, so code that uses one must fail in the tests too.
const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

for (const member of MISSING_INTL_MEMBERS) {
  Reflect.deleteProperty(Intl, member);
}

Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatRange');
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatRange');
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatRangeToParts');
