import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LeaveRequestCreate } from '@/api/generated';
import { DateTimeField } from '@/components/ui/date-time-field';
import { FieldRow } from '@/components/ui/field-row';
import { Notice } from '@/components/ui/notice';
import { useMembership } from '@/hooks/account/use-membership';
import type { LeaveFormValues } from '@/lib/requests/leave-form';
import { countWorkingDays } from '@/lib/working-days';

interface LeaveDateFieldsProps {
  control: Control<LeaveFormValues, unknown, LeaveRequestCreate>;
}

/** The first and last day, and the working days between them. */
export function LeaveDateFields({ control }: LeaveDateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const start = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const end = useController({ control, name: 'endDate' });
  const startDate = start.field.value;
  const endDate = end.field.value;
  const dayCount = startDate && endDate ? countWorkingDays(startDate, endDate, organisation) : null;

  function changeStartDate(date: string): void {
    if (endDate < date) {
      end.field.onChange(date);
    }
    start.field.onChange(date);
  }

  return (
    <>
      <FieldRow>
        <DateTimeField
          label={t('requests.leave.startDate')}
          mode="date"
          dateStyle="weekdayShort"
          // A chosen Arabic date needs the icon's room.
          icon={startDate ? undefined : 'calendar'}
          value={startDate}
          error={start.fieldState.error?.message}
          onChange={changeStartDate}
          className="grow basis-[152px]"
        />
        <DateTimeField
          label={t('requests.leave.endDate')}
          mode="date"
          dateStyle="weekdayShort"
          icon={endDate ? undefined : 'calendar'}
          value={endDate}
          minimumDate={startDate || undefined}
          error={end.fieldState.error?.message}
          onChange={end.field.onChange}
          className="grow basis-[152px]"
        />
      </FieldRow>
      {dayCount !== null && (
        <Notice
          tone={dayCount === 0 ? 'warning' : 'leave'}
          icon="calendar"
          title={t('requests.leave.workingDays', { count: dayCount })}
          message={t('requests.leave.workingDaysHint')}
          isAnnounced
        />
      )}
    </>
  );
}
