import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

export function DateTile({ date }: { date: string }): ReactElement {
  const { formatDate } = useFormat();
  return (
    <View className="min-h-11 min-w-11 items-center justify-center rounded-tile bg-control px-1 py-1">
      <Text variant="tab" color="neutral">
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="header" maxFontSizeMultiplier={1.3} className="-mt-0.5">
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}
