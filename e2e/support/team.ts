import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import {
  acceptInvitation,
  createOrganisation,
  createPunch,
  createSite,
  getMe,
  inviteMember,
  type PunchCreate,
  type PunchKind,
  type Role,
  type SiteRead,
} from '@/api/generated';

import { computeFix } from '../../dev/simulation/position';
import type { PositionPreset } from '../../dev/simulation/types';
import { createEmail, createUser, type User } from './accounts';

export const TIME_ZONE = 'Europe/Madrid';
export const SITE_WIFI_NAME = 'Depot-Staff';

/** Creates an organisation with no site and no other member, and returns its admin. */
export async function createAdmin() {
  const memberName = 'Daniel Okafor';
  const user = await createUser(createEmail(memberName));
  await createOrganisation({
    client: user.client,
    body: {
      name: 'Harbour Logistics',
      timeZone: TIME_ZONE,
      weekStart: 1,
      country: 'ES',
      currency: 'EUR',
      memberName,
    },
  });
  const { member } = (await getMe({ client: user.client })).data;
  assert.ok(member);
  return { ...user, member };
}

/** Invites a new user, who accepts. */
export async function addMember(admin: User, name: string, role: Role = 'worker') {
  const user = await createUser(createEmail(name));
  const { data: invitation } = await inviteMember({
    client: admin.client,
    body: { email: user.email, role },
  });
  const { data: member } = await acceptInvitation({
    client: user.client,
    path: { id: invitation.id },
    body: { name },
  });
  return { ...user, member };
}

/** Creates an organisation whose manager (its admin) and worker are assigned to its one site. */
export async function createTeam() {
  const manager = await createAdmin();
  const worker = await addMember(manager, 'Maya Lindqvist');
  const { data: site } = await createSite({
    client: manager.client,
    body: {
      name: 'Riverside Depot',
      address: '12 Wharf Road',
      lat: 40.4168,
      lon: -3.7038,
      radiusM: 100,
      wifiNames: [SITE_WIFI_NAME],
      memberIds: [manager.member.id, worker.member.id],
    },
  });
  return { manager, worker, site };
}

export type Team = Awaited<ReturnType<typeof createTeam>>;

interface PunchOptions extends Partial<PunchCreate> {
  /** A past time makes a punch that was queued offline. */
  at?: Date;
  position?: PositionPreset;
}

export async function recordPunch(
  user: User,
  site: Pick<SiteRead, 'id' | 'lat' | 'lon' | 'radiusM'>,
  kind: PunchKind,
  { at = new Date(), position = 'in_zone', ...overrides }: PunchOptions = {},
) {
  const fix = computeFix(position, { centre: site, radiusM: site.radiusM });
  const { data } = await createPunch({
    client: user.client,
    body: {
      localId: randomUUID(),
      kind,
      siteId: site.id,
      deviceAt: at.toISOString(),
      deviceSentAt: new Date().toISOString(),
      fix: fix && { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM },
      mocked: fix?.mocked,
      ...overrides,
    },
  });
  return data;
}
