import { useQuery } from '@tanstack/react-query';

import type { PunchRead } from '@/api/generated';
import { getShiftOptions } from '@/api/generated/@tanstack/react-query.gen';

/** Returns the latest copy of `punch`. Only a flagged punch changes, by a review or off-site cover. */
export function useCurrentPunch(punch: PunchRead): PunchRead {
  const { data: shift } = useQuery({
    ...getShiftOptions({ path: { id: punch.shiftId } }),
    enabled: punch.verdict === 'flagged',
  });
  return shift?.punches.find(({ id }) => id === punch.id) ?? punch;
}
