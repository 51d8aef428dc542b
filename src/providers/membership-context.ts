import { createContext } from 'react';

import type { MeRead } from '@/api/generated';

export interface Membership {
  email: string;
  member: NonNullable<MeRead['member']>;
  organisation: NonNullable<MeRead['organisation']>;
  /** True for an admin too. */
  isManager: boolean;
}

export const MembershipContext = createContext<Membership | null>(null);
