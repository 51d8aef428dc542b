import { buildClock, buildPunch, buildQueuedPunch, buildShift } from '@test/builders/clock';

import { applyPunchResult, deriveClockView } from '@/lib/clock/clock-view';

const THURSDAY_EVENING_MS = Date.parse('2027-01-07T18:00:00Z');

test('a shift stops running 24 hours after its clock-in', () => {
  const clock = buildClock({ shift: buildShift({ startAt: '2027-01-06T18:00:00Z' }) });

  expect(deriveClockView(clock, [], 'UTC', THURSDAY_EVENING_MS).runningShift).toBeNull();
});

test('the week total includes a shift that ended offline', () => {
  const clock = buildClock({
    weekNetMin: 100,
    shift: buildShift({ startAt: '2027-01-07T08:00:00Z' }),
  });
  const punch = buildQueuedPunch({ kind: 'out', deviceAt: '2027-01-07T09:00:00Z' });

  expect(deriveClockView(clock, [punch], 'UTC', THURSDAY_EVENING_MS).weekNetMin).toBe(160);
});

test('a saved total of an earlier week is not shown as this week', () => {
  const clock = buildClock({ weekStartDate: '2026-12-28', weekNetMin: 100 });

  expect(deriveClockView(clock, [], 'UTC', THURSDAY_EVENING_MS).weekNetMin).toBe(0);
});

test('a queued clock-in whose shift the server has closed does not start another', () => {
  const clock = buildClock({ shift: null, lastPunchLocalId: 'local-1' });
  const punch = buildQueuedPunch({ kind: 'in', localId: 'local-1' });

  expect(deriveClockView(clock, [punch], 'UTC', THURSDAY_EVENING_MS).runningShift).toBeNull();
});

test('a repeated clock-out result adds its minutes once', () => {
  const result = {
    punch: buildPunch({ kind: 'out' }),
    shift: buildShift({ state: 'closed', netMin: 60 }),
  };

  const clock = applyPunchResult(applyPunchResult(buildClock({ weekNetMin: 100 }), result), result);

  expect(clock.weekNetMin).toBe(160);
});
