import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getMeQueryKey, updateMeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useMe } from '@/hooks/account/use-me';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLanguage } from '@/hooks/use-language';

/** Tells the server the app's language, which notifications and e-mails are written in. */
export function useLanguageSync(): void {
  const queryClient = useQueryClient();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isOutdated = useMe().data?.language !== language;
  const { mutate } = useMutation({
    ...updateMeMutation(),
    onSuccess: (me) => queryClient.setQueryData(getMeQueryKey(), me),
  });

  useEffect(() => {
    if (isOutdated && isOnline) {
      mutate({ body: { language } });
    }
  }, [mutate, language, isOutdated, isOnline]);
}
