import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberDetailRead } from '@/api/generated';
import { SitePickerSheet } from '@/components/sites/site-picker-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useToggleAssignment } from '@/hooks/team/use-toggle-assignment';
import { summariseSites } from '@/lib/team/site-summary';

export function MemberSitesRow({ member }: { member: MemberDetailRead }): ReactElement {
  const { t } = useTranslation();
  const toggleAssignment = useToggleAssignment(member);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={t('team.fields.sites')}
        subtitle={summariseSites(t, member.sites) ?? t('team.member.noSites')}
        leading={<IconTile icon="site" tone={member.sites.length > 0 ? 'success' : 'warning'} />}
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
        selectedIds={member.sites.map((site) => site.id)}
        onSelect={toggleAssignment}
      />
    </>
  );
}
