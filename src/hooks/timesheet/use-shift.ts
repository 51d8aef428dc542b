import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ShiftDetail } from '@/api/generated';
import { getShiftOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useShift(shiftId: string): UseQueryResult<ShiftDetail> {
  return useQuery(getShiftOptions({ path: { id: shiftId } }));
}
