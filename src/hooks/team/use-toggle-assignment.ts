import { useMutation } from '@tanstack/react-query';

import {
  assignMember,
  type MemberDetailRead,
  type MemberSiteRead,
  unassignMember,
} from '@/api/generated';
import { getMemberQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/query-client';
import { showErrorToast } from '@/components/ui/toast';
import { invalidateMembersAndSites } from '@/hooks/team/invalidate-members-and-sites';
import { toggleSite } from '@/lib/team/member-form';

interface AssignmentChange {
  site: MemberSiteRead;
  wasAssigned: boolean;
}

/** Returns a function that assigns or unassigns a site. It shows at once, and a failure undoes it. */
export function useToggleAssignment(member: MemberDetailRead): (site: MemberSiteRead) => void {
  const queryKey = getMemberQueryKey({ path: { id: member.id } });

  function toggleCachedSite({ site }: AssignmentChange): void {
    queryClient.setQueryData<MemberDetailRead>(
      queryKey,
      (cached) => cached && { ...cached, sites: toggleSite(cached.sites, site) },
    );
  }

  const mutation = useMutation({
    mutationKey: queryKey,
    // Sends quick taps one at a time, in their order.
    scope: { id: member.id },
    mutationFn: ({ site, wasAssigned }: AssignmentChange) =>
      (wasAssigned ? unassignMember : assignMember)({ path: { id: site.id, memberId: member.id } }),
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey });
      toggleCachedSite(change);
    },
    onError: (error, change) => {
      toggleCachedSite(change);
      showErrorToast(error);
    },
    onSettled: () => {
      // A refetch while later taps are unsent would undo them on screen.
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) {
        void invalidateMembersAndSites();
      }
    },
  });

  return (site) => {
    mutation.mutate({ site, wasAssigned: member.sites.some(({ id }) => id === site.id) });
  };
}
