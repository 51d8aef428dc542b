import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SiteRead } from '@/api/generated';
import { getSiteOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useSite(siteId: string): UseQueryResult<SiteRead, unknown> {
  return useQuery({ ...getSiteOptions({ path: { id: siteId } }), refetchOnMount: 'always' });
}
