import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useLocationAccess } from '@/hooks/clock/use-location-access';
import type { NetworkReading } from '@/hooks/sites/use-network-list';
import { useAdapters } from '@/hooks/use-adapters';

export function useReadWifiName(
  onRead: (reading: NetworkReading) => void,
): UseMutationResult<NetworkReading, Error, void> {
  const { network } = useAdapters();
  const { access, requestAccess } = useLocationAccess();
  return useMutation({
    mutationFn: async (): Promise<NetworkReading> => {
      // Both systems hide the name without location permission. No position is read.
      if (access === 'undetermined') {
        await requestAccess();
      }
      const { onWifi, wifiName } = await network.getWifiConnection();
      if (wifiName) {
        return { value: wifiName };
      }
      return { problem: onWifi ? 'nameHidden' : 'notOnWifi' };
    },
    onSuccess: onRead,
  });
}
