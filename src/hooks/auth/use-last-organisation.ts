import { useEffect } from 'react';
import { z } from 'zod';

import { useMembership } from '@/hooks/account/use-membership';
import { createAccountStore } from '@/stores/account-store';

/** The account's latest organisation on this device. The API omits it once the member is removed. */
export const useLastOrganisation = createAccountStore(
  'last-organisation',
  1,
  z.object({ name: z.string().nullable() }),
  { name: null },
);

export function useLastOrganisationSync(): void {
  const { name } = useMembership().organisation;
  useEffect(() => {
    useLastOrganisation.setState({ name });
  }, [name]);
}
