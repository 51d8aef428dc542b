import type { ReactElement } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CorrectionCreate } from '@/api/generated';
import { NetTimePreview } from '@/components/corrections/net-time-preview';
import { LockedDayNotice } from '@/components/timesheet/locked-day-notice';
import { FieldRow } from '@/components/ui/field-row';
import { FormDateTimeField } from '@/components/ui/form-date-time-field';
import { FormTextField } from '@/components/ui/form-text-field';
import { Text } from '@/components/ui/text';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useMembership } from '@/hooks/account/use-membership';
import { useTimeZoneName } from '@/hooks/reference/use-time-zones';
import { useFormat } from '@/hooks/use-format';
import {
  type CorrectionFormValues,
  createLocalSpan,
  mustEndNextDay,
  parseMinutes,
} from '@/lib/corrections/correction-form';
import { isDateLocked } from '@/lib/period-lock';
import { DEVICE_TIME_ZONE } from '@/providers/time-zone-context';

export type CorrectionControl = Control<CorrectionFormValues, unknown, CorrectionCreate>;

interface TimeFieldsProps {
  control: CorrectionControl;
  shiftId: string | undefined;
  submitError: unknown;
}

/** The day, start, end and breaks of a correction, with the net time that they give. */
export function TimeFields({ control, shiftId, submitError }: TimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone, lockedThrough } = useMembership().organisation;
  const timeZoneName = useTimeZoneName(timeZone);
  const { getToday } = useFormat();
  const [date, startTime, endTime, endsNextDay, unpaidBreakText, paidBreakText] = useWatch({
    control,
    name: ['date', 'startTime', 'endTime', 'endsNextDay', 'unpaidBreakMin', 'paidBreakMin'],
  });

  const isNextDayImplied = mustEndNextDay({ startTime, endTime });

  return (
    <>
      <FormDateTimeField
        control={control}
        name="date"
        label={t('corrections.form.date')}
        mode="date"
        dateStyle="weekdayLong"
        maximumDate={getToday()}
      />
      {isDateLocked(date, lockedThrough) && <LockedDayNotice />}
      <FieldRow>
        <FormDateTimeField
          control={control}
          name="startTime"
          label={t('corrections.form.startTime')}
          mode="time"
          className="flex-1"
        />
        <FormDateTimeField
          control={control}
          name="endTime"
          label={t('corrections.form.endTime')}
          mode="time"
          className="flex-1"
        />
      </FieldRow>
      {timeZone !== DEVICE_TIME_ZONE && (
        <Text variant="caption" color="secondary">
          {t('corrections.form.zoneHint', { zone: timeZoneName })}
        </Text>
      )}
      <View className="-my-2">
        <Controller
          control={control}
          name="endsNextDay"
          render={({ field }) => (
            <ToggleRow
              title={t('corrections.form.endsNextDay')}
              isOn={field.value || isNextDayImplied}
              isDisabled={isNextDayImplied}
              onChange={field.onChange}
            />
          )}
        />
      </View>
      <FieldRow>
        {(['unpaidBreakMin', 'paidBreakMin'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`corrections.form.${name}`)}
            placeholder="0"
            inputMode="numeric"
            returnKeyType="done"
            maxLength={4}
            selectTextOnFocus
            className="flex-1"
          />
        ))}
      </FieldRow>
      {startTime !== '' && endTime !== '' && (
        <NetTimePreview
          submitError={submitError}
          span={{ shiftId, ...createLocalSpan({ date, startTime, endTime, endsNextDay }) }}
          unpaidBreakMin={parseMinutes(unpaidBreakText) ?? 0}
          paidBreakMin={parseMinutes(paidBreakText) ?? 0}
        />
      )}
    </>
  );
}
