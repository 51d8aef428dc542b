import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';

export function LiveMapLink({ sharingCount }: { sharingCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        title={t('team.liveMap.title')}
        subtitle={
          sharingCount > 0
            ? t('team.liveMap.sharingCount', { count: sharingCount })
            : t('team.liveMap.empty.title')
        }
        leading={<IconTile icon="liveLocation" tone="info" />}
        onPress={() => {
          navigation.navigate('LiveMap');
        }}
      />
    </RowGroup>
  );
}
