import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { FIXED_TEXT_PROPS } from '@/components/clock/fixed-text';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SHADOWS } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

interface MapPillProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A button that floats over the map. */
export function MapPill({ icon, label, onPress }: MapPillProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={SHADOWS.floating}
      className="min-h-11 max-w-full flex-row items-center gap-2 rounded-full border border-border bg-card px-4 py-2 active:opacity-80"
    >
      <Icon name={icon} color="info" />
      <Text variant="control" className="shrink" {...FIXED_TEXT_PROPS}>
        {label}
      </Text>
    </Pressable>
  );
}
