import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { SUPPORTED_LANGUAGES } from '@/constants/supported-languages';
import { useLanguage } from '@/hooks/use-language';
import { createFormat, type Format } from '@/lib/format';
import { TimeZoneContext } from '@/providers/time-zone-context';

/** Returns the formatters for the user's language and the organisation's time zone. */
export function useFormat(): Format {
  const { t } = useTranslation();
  const { locale } = SUPPORTED_LANGUAGES[useLanguage()];
  return createFormat(t, locale, use(TimeZoneContext));
}
