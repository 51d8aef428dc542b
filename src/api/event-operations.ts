import type { ChangeEvent, Topic } from '@/api/generated';
import type { OperationId } from '@/api/query-client';

type OperationsByTopic = Partial<Record<Topic, OperationId[]>>;

const SHIFT_OPERATIONS: OperationId[] = ['listShifts', 'getShift'];
const APPROVAL_OPERATIONS: OperationId[] = ['listApprovals', 'countApprovals'];
const BOARD_OPERATIONS: OperationId[] = ['listTeamMembers', 'countTeamMembers'];

export const INBOX_OPERATIONS: OperationId[] = ['listNotifications', 'countUnreadNotifications'];
export const MEMBER_OPERATIONS: OperationId[] = [
  ...BOARD_OPERATIONS,
  'listMembers',
  'getMember',
  'listSites',
];

const OWN_OPERATIONS: OperationsByTopic = {
  shifts: [...SHIFT_OPERATIONS, 'getClock'],
  requests: [
    ...SHIFT_OPERATIONS,
    'listOffsiteRequests',
    'getOffsiteRequest',
    'listLeaveRequests',
    'getLeaveRequest',
    'listExpenses',
    'getExpense',
    'getExpenseTotals',
  ],
  members: ['getMe', 'getClock'],
  sites: ['getClock', 'listSites'],
  organisation: [...SHIFT_OPERATIONS, 'getMe'],
};

const MANAGER_OPERATIONS: OperationsByTopic = {
  shifts: [...BOARD_OPERATIONS, ...SHIFT_OPERATIONS],
  approvals: APPROVAL_OPERATIONS,
  requests: [...APPROVAL_OPERATIONS, ...BOARD_OPERATIONS],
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
