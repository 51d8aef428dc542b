import { createContext } from 'react';

import type { GetMeResponse } from '@/api/generated';

export interface Membership {
  email: string;
  member: NonNullable<GetMeResponse['member']>;
  organisation: NonNullable<GetMeResponse['organisation']>;
  /** True for an admin too. */
  isManager: boolean;
}

export const MembershipContext = createContext<Membership | null>(null);
