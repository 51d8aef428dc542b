import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SHADOWS } from '@/constants/colors';
import type { MapAction } from '@/hooks/clock/use-map-actions';
import { useIsLargeText } from '@/hooks/use-is-large-text';

interface MapActionButtonProps extends MapAction {
  /** Whether the button is over the map. Otherwise it is in the panel, and fills its row. */
  isFloating?: boolean;
}

export function MapActionButton({
  icon,
  label,
  onPress,
  isFloating = false,
}: MapActionButtonProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={isFloating ? SHADOWS.floating : undefined}
      className={clsx(
        'min-h-11 max-w-full flex-row items-center justify-center gap-2 rounded-hero border border-border bg-card py-2 active:opacity-80',
        isFloating ? 'px-4' : 'grow px-3',
      )}
    >
      {!isLargeText && <Icon name={icon} color="info" />}
      <Text variant="control" className={clsx('shrink', isLargeText && 'text-center')}>
        {label}
      </Text>
    </Pressable>
  );
}
