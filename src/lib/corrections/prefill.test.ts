import type { PunchKind, ShiftRead } from '@/api/generated';
import { resolveRefusedPunch } from '@/lib/corrections/prefill';
import { buildQueuedPunch } from '@test/builders/clock';
import { buildClosedShift } from '@test/builders/timesheet';

function getInstant(time: string) {
  return `2027-01-06T${time}:00Z`;
}

/** Resolves the last of the refused punches, which are given as kinds and UTC times. */
function resolveLastPunch(punchTimes: [PunchKind, string][], storedShifts: ShiftRead[] = []) {
  const punches = punchTimes.map(([kind, time]) =>
    buildQueuedPunch({ localId: time, kind, deviceAt: getInstant(time), breakPaid: false }),
  );
  const [lastPunch = buildQueuedPunch()] = punches.slice(-1);
  return resolveRefusedPunch(lastPunch, punches, storedShifts, 'Europe/Madrid');
}

test('a wholly refused shift prefills a missing shift with its times and breaks', () => {
  const { shift, prefill } = resolveLastPunch([
    ['in', '08:00'],
    ['break_start', '12:00'],
    ['break_end', '12:30'],
    ['out', '16:00'],
  ]);

  expect(shift).toBeUndefined();
  expect(prefill).toMatchObject({
    startAt: getInstant('08:00'),
    endAt: getInstant('16:00'),
    unpaidBreakMin: 30,
  });
});

test('a refused clock-out ends the auto-closed shift before it', () => {
  const storedShift = buildClosedShift({ autoClosed: true, endAt: getInstant('08:00') });

  const { shift, prefill } = resolveLastPunch([['out', '17:00']], [storedShift]);

  expect(shift).toBe(storedShift);
  expect(prefill).toMatchObject({ startAt: getInstant('08:00'), endAt: getInstant('17:00') });
});

test('a refused shift that overlaps a stored one corrects that one', () => {
  const storedShift = buildClosedShift();

  const { shift, prefill } = resolveLastPunch(
    [
      ['in', '08:05'],
      ['out', '17:00'],
    ],
    [storedShift],
  );

  expect(shift).toBe(storedShift);
  expect(prefill).toMatchObject({ startAt: getInstant('08:05'), endAt: getInstant('17:00') });
});

test('a refused shift after a stored one leaves that one alone', () => {
  const { shift } = resolveLastPunch([['in', '18:00']], [buildClosedShift()]);

  expect(shift).toBeUndefined();
});

test('a refused clock-out without any shift prefills only the end', () => {
  const { prefill } = resolveLastPunch([['out', '16:00']]);

  expect([prefill.startAt, prefill.endAt]).toEqual([undefined, getInstant('16:00')]);
});
