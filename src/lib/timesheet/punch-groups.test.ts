import type { PunchKind } from '@/api/generated';
import { groupPunchesByShift } from '@/lib/timesheet/punch-groups';
import { buildQueuedPunch } from '@test/builders/clock';

test.each<[PunchKind[], number[]]>([
  [['in', 'break_start', 'break_end', 'out'], [4]],
  [
    ['in', 'in', 'out'],
    [1, 2],
  ],
  [
    ['out', 'break_start'],
    [1, 1],
  ],
])('the punches %j form groups of %j', (kinds, expected) => {
  const groups = groupPunchesByShift(kinds.map((kind) => buildQueuedPunch({ kind })));

  expect(groups.map((group) => group.length)).toEqual(expected);
});

test('a punch over 24 hours after a clock-in starts another group', () => {
  const groups = groupPunchesByShift([
    buildQueuedPunch({ kind: 'in', deviceAt: '2027-01-04T08:00:00Z' }),
    buildQueuedPunch({ kind: 'out', deviceAt: '2027-01-05T08:01:00Z' }),
  ]);

  expect(groups).toHaveLength(2);
});
