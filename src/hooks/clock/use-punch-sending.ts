import { useEffect } from 'react';

import { useAdapters } from '@/hooks/use-adapters';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useIsOnline } from '@/hooks/use-is-online';
import { computeRetryDelayMs } from '@/lib/backoff';
import { MINUTE_MS } from '@/lib/durations';
import { usePunchQueue } from '@/stores/punch-queue';
import { sendQueuedPunches } from '@/stores/punch-sending';

const MAX_RETRY_DELAY_MS = MINUTE_MS;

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
      computeRetryDelayMs(failureCount, MAX_RETRY_DELAY_MS),
    );
    return () => {
      clearTimeout(timer);
    };
  }, [adapters, failureCount]);
}
