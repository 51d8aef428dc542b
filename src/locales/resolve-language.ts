import { getLocales } from 'expo-localization';

import { type Language, SUPPORTED_LANGUAGES } from '@/constants/supported-languages';

function isSupportedLanguage(code: string | null): code is Language {
  return code !== null && code in SUPPORTED_LANGUAGES;
}

const deviceLanguages = getLocales().map((locale) => locale.languageCode);

export function resolveLanguage(preference: Language | 'system'): Language {
  return preference === 'system' ? (deviceLanguages.find(isSupportedLanguage) ?? 'en') : preference;
}
