import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/row-group';

/** Pulses its content, and presents it to screen readers as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

/** `className` gives the block its size and corner radius. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={clsx('bg-border', className)} />;
}

function SkeletonRow({ className }: { className?: string }): ReactElement {
  return (
    <View className={clsx('flex-row items-center gap-3', className)}>
      <SkeletonBlock className="size-11 rounded-tile" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
        <SkeletonBlock className="h-3 w-2/5 rounded-full" />
      </View>
      <SkeletonBlock className="h-6 w-16 rounded-full" />
    </View>
  );
}

interface SkeletonRowsProps {
  rowCount?: number;
  isGrouped?: boolean;
}

export function SkeletonRows({ rowCount = 4, isGrouped = false }: SkeletonRowsProps): ReactElement {
  const indexes = Array.from({ length: rowCount }, (_, index) => index);
  if (isGrouped) {
    return (
      <RowGroup>
        {indexes.map((index) => (
          <SkeletonRow key={index} className="py-3" />
        ))}
      </RowGroup>
    );
  }
  return (
    <>
      {indexes.map((index) => (
        <Card key={index}>
          <SkeletonRow />
        </Card>
      ))}
    </>
  );
}
