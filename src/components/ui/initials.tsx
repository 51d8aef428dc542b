import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { type Tone, TONE_FILL_CLASSES } from '@/constants/colors';

const TONES: Tone[] = ['leave', 'info', 'warning', 'success'];

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

function pickTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[checksum % TONES.length] ?? 'neutral';
}

export function Initials({
  name,
  isLarge = false,
}: {
  name: string;
  isLarge?: boolean;
}): ReactElement {
  const tone = pickTone(name);
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full',
        isLarge ? 'size-16' : 'size-11',
        TONE_FILL_CLASSES[tone],
      )}
    >
      <Text variant={isLarge ? 'heading' : 'rowTitle'} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
