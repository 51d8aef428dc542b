import { useQuery } from '@tanstack/react-query';

import { getSignInMethodsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useAdapters } from '@/hooks/use-adapters';

/** Returns whether both the server and this phone support passkeys. */
export function useCanUsePasskeys(): boolean {
  const { passkeys } = useAdapters();
  const { data: signInMethods } = useQuery(getSignInMethodsOptions());
  return signInMethods?.passkeys === true && passkeys.isSupported();
}
