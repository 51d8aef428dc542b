import type { MeRead, OrganisationRead, OwnMemberRead } from '@/api/generated';

export function buildOrganisation(overrides: Partial<OrganisationRead> = {}): OrganisationRead {
  return {
    id: 'organisation-1',
    name: 'Harbour Logistics',
    timeZone: 'Europe/Madrid',
    weekStart: 1,
    workingDays: [1, 2, 3, 4, 5],
    holidays: [],
    country: 'ES',
    currency: 'EUR',
    weeklyOvertimeMin: null,
    lockedThrough: null,
    createdAt: '2026-01-05T08:00:00Z',
    ...overrides,
  };
}

export function buildMember(overrides: Partial<OwnMemberRead> = {}): OwnMemberRead {
  return {
    id: 'member-1',
    orgId: 'organisation-1',
    userId: 'user-1',
    name: 'Maya Lindqvist',
    email: 'maya@example.com',
    employeeNumber: null,
    role: 'worker',
    status: 'active',
    shareLiveLocation: false,
    notifyDecisions: true,
    notifyReminders: true,
    notifyNewRequests: true,
    createdAt: '2026-01-05T08:00:00Z',
    ...overrides,
  };
}

export function buildMe(overrides: Partial<MeRead> = {}): MeRead {
  return {
    id: 'user-1',
    email: 'maya@example.com',
    language: 'en',
    purgeAt: null,
    member: buildMember(),
    organisation: buildOrganisation(),
    invitations: [],
    ...overrides,
  };
}
