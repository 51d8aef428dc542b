import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SHADOWS } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

const FILL_CLASSES = {
  card: 'bg-card',
  floating: 'bg-card',
  accent: 'bg-accent',
  control: 'bg-control',
  plain: 'bg-page/0',
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof FILL_CLASSES;
  hasBadge?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  hasBadge = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        onPress();
      }}
      style={variant === 'floating' ? SHADOWS.floating : undefined}
      className={clsx(
        'size-11 items-center justify-center rounded-full active:opacity-70',
        FILL_CLASSES[variant],
        isDisabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={22} color={variant === 'accent' ? 'onAccent' : 'foreground'} />
      {hasBadge && (
        <View className="absolute end-2 top-2 size-3 rounded-full border-2 border-card bg-danger" />
      )}
    </Pressable>
  );
}
