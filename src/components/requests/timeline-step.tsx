import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TONE_FILL_CLASSES } from '@/constants/colors';
import type { TileStyle } from '@/constants/request-styles';
import { useHasShortLines } from '@/hooks/use-has-short-lines';

interface TimelineStepProps extends TileStyle {
  title: string;
  /** Shown at the end of the title's line. */
  time?: string;
  subtitle: string | null;
  isLast?: boolean;
  children?: ReactNode;
}

export function TimelineStep({
  icon,
  tone,
  title,
  time,
  subtitle,
  isLast = false,
  children,
}: TimelineStepProps): ReactElement {
  const hasShortLines = useHasShortLines();
  return (
    <View className="flex-row gap-3">
      {!hasShortLines && (
        <View className="items-center">
          <View
            className={clsx(
              'size-9 items-center justify-center rounded-full',
              TONE_FILL_CLASSES[tone],
            )}
          >
            <Icon name={icon} size={18} color={tone} />
          </View>
          {!isLast && <View className="w-0.5 grow bg-border" />}
        </View>
      )}
      <View className={clsx('flex-1', !isLast && 'pb-4')}>
        <View accessible className="min-h-9 justify-center">
          <View className={clsx(!hasShortLines && 'flex-row flex-wrap justify-between gap-x-2')}>
            <Text variant="rowTitle" className="shrink">
              {title}
            </Text>
            {time !== undefined && (
              <Text variant="rowTitle" isTabular>
                {time}
              </Text>
            )}
          </View>
          {subtitle !== null && (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}
