import { buildQueuedPunch, buildShift } from '@test/builders/clock';
import cases from '@test/cases/shift-totals.json';

import type { PunchKind } from '@/api/generated';
import { applyQueuedPunches } from '@/lib/clock/local-shifts';

test.each(cases)('$name', ({ punches, expected }) => {
  const queue = punches.map(({ kind, at, breakPaid }) =>
    buildQueuedPunch({ kind: kind as PunchKind, deviceAt: at, breakPaid }),
  );

  expect(applyQueuedPunches([], queue, 'Europe/Madrid')).toMatchObject([expected]);
});

test('a queued clock-out closes the stored shift and keeps its breaks', () => {
  const shift = buildShift({ startAt: '2027-01-07T08:00:00Z', unpaidBreakMin: 30 });
  const punch = buildQueuedPunch({ kind: 'out', deviceAt: '2027-01-07T16:00:00Z' });

  expect(applyQueuedPunches([shift], [punch], 'UTC')).toMatchObject([
    { netMin: 450, isPendingSync: true },
  ]);
});

test('a queued punch that the server has stored is not applied again', () => {
  const shift = buildShift({ punchLocalIds: ['local-1'] });

  expect(
    applyQueuedPunches([shift], [buildQueuedPunch({ localId: 'local-1' })], 'UTC'),
  ).toHaveLength(1);
});

test('a shift started offline takes its date in the time zone of the organisation', () => {
  const punch = buildQueuedPunch({ deviceAt: '2027-03-07T23:30:00Z' });

  expect(applyQueuedPunches([], [punch], 'Asia/Singapore')).toMatchObject([{ date: '2027-03-08' }]);
});
