import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import { TextInput, type TextStyle, useWindowDimensions, View } from 'react-native';

import {
  FIELD_BOX_CLASS,
  FieldFrame,
  type FieldFrameProps,
  InlineFieldChip,
} from '@/components/ui/field-frame';
import { Icon } from '@/components/ui/icon';
import { IsInSheetContext } from '@/components/ui/sheet-frame';
import { type InputProps, SheetTextInput } from '@/components/ui/sheet-text-input';
import type { IconName } from '@/constants/icons';
import { getTextStyle, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { useHasShortLines } from '@/hooks/use-has-short-lines';
import { useLanguage } from '@/hooks/use-language';

const MAX_FONT_SCALE = 2;

export interface TextFieldProps extends FieldFrameProps, Omit<InputProps, 'style'> {
  icon?: IconName;
  trailing?: ReactNode;
  textVariant?: TextVariant;
  /** Wraps a long value instead of scrolling it sideways. The value has no line breaks. */
  isWrapping?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  chip,
  className,
  icon,
  trailing,
  textVariant = 'body',
  isWrapping = false,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const hasShortLines = useHasShortLines();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { fontFamily, fontSize, writingDirection } = getTextStyle(textVariant, useLanguage());
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const borderClass = isFocused ? 'border-foreground' : 'border-border';

  function getHeightStyle(): TextStyle {
    if (isWrapping) {
      return { maxHeight: 128 * fontScale, paddingVertical: 14 };
    }
    return inputProps.multiline
      ? { minHeight: 104 * fontScale, paddingVertical: 14 }
      : { minHeight: 54, paddingVertical: 8 };
  }

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      error={error}
      hint={hint}
      chip={chip}
      className={className}
    >
      <View className={clsx(FIELD_BOX_CLASS, error ? 'border-danger' : borderClass)}>
        {icon && !hasShortLines && <Icon name={icon} color="secondary" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.foreground}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline={isWrapping}
          submitBehavior={isWrapping ? 'blurAndSubmit' : undefined}
          onChangeText={(text) => {
            onChangeText?.(isWrapping ? text.replace(/[\r\n]+/g, ' ') : text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            ...getHeightStyle(),
            outlineWidth: 0,
            outlineStyle: 'solid',
            fontFamily,
            fontSize,
            color: colors.foreground,
            textAlign: writingDirection === 'rtl' ? 'right' : 'left',
            textAlignVertical: inputProps.multiline ? 'top' : 'center',
          }}
          {...inputProps}
        />
        <InlineFieldChip chip={chip} />
        {trailing}
      </View>
    </FieldFrame>
  );
}
