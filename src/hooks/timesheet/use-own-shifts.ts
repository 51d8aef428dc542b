import type { ShiftRead } from '@/api/generated';
import { useMembership } from '@/hooks/account/use-membership';
import { useClockQuery } from '@/hooks/clock/use-clock';
import { useUnsentPunches } from '@/hooks/clock/use-unsent-punches';
import type { Week } from '@/hooks/timesheet/use-week';
import { dropStoredPunches } from '@/lib/clock/clock-view';
import { applyQueuedPunches, type LocalShift } from '@/lib/clock/local-shifts';
import { mergeOpenShift } from '@/lib/timesheet/week';

/** Returns the shifts of a range of dates with the queued punches applied, newest first. */
export function useOwnShifts(
  storedShifts: ShiftRead[],
  { startDate, endDate }: Pick<Week, 'startDate' | 'endDate'>,
): LocalShift[] {
  const { organisation } = useMembership();
  const { data: clock } = useClockQuery();
  const unsentPunches = useUnsentPunches();
  // The queue continues the clock's open shift, which can be missing from a saved week.
  const shifts = applyQueuedPunches(
    mergeOpenShift(storedShifts, clock?.shift ?? null),
    clock ? dropStoredPunches(clock, unsentPunches) : unsentPunches,
    organisation.timeZone,
  );
  return shifts
    .filter(({ date }) => date >= startDate && date <= endDate)
    .sort((first, second) => Date.parse(second.startAt) - Date.parse(first.startAt));
}
