import type { Language } from '@/constants/supported-languages';
import { resolveLanguage } from '@/locales/resolve-language';
import { usePreferences } from '@/stores/preferences';

export function useLanguage(): Language {
  return usePreferences((preferences) => resolveLanguage(preferences.language));
}
