import { useEffect } from 'react';

import { useMe } from '@/hooks/account/use-me';
import { useUpdateMe } from '@/hooks/profile/use-update-me';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLanguage } from '@/hooks/use-language';

/** Tells the server the app's language, which notifications and e-mails are written in. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isOutdated = useMe().data?.language !== language;
  const { mutate } = useUpdateMe();

  useEffect(() => {
    if (isOutdated && isOnline) {
      mutate({ language });
    }
  }, [mutate, language, isOutdated, isOnline]);
}
