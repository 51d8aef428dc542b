import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NetworkRows } from '@/components/sites/network-rows';
import { PublicAddressSection } from '@/components/sites/public-address-section';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import type { NetworkList } from '@/hooks/sites/use-network-list';
import { useReadWifiName } from '@/hooks/sites/use-read-wifi-name';
import { MAX_WIFI_NAME_LENGTH } from '@/lib/sites/site-form';

interface WifiSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  wifiNames: NetworkList;
  networkIps: NetworkList;
}

export function WifiSheet({
  isOpen,
  onClose,
  wifiNames,
  networkIps,
}: WifiSheetProps): ReactElement {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');
  const reading = useReadWifiName(wifiNames.addReading);
  const newName = typedName.trim();

  function addTypedName(): void {
    if (newName !== '' && wifiNames.addReading({ value: newName })) {
      setTypedName('');
    }
  }

  function handleClose(): void {
    addTypedName();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={handleClose}
      title={t('sites.wifi.title')}
      message={t('sites.wifi.message')}
    >
      <NetworkRows list={wifiNames} icon="wifi" />
      <ErrorNotice error={reading.error} />
      <Button
        label={t('sites.wifi.addCurrent')}
        icon="wifi"
        variant="secondary"
        size="small"
        isBusy={reading.isPending}
        onPress={reading.mutate}
      />
      <TextField
        label={t('sites.wifi.name')}
        placeholder={t('sites.wifi.namePlaceholder')}
        value={typedName}
        onChangeText={setTypedName}
        onSubmitEditing={addTypedName}
        maxLength={MAX_WIFI_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        trailing={
          <View className="-me-2.5">
            <IconButton
              icon="add"
              variant="control"
              label={t('sites.wifi.addName')}
              isDisabled={newName === ''}
              onPress={addTypedName}
            />
          </View>
        }
      />
      <PublicAddressSection networkIps={networkIps} />
      <Button label={t('common.done')} className="mt-2" onPress={handleClose} />
    </Sheet>
  );
}
