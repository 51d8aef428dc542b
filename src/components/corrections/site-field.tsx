import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CorrectionControl } from '@/components/corrections/time-fields';
import { SitePickerSheet } from '@/components/sites/site-picker-sheet';
import { PickerField } from '@/components/ui/picker-field';
import { SelectSheet } from '@/components/ui/select-sheet';
import { useIsManager } from '@/hooks/account/use-membership';
import { useClockQuery } from '@/hooks/clock/use-clock';

/** A manager chooses from all of the organisation's sites, and a worker from their own. */
export function SiteField({ control }: { control: CorrectionControl }): ReactElement {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const ownSites = useClockQuery().data?.sites ?? [];
  const { field, fieldState } = useController({ control, name: 'site' });
  const [isOpen, setIsOpen] = useState(false);
  const selectedIds = field.value ? [field.value.id] : [];
  const hasNoChoice = !isManager && !field.value && ownSites.length === 0;
  const sheetProps = {
    isOpen,
    title: t('corrections.form.site'),
    onClose: () => {
      setIsOpen(false);
    },
  };

  function selectSite(site: { id: string; name: string } | undefined): void {
    field.onChange(site ? { id: site.id, name: site.name } : null);
  }

  return (
    <>
      <PickerField
        label={t('corrections.form.site')}
        icon="site"
        text={field.value?.name}
        placeholder={t('common.choose')}
        hint={hasNoChoice ? t('clock.noSite.title') : undefined}
        error={fieldState.error?.message}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      {isManager ? (
        <SitePickerSheet {...sheetProps} selectedIds={selectedIds} onSelect={selectSite} />
      ) : (
        <SelectSheet
          {...sheetProps}
          choices={ownSites.map((site) => ({ value: site.id, label: site.name }))}
          selectedValues={selectedIds}
          onSelect={(siteId) => {
            selectSite(ownSites.find((site) => site.id === siteId));
          }}
        />
      )}
    </>
  );
}
