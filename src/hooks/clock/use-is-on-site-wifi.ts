import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/hooks/use-adapters';
import type { ClockSite } from '@/lib/clock/clock-view';

const POLL_INTERVAL_MS = 5000;

/** A network name is location data: mount this only while the position is being read. */
export function useIsOnSiteWifi(site: ClockSite): boolean {
  const { network } = useAdapters();
  const { data: connection } = useQuery({
    queryKey: ['wifiConnection'],
    queryFn: () => network.getWifiConnection(),
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
    meta: { isTransient: true },
  });
  return site.wifiNames.some((wifiName) => wifiName === connection?.wifiName);
}
