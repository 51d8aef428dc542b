import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { Week } from '@/hooks/timesheet/use-week';
import type { ShiftOwner } from '@/lib/timesheet/shift-owner';

interface CorrectionLinksProps {
  owner: ShiftOwner;
  week: Week;
  pendingCount: number;
}

export function CorrectionLinks({ owner, week, pendingCount }: CorrectionLinksProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title={t('corrections.add')}
        leading={<IconTile icon="add" />}
        onPress={() => {
          const prefill = week.offset === 0 ? undefined : { date: week.startDate };
          navigation.navigate('CorrectionForm', { owner, prefill });
        }}
      />
      <ListRow
        title={t('corrections.title')}
        subtitle={pendingCount > 0 ? t('corrections.pendingCount', { count: pendingCount }) : null}
        leading={<IconTile icon="correction" tone={pendingCount > 0 ? 'warning' : 'neutral'} />}
        onPress={() => {
          navigation.navigate('Corrections', { memberId: owner.memberId });
        }}
      />
    </RowGroup>
  );
}
