import { z } from 'zod';

import type { NetworkAdapter } from '@/adapters/network';
import type { ServerEvent } from '@/api/generated';
import { computeRetryDelayMs } from '@/lib/backoff';
import { SECOND_MS } from '@/lib/durations';
import { parseJson } from '@/lib/json';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
/** The server sends a heartbeat after 30 s without an event. */
const IDLE_TIMEOUT_MS = 45 * SECOND_MS;
const ACCESS_ENDED_CLOSE_CODE = 4401;

const serverEventSchema = z.looseObject({ type: z.string() }).pipe(z.custom<ServerEvent>());

interface EventSocketOptions {
  network: Pick<NetworkAdapter, 'apiUrl' | 'openSocket'>;
  token: string;
  onEvent: (event: ServerEvent) => void;
  /** The session was revoked, the membership ended or the role changed. */
  onAccessEnded: () => void;
}

export interface EventSocket {
  /** Replaces the connection at once, without waiting for a timeout or the backoff. */
  reconnect: () => void;
  disconnect: () => void;
}

/** Keeps the `/events` WebSocket open, with exponential backoff, until `disconnect` is called. */
export function connectEventSocket({
  network,
  token,
  onEvent,
  onAccessEnded,
}: EventSocketOptions): EventSocket {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(onTimeout: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(onTimeout, delayMs);
  }

  function disconnect(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      socket = undefined;
    }
  }

  function scheduleRetry(): void {
    disconnect();
    restartTimer(reconnect, computeRetryDelayMs(failureCount, MAX_RETRY_DELAY_MS));
    failureCount += 1;
  }

  function reconnect(): void {
    disconnect();
    restartTimer(scheduleRetry, IDLE_TIMEOUT_MS);
    socket = network.openSocket(`${network.apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => {
      // In a message and not in the URL, which proxies log.
      socket?.send(JSON.stringify({ token }));
    };
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      restartTimer(scheduleRetry, IDLE_TIMEOUT_MS);
      const event = parseJson(String(data), serverEventSchema);
      if (event) {
        onEvent(event);
      }
    };
    socket.onclose = ({ code }) => {
      scheduleRetry();
      if (code === ACCESS_ENDED_CLOSE_CODE) {
        onAccessEnded();
      }
    };
  }

  reconnect();
  return { reconnect, disconnect };
}
