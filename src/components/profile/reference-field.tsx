import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ReferenceItemRead } from '@/api/generated';
import type { QueryState } from '@/api/paging';
import { PickerField, type PickerFieldProps } from '@/components/ui/picker-field';
import { SelectField } from '@/components/ui/select-field';
import type { OrganisationFormControl } from '@/lib/profile/organisation-form';

interface ReferenceFieldProps extends Pick<PickerFieldProps, 'label' | 'hint' | 'icon'> {
  control: OrganisationFormControl;
  name: 'country' | 'currency';
  query: QueryState<{ items: ReferenceItemRead[] }>;
}

/** Chooses from one of the server's reference lists. Until that has loaded, a press retries. */
export function ReferenceField({
  control,
  name,
  query,
  ...fieldProps
}: ReferenceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });

  if (!query.data) {
    return (
      <PickerField
        {...fieldProps}
        placeholder={t(query.error ? 'common.retry' : 'common.loading')}
        error={query.error ? t('profile.organisation.listFailed') : undefined}
        onPress={query.refetch}
      />
    );
  }
  return (
    <SelectField
      {...fieldProps}
      choices={query.data.items.map((item) => ({
        value: item.code,
        label: item.name,
        subtitle: name === 'currency' ? item.code : null,
      }))}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
