import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showFieldErrors } from '@/api/field-errors';
import type { SiteCreate, SiteRead } from '@/api/generated';
import { AddressField } from '@/components/sites/address-field';
import { ArchiveButton } from '@/components/sites/archive-button';
import { ArchivedNotice } from '@/components/sites/archived-notice';
import { MembersRow } from '@/components/sites/members-row';
import { WifiRow } from '@/components/sites/wifi-row';
import { ZoneEditor } from '@/components/sites/zone-editor';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { RowGroup } from '@/components/ui/row-group';
import { showToast } from '@/components/ui/toast';
import { useSaveSite } from '@/hooks/sites/use-save-site';
import { useSiteForm } from '@/hooks/sites/use-site-form';
import { MAX_NAME_LENGTH } from '@/lib/sites/site-form';

/** Edits `site`, or creates a site when there is none. */
export function SiteForm({ site }: { site?: SiteRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, isDirty, baseSite } = useSiteForm(site);
  const saving = useSaveSite(baseSite);

  // An effect, because `DiscardGuard` must have seen the success before the screen closes.
  useEffect(() => {
    if (saving.isSuccess) {
      navigation.goBack();
    }
  }, [saving.isSuccess, navigation]);

  function saveSite(fields: SiteCreate): void {
    saving.mutate(fields, {
      onSuccess: () => {
        showToast(t('sites.form.saved'));
      },
      onError: (error) => {
        showFieldErrors(error, form.setError);
      },
    });
  }

  return (
    <FormScreen
      title={t(site ? 'sites.form.editTitle' : 'sites.form.newTitle')}
      action={site && <ArchiveButton site={site} />}
      error={saving.error}
      submit={{
        label: t('sites.form.save'),
        isBusy: saving.isPending,
        onPress: () => void form.handleSubmit(saveSite)(),
      }}
    >
      {site?.archived && <ArchivedNotice siteId={site.id} />}
      <FormTextField
        control={form.control}
        name="name"
        label={t('sites.form.name')}
        placeholder={t('sites.form.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => {
          form.setFocus('address');
        }}
      />
      <AddressField form={form} />
      <ZoneEditor form={form} />
      <RowGroup>
        <WifiRow form={form} />
        <MembersRow form={form} />
      </RowGroup>
      <DiscardGuard hasUnsavedChanges={isDirty && (saving.isIdle || saving.isError)} />
    </FormScreen>
  );
}
