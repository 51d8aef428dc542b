import { use } from 'react';

import { type Membership, MembershipContext } from '@/providers/membership-context';

export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (membership === null) {
    throw new Error('useMembership was called outside MembershipContext');
  }
  return membership;
}

export function useIsManager(): boolean {
  return useMembership().isManager;
}
