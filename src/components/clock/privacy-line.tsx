import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { usePosition } from '@/stores/position';
import { usePunchQueue } from '@/stores/punch-queue';

/** Says whether the position is being read, off the clock and on a break. */
export function PrivacyLine(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isReading = usePosition((position) => position.watchCount > 0);
  const isPunching = usePunchQueue((queue) => queue.locatingIds.length > 0);
  const readingText = t(isPunching ? 'clock.privacy.punching' : 'clock.privacy.checking');
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      {!isLargeText && <Icon name={isReading ? 'locate' : 'lock'} size={14} color="secondary" />}
      <Text variant="caption" color="secondary" className="shrink text-center">
        {isReading ? readingText : t('clock.privacy.idle')}
      </Text>
    </View>
  );
}
