import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '@/api/paging';
import { WeekList } from '@/components/timesheet/week-list';
import { WeekStepper } from '@/components/timesheet/week-stepper';
import { StackScreen } from '@/components/ui/stack-screen';
import { useTimesheet } from '@/hooks/timesheet/use-timesheet';
import { useWeek } from '@/hooks/timesheet/use-week';
import { toLocalShift } from '@/lib/clock/local-shifts';
import type { ShiftOwner } from '@/lib/timesheet/shift-owner';

export function MemberTimesheetScreen({ route }: StaticScreenProps<ShiftOwner>): ReactElement {
  const { t } = useTranslation();
  const owner = route.params;
  const week = useWeek();
  const query = useTimesheet(week.startDate, owner.memberId);
  const shifts = getPagedItems(query.data).map(toLocalShift);
  return (
    <StackScreen title={t('common.tabs.timesheet')} action={<WeekStepper week={week} />}>
      <WeekList owner={owner} week={week} query={query} shifts={shifts} />
    </StackScreen>
  );
}
