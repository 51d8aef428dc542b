import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '@/adapters/date-time-picker';
import { PickerField, type PickerFieldProps } from '@/components/ui/picker-field';
import { useAdapters } from '@/hooks/use-adapters';
import { useFormat } from '@/hooks/use-format';
import type { DateStyle } from '@/lib/date-format';

const DEFAULT_TIME = '09:00';

export interface DateTimeFieldProps
  extends
    Omit<PickerFieldProps, 'text' | 'onPress'>,
    Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  /** `YYYY-MM-DD`, `HH:MM`, or an empty string while nothing is chosen. */
  value: string;
  dateStyle?: DateStyle;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  value,
  minimumDate,
  maximumDate,
  dateStyle = 'long',
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const { formatDate, getToday } = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const isDate = mode === 'date';
  const text = isDate && value ? formatDate(value, dateStyle) : value;

  return (
    <>
      <PickerField
        text={text || undefined}
        placeholder={t('common.choose')}
        icon={isDate ? 'calendar' : 'clock'}
        onPress={() => {
          setIsPicking(true);
        }}
        {...fieldProps}
        trailing={fieldProps.trailing ?? null}
      />
      {isPicking && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={value || (isDate ? getToday() : DEFAULT_TIME)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => {
            setIsPicking(false);
          }}
          onConfirm={(pickedValue) => {
            setIsPicking(false);
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}
