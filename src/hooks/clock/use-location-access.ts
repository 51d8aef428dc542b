import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { LocationAccess } from '@/adapters/location';
import { useAdapters } from '@/hooks/use-adapters';

const QUERY_KEY = ['locationAccess'];

interface LocationAccessState {
  access: LocationAccess | undefined;
  /** Shows the system prompt. */
  requestAccess: () => Promise<LocationAccess>;
}

export function useLocationAccess(): LocationAccessState {
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  const { data: access } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => location.getAccess(),
    // The user may be returning from the system settings.
    refetchOnWindowFocus: 'always',
    meta: { isTransient: true },
  });

  async function requestAccess(): Promise<LocationAccess> {
    const newAccess = await location.requestAccess();
    queryClient.setQueryData(QUERY_KEY, newAccess);
    return newAccess;
  }

  return { access, requestAccess };
}
