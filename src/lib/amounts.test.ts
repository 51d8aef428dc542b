import { parseAmount } from '@/lib/amounts';

import cases from '../../test/cases/amounts.json';

test.each(cases)('$name parses to $expected', ({ text, expected }) => {
  expect(parseAmount(text)).toBe(expected);
});
