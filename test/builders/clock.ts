import type { DeviceFix } from '@/adapters/location';
import type { ClockRead, ClockSite, PunchRead, ShiftRead } from '@/api/generated';
import type { QueuedPunch } from '@/stores/punch-queue';

const METRES_PER_LATITUDE_DEGREE = 111_195;

export function buildClockSite(overrides: Partial<ClockSite> = {}): ClockSite {
  return {
    id: 'site-1',
    name: 'Riverside Depot',
    address: '12 Wharf Road',
    lat: 40.4168,
    lon: -3.7038,
    radiusM: 100,
    wifiNames: [],
    hasNetworkIps: false,
    ...overrides,
  };
}

/** Builds a fix `distanceM` north of the default site's centre. */
export function buildFix(distanceM: number, overrides: Partial<DeviceFix> = {}): DeviceFix {
  const { lat, lon } = buildClockSite();
  return {
    lat: lat + distanceM / METRES_PER_LATITUDE_DEGREE,
    lon,
    accuracyM: 10,
    mocked: false,
    ...overrides,
  };
}

/** Builds a shift that has been open since 08:00 on the day of `DEFAULT_NOW`. */
export function buildShift(overrides: Partial<ShiftRead> = {}): ShiftRead {
  return {
    id: 'shift-1',
    memberId: 'member-1',
    siteId: 'site-1',
    siteName: 'Riverside Depot',
    date: '2027-01-07',
    state: 'open',
    startAt: '2027-01-07T07:00:00Z',
    endAt: null,
    paidBreakMin: 0,
    unpaidBreakMin: 0,
    netMin: null,
    runningBreak: null,
    punchLocalIds: [],
    flagged: false,
    reviewStatus: 'verified',
    autoClosed: false,
    corrected: false,
    voided: false,
    locked: false,
    offsiteRequestId: null,
    ...overrides,
  };
}

export function buildPunch(overrides: Partial<PunchRead> = {}): PunchRead {
  return {
    id: 'punch-1',
    shiftId: 'shift-1',
    localId: 'local-1',
    kind: 'in',
    breakPaid: null,
    at: '2027-01-07T07:00:00Z',
    deviceAt: '2027-01-07T07:00:00Z',
    syncDelayMin: 0,
    siteId: 'site-1',
    siteName: 'Riverside Depot',
    radiusM: 100,
    method: 'gps',
    distanceM: 40,
    accuracyM: 10,
    wifiName: null,
    mocked: false,
    lat: null,
    lon: null,
    verdict: 'verified',
    reasons: [],
    reasonCodes: [],
    reviewStatus: 'none',
    reviewerName: null,
    reviewComment: null,
    reviewedAt: null,
    ...overrides,
  };
}

export function buildClock(overrides: Partial<ClockRead> = {}): ClockRead {
  return {
    shift: null,
    sites: [buildClockSite()],
    weekStartDate: '2027-01-04',
    weekNetMin: 0,
    lastPunchLocalId: null,
    ...overrides,
  };
}

export function buildQueuedPunch(overrides: Partial<QueuedPunch> = {}): QueuedPunch {
  return {
    version: 1,
    email: 'maya@example.com',
    sequence: 1,
    localId: 'queued-1',
    kind: 'in',
    siteId: 'site-1',
    siteName: 'Riverside Depot',
    breakPaid: null,
    deviceAt: '2027-01-07T08:00:00Z',
    uptimeMs: 0,
    fix: null,
    mocked: false,
    wifiName: null,
    onWifi: false,
    refusalMessage: null,
    ...overrides,
  };
}
