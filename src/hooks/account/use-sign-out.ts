import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { signOut } from '@/api/generated';
import { useAdapters } from '@/hooks/use-adapters';
import { endSession } from '@/stores/session-lifecycle';

const SIGN_OUT_TIMEOUT_MS = 5000;

export function useSignOut(): UseMutationResult<void, Error, void> {
  const adapters = useAdapters();
  return useMutation({
    mutationFn: async () => {
      // Signing out works offline: the token is deleted here, and the session expires on the server.
      await signOut({ timeout: SIGN_OUT_TIMEOUT_MS, throwOnError: false });
      await endSession(adapters);
    },
  });
}
