import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showFieldErrors } from '@/api/field-errors';
import { HolidaysField } from '@/components/profile/holidays-field';
import { ReferenceField } from '@/components/profile/reference-field';
import { WorkingDaysField } from '@/components/profile/working-days-field';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { GroupLabel } from '@/components/ui/group-label';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { MAX_SHORT_TEXT_LENGTH } from '@/constants/text-limits';
import { useMembership } from '@/hooks/account/use-membership';
import { useUpdateOrganisation } from '@/hooks/profile/use-update-organisation';
import { useCountries } from '@/hooks/reference/use-countries';
import { useCurrencies } from '@/hooks/reference/use-currencies';
import { useTimeZoneName } from '@/hooks/reference/use-time-zones';
import {
  createOrganisationFormSchema,
  toOrganisationFormValues,
} from '@/lib/profile/organisation-form';

export function OrganisationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const countriesQuery = useCountries();
  const currenciesQuery = useCurrencies();
  const timeZoneName = useTimeZoneName(organisation.timeZone);
  const updateOrganisation = useUpdateOrganisation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: toOrganisationFormValues(organisation),
    resolver: zodResolver(createOrganisationFormSchema(t)),
  });
  const { isDirty } = useFormState({ control });

  const submitForm = handleSubmit((body) =>
    updateOrganisation.mutate(body, {
      onSuccess: () => showToast(t('profile.organisation.saved')),
      onError: (error) => showFieldErrors(error, setError),
    }),
  );

  return (
    <FormScreen
      title={t('profile.organisation.title')}
      submit={{
        label: t('profile.organisation.save'),
        isBusy: updateOrganisation.isPending,
        onPress: () => void submitForm(),
      }}
      error={updateOrganisation.error}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('auth.organisation.name')}
        icon="organisation"
        autoCapitalize="words"
        maxLength={MAX_SHORT_TEXT_LENGTH}
        returnKeyType="done"
      />
      <ReferenceField
        control={control}
        name="country"
        label={t('profile.organisation.country')}
        icon="globe"
        query={countriesQuery}
      />
      <ReferenceField
        control={control}
        name="currency"
        label={t('profile.organisation.currency')}
        hint={t('profile.organisation.currencyHint')}
        icon="currency"
        query={currenciesQuery}
      />

      <GroupLabel>{t('profile.organisation.workingTimeGroup')}</GroupLabel>
      <Text variant="paragraph" color="secondary">
        {t('profile.organisation.timeZoneSummary', { timeZone: timeZoneName })}
      </Text>
      <WorkingDaysField control={control} weekStart={organisation.weekStart} />
      <FormTextField
        control={control}
        name="overtimeHours"
        label={t('profile.organisation.overtime')}
        hint={t('profile.organisation.overtimeHint')}
        placeholder={t('profile.organisation.overtimePlaceholder')}
        icon="timer"
        inputMode="decimal"
        returnKeyType="done"
      />

      <GroupLabel>{t('profile.organisation.holidaysGroup')}</GroupLabel>
      <HolidaysField control={control} />
      <DiscardGuard hasUnsavedChanges={isDirty} isSaved={updateOrganisation.isSuccess} />
    </FormScreen>
  );
}
