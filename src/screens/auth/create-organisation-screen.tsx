import { zodResolver } from '@hookform/resolvers/zod';
import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showFieldErrors } from '@/api/field-errors';
import { OWN_NAME_FIELD_PROPS } from '@/components/auth/own-name-field-props';
import { TimeZoneField } from '@/components/auth/time-zone-field';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { SelectField } from '@/components/ui/select-field';
import { MAX_SHORT_TEXT_LENGTH } from '@/constants/text-limits';
import { useCreateOrganisation } from '@/hooks/auth/use-create-organisation';
import { useFormat } from '@/hooks/use-format';
import { createOrganisationNameSchema, createOwnNameSchema } from '@/lib/auth/name-schemas';
import { getRegionalDefaults } from '@/lib/auth/regional-defaults';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function CreateOrganisationScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const creation = useCreateOrganisation();
  const [calendar] = useCalendars();
  const schema = z.object({
    name: createOrganisationNameSchema(t),
    memberName: createOwnNameSchema(t),
    timeZone: z.string(),
    weekStart: z.number(),
  });
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', memberName: '', ...getRegionalDefaults(calendar) },
  });
  const { isDirty } = useFormState({ control });
  const submitForm = handleSubmit((values) =>
    creation.mutate(values, { onError: (error) => showFieldErrors(error, setError) }),
  );

  return (
    <FormScreen
      title={t('auth.organisation.title')}
      error={creation.error}
      submit={{
        label: t('auth.organisation.submit'),
        isBusy: creation.isPending,
        onPress: () => void submitForm(),
      }}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('auth.organisation.name')}
        icon="organisation"
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        maxLength={MAX_SHORT_TEXT_LENGTH}
        onSubmitEditing={() => setFocus('memberName')}
      />
      <FormTextField
        {...OWN_NAME_FIELD_PROPS}
        control={control}
        name="memberName"
        label={t('auth.yourName')}
        hint={t('auth.organisation.adminHint')}
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <TimeZoneField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="weekStart"
        render={({ field }) => (
          <SelectField
            label={t('auth.organisation.weekStart')}
            icon="calendar"
            choices={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Notice
        tone="info"
        icon="info"
        title={t('auth.organisation.permanentTitle')}
        message={t('auth.organisation.permanentMessage')}
      />
      <DiscardGuard hasUnsavedChanges={isDirty} />
    </FormScreen>
  );
}
