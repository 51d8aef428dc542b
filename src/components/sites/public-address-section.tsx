import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NetworkRows } from '@/components/sites/network-rows';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { GroupLabel } from '@/components/ui/group-label';
import { Text } from '@/components/ui/text';
import type { NetworkList } from '@/hooks/sites/use-network-list';
import { useReadNetworkIp } from '@/hooks/sites/use-read-network-ip';

export function PublicAddressSection({ networkIps }: { networkIps: NetworkList }): ReactElement {
  const { t } = useTranslation();
  const reading = useReadNetworkIp(networkIps.addReading);
  return (
    <>
      <View className="gap-1">
        <GroupLabel>{t('sites.wifi.ipTitle')}</GroupLabel>
        <Text variant="caption" color="secondary">
          {t('sites.wifi.ipMessage')}
        </Text>
      </View>
      <NetworkRows list={networkIps} icon="network" />
      <ErrorNotice error={reading.error} />
      <Button
        label={t('sites.wifi.addIp')}
        icon="network"
        variant="secondary"
        size="small"
        isBusy={reading.isPending}
        onPress={reading.mutate}
      />
    </>
  );
}
