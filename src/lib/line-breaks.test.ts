import { adjustLineBreaks, preventWrap } from '@/lib/line-breaks';

test.each([
  ['Thursday 7 January', 'Thursday 7\u00a0January'],
  ['7 h 30 min', '7\u00a0h 30\u00a0min'],
])('a number stays with the word after it in "%s"', (text, expected) => {
  expect(adjustLineBreaks(text)).toBe(expected);
});

test.each(['09:41 at the depot', '2027 was busy', '3 corrections', 'UTF-8 text', 'XCover6 Pro'])(
  'a line can end after the number in "%s"',
  (text) => {
    expect(adjustLineBreaks(text)).toBe(text);
  },
);

test('a separator cannot start a line', () => {
  expect(adjustLineBreaks('Depot · Paid')).toBe('Depot\u00a0· Paid');
});

test('an e-mail address can wrap at its punctuation, but not before its top-level domain', () => {
  expect(adjustLineBreaks('Invite maya.lind@example.com.')).toBe(
    'Invite maya\u200b.lind\u200b@example.com.',
  );
});

test('a column name can wrap after its underscore', () => {
  expect(adjustLineBreaks('employee_number')).toBe('employee_\u200bnumber');
});

test('a range that must not wrap is also joined after its dash', () => {
  expect(preventWrap('09:00 – 17:00')).toBe('09:00\u00a0–\u2060\u00a017:00');
});
