import type {
  LivePositionRead,
  MemberDetailRead,
  TeamCounts,
  TeamMemberRead,
} from '@/api/generated';

import { buildMember } from './account';

const COLLEAGUE = { id: 'member-2', name: 'Tomás Ribeiro', email: 'tomas@example.com' };

export function buildTeamMember(overrides: Partial<TeamMemberRead> = {}): TeamMemberRead {
  return {
    ...COLLEAGUE,
    role: 'worker',
    presence: 'off',
    invitedAt: '2027-01-05T08:00:00Z',
    hasSite: true,
    shiftSiteName: null,
    shiftStartAt: null,
    leaveEndDate: null,
    ...overrides,
  };
}

export function buildTeamCounts(overrides: Partial<TeamCounts> = {}): TeamCounts {
  return { onClock: 0, onBreak: 0, onLeave: 0, off: 2, invited: 0, sharing: 0, ...overrides };
}

export function buildMemberDetail(overrides: Partial<MemberDetailRead> = {}): MemberDetailRead {
  return { ...buildMember(COLLEAGUE), sites: [], purgeAt: null, ...overrides };
}

export function buildLivePosition(overrides: Partial<LivePositionRead> = {}): LivePositionRead {
  return {
    memberId: COLLEAGUE.id,
    memberName: COLLEAGUE.name,
    lat: 40.4171,
    lon: -3.7042,
    at: '2027-01-07T07:57:00Z',
    ...overrides,
  };
}
