import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowError } from '@/components/sites/row-error';
import { WifiSheet } from '@/components/sites/wifi-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useNetworkList } from '@/hooks/sites/use-network-list';
import type { SiteFormApi } from '@/hooks/sites/use-site-form';

export function WifiRow({ form }: { form: SiteFormApi }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const wifiNames = useNetworkList(form, 'wifiNames');
  const networkIps = useNetworkList(form, 'networkIps');
  return (
    <>
      <ListRow
        title={t('sites.wifi.title')}
        subtitle={[...wifiNames.values, ...networkIps.values].join(', ') || t('sites.wifi.none')}
        leading={<IconTile icon="wifi" tone="info" />}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <RowError form={form} name="wifiNames" />
      <RowError form={form} name="networkIps" />
      <WifiSheet
        isOpen={isOpen}
        onClose={() => {
          setIsOpen(false);
        }}
        wifiNames={wifiNames}
        networkIps={networkIps}
      />
    </>
  );
}
