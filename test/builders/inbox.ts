import type { NotificationRead } from '@/api/generated';

export function buildNotification(overrides: Partial<NotificationRead> = {}): NotificationRead {
  return {
    id: 'notification-1',
    kind: 'request_approved',
    subjectType: 'leave',
    subjectId: 'subject-1',
    title: 'Leave approved',
    body: 'Daniel Okafor approved your leave from 8 March.',
    muted: false,
    createdAt: '2027-01-07T07:55:00Z',
    readAt: null,
    ...overrides,
  };
}
