import type { ShiftDetail } from '@/api/generated';

/** The member whose time a screen shows or corrects. */
export type ShiftOwner = Pick<ShiftDetail, 'memberId' | 'memberName'>;
