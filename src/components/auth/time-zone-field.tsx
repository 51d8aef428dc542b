import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/errors';
import type { Choice } from '@/components/ui/choice-row';
import { Notice } from '@/components/ui/notice';
import { SelectField } from '@/components/ui/select-field';
import { useTimeZoneName, useTimeZones } from '@/hooks/reference/use-time-zones';
import { formatUtcOffset } from '@/lib/auth/time-text';

interface TimeZoneFieldProps {
  value: string;
  error?: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, error, onChange }: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const query = useTimeZones();
  const timeZoneName = useTimeZoneName(value);
  const choices: Choice<string>[] = (query.data?.items ?? []).map((timeZone) => ({
    value: timeZone.code,
    label: timeZone.name,
    subtitle: formatUtcOffset(timeZone.utcOffsetMin),
  }));
  // The list omits aliases that a phone can report and the API accepts, such as Asia/Calcutta.
  const isListed = choices.some((choice) => choice.value === value);
  const unlistedChoice = { value, label: timeZoneName };

  return (
    <>
      <SelectField
        label={t('auth.organisation.timeZone')}
        icon="globe"
        choices={isListed ? choices : [unlistedChoice, ...choices]}
        value={value}
        error={error}
        onChange={onChange}
      />
      {query.isLoadingError && (
        <Notice
          tone="danger"
          icon="error"
          title={t('auth.organisation.timeZonesUnavailable')}
          message={describeError(query.error)}
          actions={[{ label: t('common.retry'), onPress: () => void query.refetch() }]}
        />
      )}
    </>
  );
}
