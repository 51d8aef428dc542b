import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createSite, type SiteCreate, type SiteRead, updateSite } from '@/api/generated';
import { invalidateMembersAndSites } from '@/hooks/team/invalidate-members-and-sites';
import { getSiteChanges } from '@/lib/sites/site-form';

/** Updates `site`, or creates a site when there is none. */
export function useSaveSite(site?: SiteRead): UseMutationResult<unknown, Error, SiteCreate> {
  return useMutation({
    mutationFn: (fields) =>
      site
        ? updateSite({ path: { id: site.id }, body: getSiteChanges(site, fields) })
        : createSite({ body: fields }),
    onSuccess: invalidateMembersAndSites,
  });
}
