import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { revokeAuthSession } from '@/api/generated';
import { invalidateOperations } from '@/api/query-client';
import { showToast } from '@/components/ui/toast';

export function useRevokeAuthSession(id: string): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();

  return useMutation({
    mutationFn: () => revokeAuthSession({ path: { id } }),
    onSuccess: () => {
      showToast(t('profile.devices.revoked'));
      return invalidateOperations('listAuthSessions');
    },
  });
}
