import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deletePasskey } from '@/api/generated';
import { invalidateOperations } from '@/api/query-client';
import { showToast } from '@/components/ui/toast';

export function useDeletePasskey(id: string): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();

  return useMutation({
    mutationFn: () => deletePasskey({ path: { id } }),
    onSuccess: () => {
      showToast(t('profile.passkeys.removed'));
      return invalidateOperations('listPasskeys');
    },
  });
}
