import { suggestLockDate } from '@/lib/period-lock';

test.each([
  [null, '2026-12-31'],
  ['2026-12-31', '2027-01-03'],
  ['2027-01-03', '2027-01-06'],
  ['2027-01-06', null],
])('on Thursday 7 January, a lock through %s is followed by %s', (lockedThrough, expected) => {
  expect(suggestLockDate('2027-01-07', { weekStart: 1, lockedThrough })).toBe(expected);
});

test.each([
  ['2026-12-15', '2026-12-15'],
  ['2026-11-30', '2026-12-31'],
  ['2027-01-07', '2026-12-31'],
])(
  'a preferred date counts only if it is past and unlocked: %s gives %s',
  (preferredDate, expected) => {
    const organisation = { weekStart: 1, lockedThrough: '2026-11-30' };

    expect(suggestLockDate('2027-01-07', organisation, preferredDate)).toBe(expected);
  },
);
