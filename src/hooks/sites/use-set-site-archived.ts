import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { updateSite } from '@/api/generated';
import { showToast } from '@/components/ui/toast';
import { invalidateMembersAndSites } from '@/hooks/team/invalidate-members-and-sites';

export function useSetSiteArchived(siteId: string): UseMutationResult<unknown, Error, boolean> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (archived) => updateSite({ path: { id: siteId }, body: { archived } }),
    onSuccess: async (_response, archived) => {
      await invalidateMembersAndSites();
      showToast(t(archived ? 'sites.archive.archived' : 'sites.archive.restored'));
    },
  });
}
