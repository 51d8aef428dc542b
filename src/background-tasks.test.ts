import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildMe, buildMember } from '@test/builders/account';
import { buildClock, buildFix, buildQueuedPunch, buildShift } from '@test/builders/clock';
import { createClockRoutes, getSentPunches } from '@test/clock-screen';
import { createFakeAdapters } from '@test/fake-adapters';
import { buildApiError, FakeApi } from '@test/fake-api';
import { createFakeDevice } from '@test/fake-device';
import { DEFAULT_NOW } from '@test/render';

import { getClockQueryKey, getMeQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/query-client';
import { saveQueryCache } from '@/api/query-persistence';
import { createApp } from '@/create-app';
import { resetLiveSharing } from '@/stores/live-sharing';
import { type QueuedPunch, saveQueuedPunch } from '@/stores/punch-queue';

const SHIFT_END = [
  buildQueuedPunch({ localId: 'b', sequence: 2, kind: 'out', deviceAt: '2027-01-07T07:10:00Z' }),
  buildQueuedPunch({
    localId: 'a',
    sequence: 1,
    kind: 'break_start',
    deviceAt: '2027-01-07T07:50:00Z',
  }),
];

/** Starts the app with no screen, on the storage of a worker who is on the clock and sharing. */
async function launchHeadless(punches: QueuedPunch[] = []) {
  jest.useFakeTimers({ now: new Date(DEFAULT_NOW) });
  const me = buildMe({ member: buildMember({ shareLiveLocation: true }) });
  const clock = buildClock({ shift: buildShift() });
  queryClient.setQueryData(getMeQueryKey(), me);
  queryClient.setQueryData(getClockQueryKey(), clock);
  await saveQueryCache(me.email);
  queryClient.clear();
  await Promise.all(punches.map(saveQueuedPunch));
  await AsyncStorage.setItem('session', JSON.stringify({ state: { email: me.email }, version: 1 }));

  const api = new FakeApi();
  api.setRoutes({
    ...createClockRoutes(clock),
    'GET /notifications': { items: [] },
    'PUT /live-position': null,
  });
  const adapters = createFakeAdapters(createFakeDevice({ token: 'session-token' }), api);
  createApp(adapters);
  return {
    adapters,
    api,
    runPeriodicTask: async () => adapters.periodicTask.defineTask.mock.lastCall?.[0](),
    deliverFix: async () => adapters.backgroundLocation.defineTask.mock.lastCall?.[0](buildFix(40)),
  };
}

describe('the periodic task', () => {
  test('sends the punches in tap order although the clock was set back between them', async () => {
    const { api, runPeriodicTask } = await launchHeadless(SHIFT_END);

    await runPeriodicTask();

    expect(getSentPunches(api)).toMatchObject([{ kind: 'break_start' }, { kind: 'out' }]);
  });

  test('sends the punches in its next run after the keychain was locked', async () => {
    const { adapters, api, runPeriodicTask } = await launchHeadless(SHIFT_END);
    adapters.tokenStorage.readToken.mockRejectedValueOnce(new Error('The keychain is locked'));
    await runPeriodicTask();

    await runPeriodicTask();

    expect(getSentPunches(api)).toHaveLength(2);
  });

  test('sets deviceSentAt after a slow keychain read', async () => {
    const { adapters, api, runPeriodicTask } = await launchHeadless(SHIFT_END);
    adapters.tokenStorage.readToken.mockImplementationOnce(async () => {
      jest.setSystemTime(new Date('2027-01-07T08:03:00Z'));
      return 'session-token';
    });

    await runPeriodicTask();

    expect(getSentPunches(api)[0]?.deviceSentAt).toBe('2027-01-07T08:03:00.000Z');
  });

  test('sends every punch when the disk is too full to save a response', async () => {
    const { api, runPeriodicTask } = await launchHeadless(SHIFT_END);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

    await runPeriodicTask();

    expect(getSentPunches(api)).toHaveLength(2);
  });
});

describe('the location task', () => {
  afterEach(resetLiveSharing);

  test('uploads a fix during the saved shift', async () => {
    const { api, deliverFix } = await launchHeadless();

    await deliverFix();

    expect(api.getRequests('PUT /live-position')).toHaveLength(1);
  });

  test('stops itself when the app was killed right after a clock-out', async () => {
    const { adapters, deliverFix } = await launchHeadless(SHIFT_END);

    await deliverFix();

    expect(adapters.backgroundLocation.stopUpdates).toHaveBeenCalled();
  });

  test('learns that the shift has ended when an upload is refused', async () => {
    const { api, deliverFix } = await launchHeadless();
    api.setRoutes({
      'GET /clock': buildClock({ shift: null }),
      'PUT /live-position': buildApiError(409, 'not_working', 'Not working.'),
    });

    await deliverFix();

    expect(queryClient.getQueryData(getClockQueryKey())).toMatchObject({ shift: null });
  });
});
