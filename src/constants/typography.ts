import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

import { type Language, SUPPORTED_LANGUAGES } from '@/constants/supported-languages';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
  IBMPlexSansArabic_700Bold,
};

type FontWeight = 400 | 600 | 700 | 800;

// Inter has no Arabic glyphs, and the system's fallback font ignores the weight.
const FONT_FAMILIES: Record<Language, Record<FontWeight, keyof typeof FONT_FILES>> = {
  en: {
    400: 'Inter_400Regular',
    600: 'Inter_600SemiBold',
    700: 'Inter_700Bold',
    800: 'Inter_800ExtraBold',
  },
  ar: {
    400: 'IBMPlexSansArabic_400Regular',
    600: 'IBMPlexSansArabic_600SemiBold',
    700: 'IBMPlexSansArabic_700Bold',
    800: 'IBMPlexSansArabic_700Bold',
  },
};

const TEXT_VARIANTS = {
  display: { fontSize: 38, lineHeight: 46, weight: 800, letterSpacing: -1.2 },
  title: { fontSize: 28, lineHeight: 34, weight: 800, letterSpacing: -0.8 },
  heading: { fontSize: 22, lineHeight: 28, weight: 800, letterSpacing: -0.5 },
  header: { fontSize: 17, lineHeight: 23, weight: 700, letterSpacing: -0.1 },
  body: { fontSize: 16, lineHeight: 22, weight: 400, letterSpacing: 0 },
  strong: { fontSize: 16, lineHeight: 22, weight: 700, letterSpacing: -0.1 },
  paragraph: { fontSize: 15, lineHeight: 21, weight: 400, letterSpacing: 0 },
  rowTitle: { fontSize: 15, lineHeight: 21, weight: 700, letterSpacing: 0 },
  control: { fontSize: 14, lineHeight: 19, weight: 600, letterSpacing: 0 },
  caption: { fontSize: 13, lineHeight: 18, weight: 400, letterSpacing: 0 },
  label: { fontSize: 13, lineHeight: 18, weight: 600, letterSpacing: 0 },
  chip: { fontSize: 12, lineHeight: 16, weight: 700, letterSpacing: 0 },
  overline: { fontSize: 12, lineHeight: 16, weight: 700, letterSpacing: 0.6 },
  tab: { fontSize: 11, lineHeight: 14, weight: 600, letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const ARABIC_LINE_HEIGHT_RATIO = 1.5;
const ARABIC_CHARACTER = /[\u0600-\u06ff]/;

/** Arabic `text`, such as a person's name, gets the Arabic font in every `language`. */
export function getTextStyle(variant: TextVariant, language: Language, text = ''): TextStyle {
  const { weight, ...metrics } = TEXT_VARIANTS[variant];
  const writingDirection = SUPPORTED_LANGUAGES[language].direction;
  if (language === 'ar' || ARABIC_CHARACTER.test(text)) {
    // Letter spacing would break the joins between Arabic letters.
    const { fontSize } = metrics;
    const lineHeight = Math.round(fontSize * ARABIC_LINE_HEIGHT_RATIO);
    return { fontFamily: FONT_FAMILIES.ar[weight], fontSize, lineHeight, writingDirection };
  }
  return { fontFamily: FONT_FAMILIES[language][weight], ...metrics, writingDirection };
}
