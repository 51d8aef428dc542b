import { useEffect } from 'react';

import { useAdapters } from '@/hooks/use-adapters';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useIsOnline } from '@/hooks/use-is-online';
import { MINUTE_MS, SECOND_MS } from '@/lib/durations';
import { usePunchQueue } from '@/stores/punch-queue';
import { sendQueuedPunches } from '@/stores/punch-sending';

const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** Exponential, with jitter so that phones do not all retry at once after an outage. */
function computeRetryDelayMs(failureCount: number): number {
  return Math.min(2 ** failureCount * SECOND_MS, MAX_RETRY_DELAY_MS) * (1 - Math.random() / 2);
}

/** Sends the queue at launch, on foreground, on reconnect, on a backoff timer and in the periodic task. */
export function usePunchSending(): void {
  const adapters = useAdapters();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const failureCount = usePunchQueue((queue) => queue.failureCount);

  useEffect(() => {
    adapters.periodicTask.registerTask().catch(adapters.crashReports.recordError);
  }, [adapters]);

  useEffect(() => {
    void sendQueuedPunches(adapters);
  }, [adapters, isOnline]);

  useEffect(() => {
    // A request that starts as the app is left can be suspended with its `deviceSentAt` set.
    if (isForeground) {
      void sendQueuedPunches(adapters);
    }
  }, [adapters, isForeground]);

  useEffect(() => {
    if (failureCount === 0) {
      return undefined;
    }
    const timer = setTimeout(
      () => void sendQueuedPunches(adapters),
      computeRetryDelayMs(failureCount),
    );
    return () => {
      clearTimeout(timer);
    };
  }, [adapters, failureCount]);
}
