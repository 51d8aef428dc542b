import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';

export function MyDataRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconTile icon="download" tone="leave" />}
      title={t('profile.myData.title')}
      onPress={() => navigation.navigate('MyData')}
    />
  );
}

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconTile icon="delete" tone="danger" />}
      title={t('profile.deletion.title')}
      isDestructive
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
