import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShiftHistory } from '@/components/timesheet/shift-history';
import { ShiftSkeleton } from '@/components/timesheet/shift-skeleton';
import { Button } from '@/components/ui/button';
import { QueryBody } from '@/components/ui/query-body';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { StackScreen } from '@/components/ui/stack-screen';
import { useMembership } from '@/hooks/account/use-membership';
import { useShift } from '@/hooks/timesheet/use-shift';
import { useFormat } from '@/hooks/use-format';

export function StoredShiftDetail({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useMembership();
  const { formatDate } = useFormat();
  const query = useShift(shiftId);
  const shift = query.data;
  return (
    <StackScreen
      title={shift ? formatDate(shift.date, 'weekdayLong') : t('timesheet.detail.title')}
    >
      <QueryBody query={query} skeleton={<ShiftSkeleton />}>
        {(loadedShift) => <ShiftHistory shift={loadedShift} />}
      </QueryBody>
      {shift && !shift.voided && (
        <ScreenFooter>
          <Button
            label={t(shift.memberId === member.id ? 'corrections.request' : 'corrections.correct')}
            icon="correction"
            variant="secondary"
            onPress={() => {
              navigation.navigate('CorrectionForm', { shiftId });
            }}
          />
        </ScreenFooter>
      )}
    </StackScreen>
  );
}
