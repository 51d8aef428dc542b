import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createPasskeySignInOptions, verifyPasskey } from '@/api/generated';
import { useAdapters } from '@/hooks/use-adapters';
import { useIsPasskeyOfferDue } from '@/stores/passkey-offer';
import { startSession } from '@/stores/session-lifecycle';

export type PasskeySignInMutation = UseMutationResult<'signed_in' | 'cancelled', Error, void>;

export function usePasskeySignIn(): PasskeySignInMutation {
  const adapters = useAdapters();
  return useMutation({
    mutationFn: async () => {
      const { data: options } = await createPasskeySignInOptions();
      const credential = await adapters.passkeys.getCredential(options);
      if (credential === null) return 'cancelled';

      const { deviceName } = adapters.system;
      const { data } = await verifyPasskey({ body: { credential, deviceName } });
      useIsPasskeyOfferDue.setState(false);
      await startSession(adapters, data.token);
      return 'signed_in';
    },
  });
}
