import type { CorrectionRead, ShiftDetail, ShiftRead, Timesheet } from '@/api/generated';
import { addCalendarDays } from '@/lib/calendar';
import { sumField } from '@/lib/timesheet/week';
import { buildPunch, buildShift } from '@test/builders/clock';

/** Builds a shift from 09:00 to 17:00 on the day before `DEFAULT_NOW`. */
export function buildClosedShift(overrides: Partial<ShiftRead> = {}): ShiftRead {
  return buildShift({
    date: '2027-01-06',
    state: 'closed',
    startAt: '2027-01-06T08:00:00Z',
    endAt: '2027-01-06T16:00:00Z',
    netMin: 480,
    ...overrides,
  });
}

export function buildShiftDetail(overrides: Partial<ShiftDetail> = {}): ShiftDetail {
  return {
    ...buildClosedShift(),
    memberName: 'Maya Lindqvist',
    punches: [
      buildPunch({ at: '2027-01-06T08:00:00Z' }),
      buildPunch({ id: 'punch-2', kind: 'out', at: '2027-01-06T16:00:00Z' }),
    ],
    corrections: [],
    ...overrides,
  };
}

/** Builds the week of `DEFAULT_NOW`, with the totals of `shifts`. */
export function buildTimesheet(shifts: ShiftRead[], overrides: Partial<Timesheet> = {}): Timesheet {
  const weekStartDate = '2027-01-04';
  const days = Array.from({ length: 7 }, (_, index) => {
    const date = addCalendarDays(weekStartDate, index);
    const dayShifts = shifts.filter((shift) => shift.date === date);
    return {
      date,
      shiftCount: dayShifts.length,
      netMin: sumField(dayShifts, 'netMin'),
      paidBreakMin: sumField(dayShifts, 'paidBreakMin'),
      unpaidBreakMin: sumField(dayShifts, 'unpaidBreakMin'),
    };
  });
  return {
    items: shifts,
    nextCursor: null,
    weekStartDate,
    netMin: sumField(shifts, 'netMin'),
    days,
    pendingCorrectionCount: 0,
    pendingCorrectionShiftIds: [],
    ...overrides,
  };
}

/** Builds a pending request to end the shift of `buildClosedShift` an hour later. */
export function buildCorrection(overrides: Partial<CorrectionRead> = {}): CorrectionRead {
  const { startAt, endAt, paidBreakMin, unpaidBreakMin, netMin } = buildClosedShift();
  const before = { startAt, endAt, paidBreakMin, unpaidBreakMin, netMin };
  return {
    id: 'correction-1',
    memberId: 'member-1',
    status: 'pending',
    version: 1,
    createdAt: '2027-01-07T07:30:00Z',
    reviewerId: null,
    reviewerName: null,
    reviewComment: null,
    decidedAt: null,
    action: 'edit',
    shiftId: 'shift-1',
    siteId: 'site-1',
    siteName: 'Riverside Depot',
    date: '2027-01-06',
    before,
    after: { ...before, endAt: '2027-01-06T17:00:00Z', netMin: 540 },
    reason: 'Stayed for a late delivery',
    authorId: 'member-1',
    authorName: 'Maya Lindqvist',
    selfCorrected: false,
    ...overrides,
  };
}
