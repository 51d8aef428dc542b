import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { useColors } from '@/hooks/use-colors';
import { useIsLargeText } from '@/hooks/use-is-large-text';

const VARIANTS = {
  primary: { fillClass: 'bg-accent', color: 'onAccent' },
  secondary: { fillClass: 'bg-control', color: 'foreground' },
  inverse: { fillClass: 'bg-foreground', color: 'card' },
  danger: { fillClass: 'bg-dangerFill', color: 'danger' },
  outline: { fillClass: 'border border-foreground', color: 'foreground' },
  plain: { fillClass: 'bg-page/0', color: 'foreground' },
} as const;

const SIZES = {
  pill: { boxClass: 'min-h-11 rounded-full', paddingClass: 'px-4', textVariant: 'rowTitle' },
  small: { boxClass: 'min-h-12 rounded-field', paddingClass: 'px-3', textVariant: 'rowTitle' },
  regular: { boxClass: 'min-h-14 rounded-button', paddingClass: 'px-6', textVariant: 'strong' },
  large: { boxClass: 'min-h-[68px] rounded-hero', paddingClass: 'px-6', textVariant: 'header' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  /** Left out at a large text size, where the label needs the whole width. */
  icon?: IconName;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { fillClass, color } = VARIANTS[variant];
  const { boxClass, paddingClass, textVariant } = SIZES[size];
  // With neither a fill nor its icon, the label would look like a heading.
  const isUnderlined = variant === 'plain' && isLargeText;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => {
        onPress();
      }}
      className={clsx(
        'flex-row items-center justify-center gap-2 py-2 active:opacity-70',
        fillClass,
        boxClass,
        isLargeText && size === 'regular' ? 'px-4' : paddingClass,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && !isLargeText && icon && (
        <Icon name={icon} color={color} size={size === 'large' ? 24 : 20} />
      )}
      <Text
        variant={textVariant}
        color={color}
        className={clsx('shrink text-center', isUnderlined && 'underline')}
      >
        {label}
      </Text>
    </Pressable>
  );
}
