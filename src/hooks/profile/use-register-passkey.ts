import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { DuplicatePasskeyError } from '@/adapters/passkeys';
import { createPasskey, createPasskeyRegistrationOptions } from '@/api/generated';
import { invalidateOperations } from '@/api/query-client';
import { showToast } from '@/components/ui/toast';
import { useAdapters } from '@/hooks/use-adapters';

type RegistrationOutcome = 'added' | 'cancelled' | 'duplicate';

/** Runs the registration ceremony and reports its outcome in a toast. The caller shows `error`. */
export function useRegisterPasskey(): UseMutationResult<RegistrationOutcome, Error, void> {
  const { t } = useTranslation();
  const { passkeys, system } = useAdapters();

  async function registerPasskey(): Promise<RegistrationOutcome> {
    const { data: options } = await createPasskeyRegistrationOptions();
    const credential = await passkeys.createCredential(options);
    if (credential === null) return 'cancelled';

    await createPasskey({ body: { credential, name: system.deviceName } });
    await invalidateOperations('listPasskeys');
    return 'added';
  }

  return useMutation({
    mutationFn: () =>
      registerPasskey().catch((error: unknown): RegistrationOutcome => {
        if (error instanceof DuplicatePasskeyError) return 'duplicate';
        throw error;
      }),
    onSuccess: (outcome) => {
      showToast(
        t(`profile.passkeys.outcomes.${outcome}`),
        outcome === 'added' ? 'success' : 'info',
      );
    },
  });
}
