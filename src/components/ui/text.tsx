import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { getTextStyle, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { useLanguage } from '@/hooks/use-language';
import { adjustLineBreaks } from '@/lib/line-breaks';

// Text that is large already grows less, as the platforms' own type scales do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.6,
  tab: 1.3,
};

// Not selectable: a copy would include the invisible characters that control line breaks.
export interface TextProps extends Omit<NativeTextProps, 'selectable'> {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives every digit the same width, for timers and columns of figures. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  isTabular = false,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const language = useLanguage();
  const isString = typeof children === 'string';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        getTextStyle(variant, language, isString ? children : ''),
        { color: colors[color] },
        isTabular && { fontVariant: ['tabular-nums'] },
        variant === 'overline' && { textTransform: 'uppercase' },
        style,
      ]}
      {...props}
    >
      {isString ? adjustLineBreaks(children) : children}
    </NativeText>
  );
}
