import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { PunchRead } from '@/api/generated';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

function getStoredData(punch: PunchRead): 'coordinates' | 'wifi' | 'distance' {
  if (punch.lat !== null) {
    return 'coordinates';
  }
  return punch.method === 'wifi' ? 'wifi' : 'distance';
}

export function VerdictCard({ punch }: { punch: PunchRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isVerified = punch.verdict === 'verified';

  useEffect(() => {
    const { Success, Warning } = Haptics.NotificationFeedbackType;
    void Haptics.notificationAsync(isVerified ? Success : Warning);
  }, [punch.id, isVerified]);

  const [firstReason, ...otherReasons] = punch.reasons;
  if (isVerified) {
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

  const offsiteAction = {
    label: t('clock.requestOffsite'),
    onPress: () => {
      navigation.navigate('OffsiteForm', { punchAt: punch.at });
    },
  };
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
        <Text key={reason} variant="control" color="warning">
          {reason}
        </Text>
      ))}
    </Notice>
  );
}
