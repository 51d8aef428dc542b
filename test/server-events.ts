import { act } from '@testing-library/react-native';

import type { ServerEvent } from '@/api/generated';

import type { FakeApi } from './fake-api';

/** Delivers `event` on the app's latest socket, and lets the requests that it causes finish. */
export async function sendServerEvent(api: FakeApi, event: ServerEvent) {
  await act(async () => {
    api.sockets.at(-1)?.emitEvent('message', { data: JSON.stringify(event) });
    await jest.advanceTimersByTimeAsync(1);
  });
}
