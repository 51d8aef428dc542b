import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsSharing } from '@/hooks/clock/use-is-sharing';
import { useUnsentPunches } from '@/hooks/clock/use-unsent-punches';
import { useAdapters } from '@/hooks/use-adapters';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { resetLiveSharing, shareDeferredFix, SHARING_INTERVAL_MS } from '@/stores/live-sharing';
import { usePunchQueue } from '@/stores/punch-queue';

/** Keeps the background location task, whose registration outlives the app, in step with the shift. */
export function useBackgroundSharing(): void {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const { backgroundLocation, crashReports } = adapters;
  const isSharing = useIsSharing();
  const isForeground = useIsForeground();
  const hasUnsentPunch = useUnsentPunches().length > 0;
  const hasSendingFailed = usePunchQueue((queue) => queue.failureCount > 0);

  // Android starts the task only from the foreground. Waiting for the punch's first sending
  // attempt lets the task upload its first fix, instead of the next one 5 minutes later.
  const canStart = isSharing && isForeground && (!hasUnsentPunch || hasSendingFailed);

  useEffect(() => {
    if (canStart) {
      const notice = { title: t('clock.sharing.noticeTitle'), body: t('clock.sharing.noticeBody') };
      backgroundLocation.startUpdates(SHARING_INTERVAL_MS, notice).catch(crashReports.recordError);
    }
  }, [canStart, backgroundLocation, crashReports, t]);

  useEffect(() => {
    if (isSharing && !hasUnsentPunch) {
      shareDeferredFix(adapters).catch(crashReports.recordError);
    }
  }, [isSharing, hasUnsentPunch, adapters, crashReports]);

  useEffect(() => {
    if (!isSharing) {
      resetLiveSharing();
      backgroundLocation.stopUpdates().catch(crashReports.recordError);
    }
  }, [isSharing, backgroundLocation, crashReports]);
}
