export const SUPPORTED_LANGUAGES = {
  en: { nativeName: 'English', direction: 'ltr', locale: 'en-GB' },
  // Latin digits match the figures in the server's texts and in exports.
  ar: { nativeName: 'العربية', direction: 'rtl', locale: 'ar-u-ca-gregory-nu-latn' },
} as const;

export type Language = keyof typeof SUPPORTED_LANGUAGES;
