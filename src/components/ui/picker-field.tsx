import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';

import {
  FIELD_BOX_CLASS,
  FieldFrame,
  type FieldFrameProps,
  InlineFieldChip,
} from '@/components/ui/field-frame';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { useHasShortLines } from '@/hooks/use-has-short-lines';

export interface PickerFieldProps extends FieldFrameProps {
  /** The chosen value as the user reads it. */
  text?: string;
  placeholder?: string;
  icon?: IconName;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  accessibilityHint?: string;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet or a system picker. */
export function PickerField({
  text,
  placeholder = '',
  icon,
  trailing,
  accessibilityHint,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const hasShortLines = useHasShortLines();
  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        accessibilityHint={accessibilityHint}
        aria-label={`${frameProps.label}: ${text ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={clsx(
          FIELD_BOX_CLASS,
          'py-2 active:opacity-70',
          frameProps.error ? 'border-danger' : 'border-border',
        )}
      >
        {icon && !hasShortLines && <Icon name={icon} color="secondary" />}
        <Text color={text === undefined ? 'secondary' : 'foreground'} className="flex-1">
          {text ?? placeholder}
        </Text>
        <InlineFieldChip chip={frameProps.chip} />
        {trailing === undefined ? <Icon name="chevronDown" color="secondary" /> : trailing}
      </Pressable>
    </FieldFrame>
  );
}
