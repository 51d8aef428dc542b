import type { ReactElement } from 'react';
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
import { MAX_SHORT_TEXT_LENGTH } from '@/constants/text-limits';
import { useSaveSite } from '@/hooks/sites/use-save-site';
import { useSiteForm } from '@/hooks/sites/use-site-form';

interface SiteFormProps {
  /** The site to edit. Without one, the form creates a site. */
  site?: SiteRead;
  /** The members that a new site starts with. */
  defaultMemberIds?: string[];
}

export function SiteForm({ site, defaultMemberIds }: SiteFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, isDirty, baseSite } = useSiteForm(site, defaultMemberIds);
  const saving = useSaveSite(baseSite);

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
        maxLength={MAX_SHORT_TEXT_LENGTH}
        isWrapping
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
      <DiscardGuard hasUnsavedChanges={isDirty} isSaved={saving.isSuccess} />
    </FormScreen>
  );
}
