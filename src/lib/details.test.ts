import { joinDetails } from '@/lib/details';

test('an Arabic line ends with a mark that gives it its direction', () => {
  expect(joinDetails('09:00', '8 س')).toBe('\u206809:00\u2069 · \u20688 س\u2069\u200f');
});
