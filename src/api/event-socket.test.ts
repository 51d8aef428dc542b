import { connectEventSocket } from '@/api/event-socket';
import { API_URL, FakeApi } from '@test/fake-api';

function connectSocket() {
  const api = new FakeApi();
  const openSocket = jest.fn(() => api.openSocket());
  const handlers = { onEvent: jest.fn(), onAccessEnded: jest.fn() };
  const network = { apiUrl: API_URL, openSocket };
  const connection = connectEventSocket({ network, token: 'session-token', ...handlers });
  return { api, openSocket, connection, ...handlers };
}

/** Closes the latest socket, and returns the time until the next one opens. */
function measureRetryDelayMs(api: FakeApi) {
  const closedAtMs = Date.now();
  api.sockets.at(-1)?.emitEvent('close', { code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the token goes in the first message and not in the URL', () => {
  const { api, openSocket } = connectSocket();

  api.sockets[0]?.emitEvent('open');

  expect(openSocket).toHaveBeenCalledWith('wss://api.shiftmark.test/events');
  expect(api.sockets[0]?.send).toHaveBeenCalledWith('{"token":"session-token"}');
});

test('the retry delay doubles up to 30 s', () => {
  const { api } = connectSocket();

  const delaysMs = Array.from({ length: 7 }, () => measureRetryDelayMs(api));

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a received message resets the retry delay', () => {
  const { api } = connectSocket();
  measureRetryDelayMs(api);

  api.sockets[1]?.emitEvent('message', { data: '{"type":"ready"}' });

  expect(measureRetryDelayMs(api)).toBe(1000);
});

test('a socket that is silent for 45 s is replaced', () => {
  const { api } = connectSocket();

  jest.advanceTimersByTime(46_000);

  expect(api.sockets[0]?.close).toHaveBeenCalled();
  expect(api.sockets).toHaveLength(2);
});

test('a heartbeat keeps the socket open', () => {
  const { api } = connectSocket();
  jest.advanceTimersByTime(30_000);

  api.sockets[0]?.emitEvent('message', { data: '{"type":"heartbeat"}' });
  jest.advanceTimersByTime(30_000);

  expect(api.sockets).toHaveLength(1);
});

test('a malformed message is ignored', () => {
  const { api, onEvent } = connectSocket();

  api.sockets[0]?.emitEvent('message', { data: '<html>' });

  expect(onEvent).not.toHaveBeenCalled();
});

test('close code 4401 reports that access has ended', () => {
  const { api, onAccessEnded } = connectSocket();

  api.sockets[0]?.emitEvent('close', { code: 4401 });

  expect(onAccessEnded).toHaveBeenCalledTimes(1);
});

test('disconnecting cancels a pending retry', () => {
  const { api, connection } = connectSocket();
  api.sockets[0]?.emitEvent('close', { code: 1006 });

  connection.disconnect();
  jest.advanceTimersByTime(60_000);

  expect(api.sockets).toHaveLength(1);
});
