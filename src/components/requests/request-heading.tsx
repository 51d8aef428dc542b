import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { TileStyle } from '@/constants/request-styles';
import { useIsLargeText } from '@/hooks/use-is-large-text';

interface RequestHeadingProps extends TileStyle {
  title: string;
  subtitle: string;
  chip: ReactNode;
}

/** The first row of a request's card. The chip moves under the text when the row is too narrow. */
export function RequestHeading({
  icon,
  tone,
  title,
  subtitle,
  chip,
}: RequestHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1.5">
        <View className={clsx('shrink grow', isLargeText ? 'basis-full' : 'basis-32')}>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        </View>
        {chip}
      </View>
    </View>
  );
}
