import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FieldFrame } from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { OrganisationFormControl } from '@/lib/profile/organisation-form';

interface WorkingDaysFieldProps {
  control: OrganisationFormControl;
  weekStart: number;
}

export function WorkingDaysField({ control, weekStart }: WorkingDaysFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const { field, fieldState } = useController({ control, name: 'workingDays' });
  const weekdays = Array.from({ length: 7 }, (_, index) => ((weekStart - 1 + index) % 7) + 1);

  return (
    <FieldFrame
      label={t('profile.organisation.workingDays')}
      hint={t('profile.organisation.workingDaysHint')}
      error={fieldState.error?.message}
    >
      <View className="flex-row flex-wrap gap-1.5">
        {weekdays.map((weekday) => {
          const isSelected = field.value.includes(weekday);
          const otherDays = field.value.filter((day) => day !== weekday);
          return (
            <Pressable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatWeekday(weekday)}
              onPress={() =>
                field.onChange(isSelected ? otherDays : [...otherDays, weekday].sort())
              }
              className={clsx(
                'min-h-11 min-w-[23%] items-center justify-center rounded-tile border px-1.5 active:opacity-70',
                isSelected ? 'border-foreground bg-foreground' : 'border-border bg-card',
              )}
            >
              <Text variant="control" color={isSelected ? 'card' : 'secondary'}>
                {formatWeekday(weekday, 'weekday')}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
