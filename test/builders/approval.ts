import type {
  CorrectionApproval,
  ExpenseApproval,
  LeaveApproval,
  OffsiteApproval,
  PunchApproval,
  RecentPunch,
} from '@/api/generated';

import { buildPunch } from './clock';
import { buildExpense, buildLeaveRequest, buildOffsiteRequest } from './request';
import { buildCorrection } from './timesheet';

const PENDING_ITEM = {
  version: 1,
  submittedAt: '2027-01-06T07:00:00Z',
  memberId: 'member-7',
  memberName: 'Tomás Ribeiro',
  isPending: true,
  isOwn: false,
  recentShifts: [],
  recentPunches: [],
};

export function buildRecentPunch(
  distanceM: number | null,
  overrides: Partial<RecentPunch> = {},
): RecentPunch {
  return { id: `at-${distanceM}-m`, distanceM, radiusM: 100, verdict: 'verified', ...overrides };
}

export function buildPunchItem(overrides: Partial<PunchApproval> = {}): PunchApproval {
  const punch = buildPunch({
    id: 'punch-1',
    shiftId: 'shift-1',
    verdict: 'flagged',
    reasons: ['312 m outside site zone'],
  });
  return {
    ...PENDING_ITEM,
    id: punch.id,
    type: 'punch',
    punch,
    pendingOffsiteId: null,
    ...overrides,
  };
}

export function buildOffsiteItem(overrides: Partial<OffsiteApproval> = {}): OffsiteApproval {
  const request = buildOffsiteRequest({ id: 'offsite-1' });
  return { ...PENDING_ITEM, id: request.id, type: 'offsite', request, ...overrides };
}

export function buildLeaveItem(overrides: Partial<LeaveApproval> = {}): LeaveApproval {
  const request = buildLeaveRequest({ id: 'leave-1' });
  return {
    ...PENDING_ITEM,
    id: request.id,
    type: 'leave',
    request,
    concurrentLeaves: [],
    concurrentLeaveCount: 0,
    ...overrides,
  };
}

export function buildExpenseItem(overrides: Partial<ExpenseApproval> = {}): ExpenseApproval {
  const request = buildExpense({ id: 'expense-1' });
  return { ...PENDING_ITEM, id: request.id, type: 'expense', request, ...overrides };
}

export function buildCorrectionItem(
  overrides: Partial<CorrectionApproval> = {},
): CorrectionApproval {
  const request = buildCorrection({ id: 'correction-1' });
  return { ...PENDING_ITEM, id: request.id, type: 'correction', request, ...overrides };
}
