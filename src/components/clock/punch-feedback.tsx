import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VerdictCard } from '@/components/clock/verdict-card';
import { Notice } from '@/components/ui/notice';
import { useRecentResult } from '@/hooks/clock/use-recent-result';
import { useUnsentPunches } from '@/hooks/clock/use-unsent-punches';
import { useIsOnline } from '@/hooks/use-is-online';
import type { ClockSite } from '@/lib/clock/clock-view';
import { getFixStatus } from '@/lib/clock/zone';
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

function OutsideZoneNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="neutral"
      icon="outsideZone"
      title={t('clock.outside.title')}
      message={t('clock.outside.message')}
      actions={[
        {
          label: t('clock.requestOffsite'),
          onPress: () => {
            navigation.navigate('OffsiteForm', { punchAt: new Date().toISOString() });
          },
        },
      ]}
    />
  );
}

/** Follows the latest punch from the tap to its verdict. With none, it warns before a punch outside the zone. */
export function PunchFeedback({ site }: { site: ClockSite | undefined }): ReactElement | null {
  const unsentCount = useUnsentPunches().length;
  const result = useRecentResult();
  const isOutsideZone = usePosition(
    ({ fix }) => fix !== null && site !== undefined && getFixStatus(fix, site) === 'outside_zone',
  );
  if (unsentCount > 0) {
    return <SendingNotice count={unsentCount} />;
  }
  if (result) {
    return <VerdictCard punch={result.punch} />;
  }
  return isOutsideZone ? <OutsideZoneNotice /> : null;
}
