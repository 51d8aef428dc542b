import type { ChangeEvent, Topic } from '@/api/generated';
import type { OperationId } from '@/api/query-client';

type OperationsByTopic = Partial<Record<Topic, OperationId[]>>;

const SHIFT_OPERATIONS: OperationId[] = [
  'listShifts',
  'getShift',
  'listCorrections',
  'getCorrection',
  'listUnresolvedItems',
];
const APPROVAL_OPERATIONS: OperationId[] = ['listApprovals', 'getApproval', 'getApprovalCount'];
const BOARD_OPERATIONS: OperationId[] = ['listTeamMembers', 'countTeamMembers'];

export const INBOX_OPERATIONS: OperationId[] = ['listNotifications', 'countUnreadNotifications'];
export const MEMBER_OPERATIONS: OperationId[] = [
  ...BOARD_OPERATIONS,
  'listMembers',
  'getMember',
  'listSites',
];
/** Includes shifts, which show their corrections and their off-site cover. */
export const REQUEST_QUERY_OPERATIONS: OperationId[] = [
  ...SHIFT_OPERATIONS,
  'listOffsiteRequests',
  'getOffsiteRequest',
  'listLeaveRequests',
  'getLeaveRequest',
  'listExpenses',
  'getExpense',
  'getExpenseTotals',
];

const OWN_OPERATIONS: OperationsByTopic = {
  shifts: [...SHIFT_OPERATIONS, 'getClock'],
  requests: REQUEST_QUERY_OPERATIONS,
  members: ['getMe', 'getClock'],
  notifications: INBOX_OPERATIONS,
  sites: ['getClock', 'listSites'],
  organisation: [...SHIFT_OPERATIONS, 'getMe', 'listPeriodLockChanges'],
};

const MANAGER_OPERATIONS: OperationsByTopic = {
  shifts: [...SHIFT_OPERATIONS, ...BOARD_OPERATIONS],
  approvals: APPROVAL_OPERATIONS,
  requests: [...SHIFT_OPERATIONS, ...BOARD_OPERATIONS, ...APPROVAL_OPERATIONS],
  members: MEMBER_OPERATIONS,
  live_positions: ['listLivePositions', 'countTeamMembers'],
};

/** Every operation whose result an event can change. */
export const LIVE_OPERATIONS: OperationId[] = [
  ...INBOX_OPERATIONS,
  ...Object.values(OWN_OPERATIONS).flat(),
  ...Object.values(MANAGER_OPERATIONS).flat(),
];

export function getChangedOperations({ topic, own }: ChangeEvent): OperationId[] {
  return (own ? OWN_OPERATIONS : MANAGER_OPERATIONS)[topic] ?? [];
}
