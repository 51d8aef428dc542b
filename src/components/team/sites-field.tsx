import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberSiteRead } from '@/api/generated';
import { SitePickerSheet } from '@/components/sites/site-picker-sheet';
import { PickerField } from '@/components/ui/picker-field';
import { toggleSite } from '@/lib/team/member-form';
import { summariseSites } from '@/lib/team/site-summary';

interface SitesFieldProps {
  sites: MemberSiteRead[];
  onChange: (sites: MemberSiteRead[]) => void;
}

export function SitesField({ sites, onChange }: SitesFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={t('team.fields.sites')}
        hint={t('team.fields.sitesHint')}
        icon="site"
        text={summariseSites(t, sites)}
        placeholder={t('common.choose')}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <SitePickerSheet
        isOpen={isOpen}
        onClose={() => {
          setIsOpen(false);
        }}
        title={t('team.fields.sites')}
        isMultiple
        selectedIds={sites.map((site) => site.id)}
        onSelect={(site) => {
          onChange(toggleSite(sites, site));
        }}
      />
    </>
  );
}
