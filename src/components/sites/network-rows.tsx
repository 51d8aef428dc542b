import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import type { IconName } from '@/constants/icons';
import type { NetworkList } from '@/hooks/sites/use-network-list';
import { useAdapters } from '@/hooks/use-adapters';

/** Shows the values of `list`, and why the last addition failed. */
export function NetworkRows({ list, icon }: { list: NetworkList; icon: IconName }): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const settingsAction = {
    label: t('sites.wifi.openSettings'),
    onPress: () => void system.openSettings(),
  };
  return (
    <>
      {list.values.length > 0 && (
        <View className="-my-2">
          {list.values.map((value) => (
            <ListRow
              key={value}
              title={value}
              leading={<IconTile icon={icon} tone="info" />}
              trailing={
                <IconButton
                  icon="delete"
                  variant="plain"
                  label={t('sites.wifi.remove', { name: value })}
                  onPress={() => {
                    list.removeValue(value);
                  }}
                />
              }
            />
          ))}
        </View>
      )}
      {list.problem && (
        <Notice
          tone="warning"
          icon="warning"
          title={t(`sites.wifi.problems.${list.problem}`)}
          actions={list.problem === 'nameHidden' ? [settingsAction] : []}
          isAnnounced
        />
      )}
    </>
  );
}
