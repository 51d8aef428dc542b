import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createOrganisation, type OrganisationCreate } from '@/api/generated';
import { showToast } from '@/components/ui/toast';
import { refreshMe } from '@/hooks/auth/refresh-me';

export function useCreateOrganisation(): UseMutationResult<unknown, Error, OrganisationCreate> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (body: OrganisationCreate) => createOrganisation({ body }),
    onSuccess: (_, { name }) => showToast(t('auth.organisation.created', { organisation: name })),
    onSettled: refreshMe,
  });
}
