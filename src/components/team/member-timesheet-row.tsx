import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberDetailRead } from '@/api/generated';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useTimesheet } from '@/hooks/timesheet/use-timesheet';
import { useWeek } from '@/hooks/timesheet/use-week';
import { useFormat } from '@/hooks/use-format';

export function MemberTimesheetRow({ member }: { member: MemberDetailRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormat();
  const week = useWeek();
  const netMin = useTimesheet(week.startDate, member.id).data?.pages[0]?.netMin;

  return (
    <ListRow
      title={t('team.member.timesheet')}
      subtitle={
        netMin
          ? t('clock.weekTotal', { duration: formatDuration(netMin) })
          : t('team.member.timesheetHint')
      }
      leading={<IconTile icon="calendar" />}
      onPress={() => {
        navigation.navigate('MemberTimesheet', { memberId: member.id, memberName: member.name });
      }}
    />
  );
}
