import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';

import type { ClockRead } from '@/api/generated';
import { getClockOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useUnsentPunches } from '@/hooks/clock/use-unsent-punches';
import { useNow } from '@/hooks/use-now';
import { type ClockView, deriveClockView } from '@/lib/clock/clock-view';
import { MINUTE_MS } from '@/lib/durations';
import { TimeZoneContext } from '@/providers/time-zone-context';

export function useClockQuery(): UseQueryResult<ClockRead> {
  return useQuery({ ...getClockOptions(), refetchOnWindowFocus: 'always' });
}

/** Returns the server's clock state with the queued punches applied, or undefined before the first load. */
export function useClockView(): ClockView | undefined {
  const { data: clock } = useClockQuery();
  const unsentPunches = useUnsentPunches();
  const timeZone = use(TimeZoneContext);
  const nowMs = useNow(MINUTE_MS);
  return clock && deriveClockView(clock, unsentPunches, timeZone, nowMs);
}
