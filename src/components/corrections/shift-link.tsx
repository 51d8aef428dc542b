import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';

export function ShiftLink({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title={t('corrections.openShift')}
        leading={<IconTile icon="calendar" />}
        onPress={() => {
          navigation.navigate('ShiftDetail', { shiftId }, { pop: true });
        }}
      />
    </RowGroup>
  );
}
