import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DateTimeField } from '@/components/ui/date-time-field';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useFormat } from '@/hooks/use-format';
import type { OrganisationFormControl } from '@/lib/profile/organisation-form';

export function HolidaysField({ control }: { control: OrganisationFormControl }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, getToday } = useFormat();
  const { field, fieldState } = useController({ control, name: 'holidays' });
  const [isPastShown, setIsPastShown] = useState(false);
  const holidays = field.value;
  const today = getToday();
  const shownHolidays = holidays.filter((date) => isPastShown || date >= today);
  const hiddenCount = holidays.length - shownHolidays.length;

  function addHoliday(date: string): void {
    if (date < today) setIsPastShown(true);
    field.onChange([...new Set([...holidays, date])].sort());
  }

  return (
    <>
      <DateTimeField
        mode="date"
        value=""
        label={t('profile.organisation.addHoliday')}
        hint={t('profile.organisation.holidaysHint')}
        error={fieldState.error?.message}
        onChange={addHoliday}
      />
      <RowGroup>
        {shownHolidays.map((date) => (
          <ListRow
            key={date}
            leading={<IconTile icon="calendar" tone="leave" />}
            title={formatDate(date, 'medium')}
            subtitle={formatDate(date, 'weekdayName')}
            trailing={
              <IconButton
                icon="close"
                variant="control"
                label={t('profile.organisation.removeHoliday', { date: formatDate(date, 'long') })}
                onPress={() => field.onChange(holidays.filter((holiday) => holiday !== date))}
              />
            }
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          size="small"
          icon="history"
          label={t('profile.organisation.showPastHolidays', { count: hiddenCount })}
          onPress={() => setIsPastShown(true)}
        />
      )}
    </>
  );
}
