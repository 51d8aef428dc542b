import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldFrame } from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';
import { SUPPORTED_LANGUAGES } from '@/constants/supported-languages';
import { useLanguage } from '@/hooks/use-language';
import { CODE_LENGTH } from '@/lib/auth/sign-in-code';

// iOS sends no touch, and so offers no Paste, to a view whose opacity is 0.01 or less.
const INVISIBLE_INPUT_STYLE = { color: 'transparent', opacity: 0.02 };

interface CodeFieldProps {
  code: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** Draws a box for each digit under one invisible input, so that paste and autofill work. */
export function CodeField({ code, error, onChangeText }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = SUPPORTED_LANGUAGES[useLanguage()];
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClass(index: number): string {
    const isActive = isFocused && index === code.length;
    const colorClass = isActive ? 'border-foreground' : 'border-border';
    return clsx(isActive ? 'border-2' : 'border', error ? 'border-danger' : colorClass);
  }

  return (
    <FieldFrame label={t('auth.code.label')} error={error}>
      <View>
        {/* Digits run from left to right in every language. */}
        <View
          aria-hidden
          className={clsx('gap-2', direction === 'rtl' ? 'flex-row-reverse' : 'flex-row')}
        >
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={clsx(
                'min-h-16 flex-1 items-center justify-center rounded-tile bg-card',
                getBorderClass(index),
              )}
            >
              <Text variant="title" isTabular>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('auth.code.label')}
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={[StyleSheet.absoluteFill, INVISIBLE_INPUT_STYLE]}
        />
      </View>
    </FieldFrame>
  );
}
