import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { cancelAccountDeletion } from '@/api/generated';
import { showToast } from '@/components/ui/toast';
import { refreshMe } from '@/hooks/auth/refresh-me';

export function useCancelDeletion(): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: () => cancelAccountDeletion(),
    onSuccess: () => showToast(t('auth.deletion.cancelled')),
    onSettled: refreshMe,
  });
}
