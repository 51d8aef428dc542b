import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { verifyCode } from '@/api/generated';
import { useAdapters } from '@/hooks/use-adapters';
import { useIsPasskeyOfferDue } from '@/stores/passkey-offer';
import { startSession } from '@/stores/session-lifecycle';

export function useCodeSignIn(email: string): UseMutationResult<void, Error, string> {
  const adapters = useAdapters();
  return useMutation({
    mutationFn: async (code: string) => {
      const { deviceName } = adapters.system;
      const { data } = await verifyCode({ body: { email, code, deviceName } });
      useIsPasskeyOfferDue.setState(true);
      await startSession(adapters, data.token);
    },
  });
}
