import type { ReactElement, ReactNode } from 'react';

import { type Membership, MembershipContext } from '@/providers/membership-context';
import { TimeZoneContext } from '@/providers/time-zone-context';

type MembershipProviderProps = Omit<Membership, 'isManager'> & { children: ReactNode };

export function MembershipProvider({
  email,
  member,
  organisation,
  children,
}: MembershipProviderProps): ReactElement {
  return (
    <MembershipContext value={{ email, member, organisation, isManager: member.role !== 'worker' }}>
      <TimeZoneContext value={organisation.timeZone}>{children}</TimeZoneContext>
    </MembershipContext>
  );
}
