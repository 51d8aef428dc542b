import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getNetworkIp } from '@/api/generated';
import type { NetworkReading } from '@/hooks/sites/use-network-list';
import { useAdapters } from '@/hooks/use-adapters';

export function useReadNetworkIp(
  onRead: (reading: NetworkReading) => void,
): UseMutationResult<NetworkReading, Error, void> {
  const { network } = useAdapters();
  return useMutation({
    mutationFn: async (): Promise<NetworkReading> => {
      // A mobile carrier's address is shared by thousands of phones, so it must not be listed.
      if (!(await network.getWifiConnection()).onWifi) {
        return { problem: 'notOnWifi' };
      }
      const { networkIp } = (await getNetworkIp()).data;
      return networkIp ? { value: networkIp } : { problem: 'noPublicIp' };
    },
    onSuccess: onRead,
  });
}
