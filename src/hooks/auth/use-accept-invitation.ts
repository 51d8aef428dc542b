import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getRefusal } from '@/api/errors';
import { acceptInvitation, type InvitationAcceptance, type InvitationRead } from '@/api/generated';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { refreshMe } from '@/hooks/auth/refresh-me';

export function useAcceptInvitation({
  id,
  organisationName,
}: InvitationRead): UseMutationResult<unknown, Error, InvitationAcceptance> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (body: InvitationAcceptance) => acceptInvitation({ path: { id }, body }),
    onSuccess: () => showToast(t('auth.join.joined', { organisation: organisationName })),
    // A toast, because the form is gone after the refresh if its invitation was revoked.
    onError: (error) =>
      getRefusal(error)?.status === 404
        ? showToast(t('auth.join.revoked'), 'danger')
        : showErrorToast(error),
    onSettled: refreshMe,
  });
}
