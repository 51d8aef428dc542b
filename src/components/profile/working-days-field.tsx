import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { FieldFrame } from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useHasShortLines } from '@/hooks/use-has-short-lines';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { OrganisationFormControl } from '@/lib/profile/organisation-form';

// Seven targets of 44 pt, with their gaps and the gutters.
const MIN_SINGLE_ROW_WIDTH = 372;
// Arabic does not abbreviate its weekdays.
const MAX_SINGLE_ROW_LABEL_LENGTH = 4;

interface WorkingDaysFieldProps {
  control: OrganisationFormControl;
  weekStart: number;
}

export function WorkingDaysField({ control, weekStart }: WorkingDaysFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const { field, fieldState } = useController({ control, name: 'workingDays' });
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const hasShortLines = useHasShortLines();
  const weekdays = Array.from({ length: 7 }, (_, index) => ((weekStart - 1 + index) % 7) + 1);
  const hasLongLabels = weekdays.some(
    (weekday) => formatWeekday(weekday, 'weekday').length > MAX_SINGLE_ROW_LABEL_LENGTH,
  );
  const isWrapped = isLargeText || hasLongLabels || width < MIN_SINGLE_ROW_WIDTH;
  const wrappedWidthClass = hasShortLines ? 'w-1/3' : 'w-1/4';

  return (
    <FieldFrame
      label={t('profile.organisation.workingDays')}
      hint={t('profile.organisation.workingDaysHint')}
      error={fieldState.error?.message}
    >
      <View className={clsx('-m-0.5 flex-row', isWrapped && 'flex-wrap')}>
        {weekdays.map((weekday) => {
          const isSelected = field.value.includes(weekday);
          const otherDays = field.value.filter((day) => day !== weekday);
          return (
            <View key={weekday} className={clsx('p-0.5', isWrapped ? wrappedWidthClass : 'flex-1')}>
              <Pressable
                role="checkbox"
                aria-checked={isSelected}
                aria-label={formatWeekday(weekday)}
                onPress={() =>
                  field.onChange(isSelected ? otherDays : [...otherDays, weekday].sort())
                }
                className={clsx(
                  'min-h-11 items-center justify-center rounded-tile border active:opacity-70',
                  isSelected ? 'border-foreground bg-foreground' : 'border-border bg-card',
                )}
              >
                <Text variant="label" color={isSelected ? 'card' : 'secondary'}>
                  {formatWeekday(weekday, 'weekday')}
                </Text>
              </Pressable>
            </View>
          );
        })}
      </View>
    </FieldFrame>
  );
}
