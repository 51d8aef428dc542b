import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '@/api/paging';
import { WeekList } from '@/components/timesheet/week-list';
import { WeekStepper } from '@/components/timesheet/week-stepper';
import { TabScreen } from '@/components/ui/tab-screen';
import { useMembership } from '@/hooks/account/use-membership';
import { useOwnShifts } from '@/hooks/timesheet/use-own-shifts';
import { useTimesheet } from '@/hooks/timesheet/use-timesheet';
import { useWeek } from '@/hooks/timesheet/use-week';

export function TimesheetScreen(): ReactElement {
  const { t } = useTranslation();
  const { member } = useMembership();
  const week = useWeek();
  const query = useTimesheet(week.startDate);
  const shifts = useOwnShifts(getPagedItems(query.data), week);
  const owner = { memberId: member.id, memberName: member.name };
  return (
    <TabScreen title={t('common.tabs.timesheet')} actions={<WeekStepper week={week} />}>
      <WeekList owner={owner} week={week} query={query} shifts={shifts} />
    </TabScreen>
  );
}
