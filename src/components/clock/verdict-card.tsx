import * as Haptics from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { PunchRead } from '@/api/generated';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TIME_STATUS_STYLES } from '@/constants/time-status-styles';
import type { OffsiteCover } from '@/hooks/requests/use-offsite-cover';
import { useCurrentPunch } from '@/hooks/timesheet/use-current-punch';
import { isolateText } from '@/lib/bidi';

function getStoredData(punch: PunchRead): 'coordinates' | 'wifi' | 'distance' {
  if (punch.lat !== null) {
    return 'coordinates';
  }
  return punch.method === 'wifi' ? 'wifi' : 'distance';
}

interface VerdictCardProps {
  sentPunch: PunchRead;
  offsiteAction: OffsiteCover['action'];
}

export function VerdictCard({ sentPunch, offsiteAction }: VerdictCardProps): ReactElement {
  const { t } = useTranslation();
  const punch = useCurrentPunch(sentPunch);

  useEffect(() => {
    const { Success, Warning } = Haptics.NotificationFeedbackType;
    void Haptics.notificationAsync(sentPunch.verdict === 'verified' ? Success : Warning);
  }, [sentPunch.id, sentPunch.verdict]);

  const [firstReason, ...otherReasons] = punch.reasons;
  if (punch.verdict === 'verified') {
    return (
      <Notice
        tone="success"
        icon="verified"
        title={t('clock.result.verified')}
        message={firstReason ?? t(`clock.result.stored.${getStoredData(punch)}`)}
        isAnnounced
      />
    );
  }

  if (punch.reviewStatus !== 'none') {
    return (
      <Notice
        {...TIME_STATUS_STYLES[punch.reviewStatus]}
        title={t(`timesheet.punch.${punch.reviewStatus}`, { name: punch.reviewerName ?? '' })}
        message={punch.reviewComment ? isolateText(punch.reviewComment) : firstReason}
        isAnnounced
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="flag"
      title={t('clock.result.flagged', { reason: firstReason ?? '' })}
      message={t('clock.result.flaggedMessage')}
      actions={punch.reasonCodes.includes('outside_zone') ? [offsiteAction] : []}
      isAnnounced
    >
      {otherReasons.map((reason) => (
        <Text key={reason} variant="control" color="warning" className="py-2">
          {reason}
        </Text>
      ))}
    </Notice>
  );
}
