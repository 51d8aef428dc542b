import { screen, userEvent } from '@testing-library/react-native';

import type { ClockRead, PunchCreate, PunchRead, ShiftRead } from '@/api/generated';

import { buildClock, buildFix, buildPunch, buildShift } from './builders/clock';
import type { ApiRoutes, FakeApi } from './fake-api';
import { advanceTime, type RenderOptions, renderScreen } from './render';

const TAP_LOCK_MS = 1000;

function applyPunch(
  shift: ShiftRead | null,
  { kind, localId, siteId, deviceAt, breakPaid }: PunchCreate,
) {
  const changes: Record<PunchCreate['kind'], Partial<ShiftRead>> = {
    in: { startAt: deviceAt, siteId: siteId ?? '', punchLocalIds: [localId] },
    break_start: {
      state: 'on_break',
      runningBreak: { startAt: deviceAt, paid: breakPaid === true },
    },
    break_end: { state: 'open', runningBreak: null },
    out: { state: 'closed', runningBreak: null, endAt: deviceAt, netMin: 60 },
  };
  return buildShift({ ...shift, ...changes[kind] });
}

/** Answers `GET /clock` and `POST /punches` from one state. Each stored punch has `verdict`'s fields. */
export function createClockRoutes(clock: ClockRead, verdict: Partial<PunchRead> = {}): ApiRoutes {
  let { shift } = clock;
  return {
    'GET /clock': () => ({ ...clock, shift }),
    'POST /punches': ({ body }: { body: unknown }) => {
      const punch = body as PunchCreate;
      const storedShift = applyPunch(shift, punch);
      shift = storedShift.state === 'closed' ? null : storedShift;
      return {
        punch: buildPunch({ id: punch.localId, localId: punch.localId, ...verdict }),
        shift: storedShift,
      };
    },
  };
}

interface ClockOptions extends RenderOptions {
  clock?: Partial<ClockRead>;
  verdict?: Partial<PunchRead>;
}

/** Opens the Clock tab 40 m from the site. With `isOnline: false`, the connection drops after the load. */
export async function renderClockScreen({
  clock,
  verdict,
  routes,
  isOnline = true,
  ...options
}: ClockOptions = {}) {
  const phone = await renderScreen(
    'Tabs',
    { screen: 'Clock' },
    {
      fix: buildFix(40),
      routes: { ...createClockRoutes(buildClock(clock), verdict), ...routes },
      ...options,
    },
  );
  await advanceTime(0);
  await phone.updateDevice({ isOnline });
  return phone;
}

/** Presses a punch button, and waits until the controls accept a tap again. */
export async function pressPunchButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(TAP_LOCK_MS);
}

export function getSentPunches(api: FakeApi) {
  return api.getRequests('POST /punches').map((request) => request.body as PunchCreate);
}
