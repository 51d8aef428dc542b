import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/colors';
import { useFormat } from '@/hooks/use-format';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { joinDetails, stackDetails } from '@/lib/details';
import type { QueuedPunch } from '@/stores/punch-queue';

/** Lists queued `punches` inside a notice of `tone`. */
export function PunchLines({
  punches,
  tone,
}: {
  punches: QueuedPunch[];
  tone: Tone;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isLargeText = useIsLargeText();
  const siteNames = new Set(punches.map((punch) => punch.siteName));
  return (
    <View className="py-1">
      {punches.map((punch) => {
        const details = joinDetails(t(`clock.punch.${punch.kind}`), formatDateTime(punch.deviceAt));
        return (
          <Text key={punch.localId} variant="label" color={tone}>
            {isLargeText ? stackDetails(details) : details}
          </Text>
        );
      })}
      <Text variant="label" color={tone}>
        {joinDetails(...siteNames)}
      </Text>
    </View>
  );
}
