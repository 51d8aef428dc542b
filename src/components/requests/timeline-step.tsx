import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { TileStyle } from '@/constants/request-styles';

interface TimelineStepProps extends TileStyle {
  title: string;
  subtitle: string | null;
  hasNextStep?: boolean;
}

export function TimelineStep({
  icon,
  tone,
  title,
  subtitle,
  hasNextStep = false,
}: TimelineStepProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <IconTile icon={icon} tone={tone} isRound />
        {hasNextStep && <View className="min-h-4 w-0.5 grow bg-border" />}
      </View>
      <View className="min-h-11 flex-1 justify-center self-start">
        <Text variant="rowTitle">{title}</Text>
        {subtitle !== null && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}
