import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OutsideZoneNotice } from '@/components/clock/outside-zone-notice';
import { VerdictCard } from '@/components/clock/verdict-card';
import { Notice } from '@/components/ui/notice';
import { useRecentResult } from '@/hooks/clock/use-recent-result';
import { useUnsentPunches } from '@/hooks/clock/use-unsent-punches';
import { useOffsiteCover } from '@/hooks/requests/use-offsite-cover';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import type { ClockSite } from '@/lib/clock/clock-view';
import { getFixStatus } from '@/lib/clock/zone';
import { MINUTE_MS } from '@/lib/durations';
import { usePosition } from '@/stores/position';
import { usePunchQueue } from '@/stores/punch-queue';

function SendingNotice({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLocating = usePunchQueue((queue) => queue.locatingIds.length > 0);
  const hasFailed = usePunchQueue((queue) => queue.failureCount > 0);
  if (isLocating) {
    return (
      <Notice
        tone="neutral"
        icon="locationWeak"
        title={t('clock.result.locating')}
        message={t('clock.result.locatingMessage')}
      />
    );
  }
  if (isOnline && !hasFailed) {
    return (
      <Notice
        tone="neutral"
        icon="sync"
        title={t('clock.result.sending')}
        message={t('clock.result.sendingMessage')}
      />
    );
  }
  return (
    <Notice
      tone="info"
      icon="sync"
      title={t('clock.result.pending')}
      message={t('clock.result.pendingMessage', { count })}
      isAnnounced
    />
  );
}

/** Follows the latest punch from the tap to its verdict. With none, it warns before a punch outside the zone. */
export function PunchFeedback({ site }: { site: ClockSite | undefined }): ReactElement | null {
  const unsentCount = useUnsentPunches().length;
  const result = useRecentResult();
  const nowMs = useNow(MINUTE_MS);
  // Fetched wherever the worker is: a request made only outside the zone would reveal a position check's result.
  const offsiteCover = useOffsiteCover(result?.punch.at ?? new Date(nowMs).toISOString());
  const isOutsideZone = usePosition(
    ({ fix }) => fix !== null && site !== undefined && getFixStatus(fix, site) === 'outside_zone',
  );
  if (unsentCount > 0) {
    return <SendingNotice count={unsentCount} />;
  }
  if (result) {
    return <VerdictCard sentPunch={result.punch} offsiteAction={offsiteCover.action} />;
  }
  return isOutsideZone ? <OutsideZoneNotice {...offsiteCover} /> : null;
}
