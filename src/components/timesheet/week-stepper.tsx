import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import type { Week } from '@/hooks/timesheet/use-week';

export function WeekStepper({ week }: { week: Week }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      <IconButton
        icon="chevronStart"
        label={t('timesheet.week.previous')}
        onPress={() => {
          week.setOffset(week.offset - 1);
        }}
      />
      <IconButton
        icon="chevronEnd"
        label={t('timesheet.week.next')}
        isDisabled={week.offset === 0}
        onPress={() => {
          week.setOffset(week.offset + 1);
        }}
      />
    </View>
  );
}
