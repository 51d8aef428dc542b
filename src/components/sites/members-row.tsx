import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '@/api/paging';
import { RowError } from '@/components/sites/row-error';
import { IconTile } from '@/components/ui/icon-tile';
import { Initials } from '@/components/ui/initials';
import { ListRow } from '@/components/ui/list-row';
import { SearchSheet } from '@/components/ui/search-sheet';
import type { SiteFormApi } from '@/hooks/sites/use-site-form';
import { useMemberSearch } from '@/hooks/team/use-member-search';

export function MembersRow({ form }: { form: SiteFormApi }): ReactElement {
  const { t } = useTranslation();
  const { value: memberIds, onChange } = useController({
    control: form.control,
    name: 'memberIds',
  }).field;
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = useMemberSearch({ searchText, isEnabled: isOpen });
  const count = memberIds.length;

  return (
    <>
      <ListRow
        title={t('sites.members.title')}
        subtitle={count > 0 ? t('sites.members.assigned', { count }) : t('sites.members.none')}
        leading={<IconTile icon="people" tone="leave" />}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <RowError form={form} name="memberIds" />
      <SearchSheet
        isOpen={isOpen}
        onClose={() => {
          setIsOpen(false);
          setSearchText('');
        }}
        title={count > 0 ? t('sites.members.titleWithCount', { count }) : t('sites.members.title')}
        query={query}
        search={{
          label: t('team.board.search'),
          value: searchText,
          onChangeText: setSearchText,
        }}
        choices={getPagedItems(query.data).map((member) => ({
          value: member.id,
          label: member.name,
          subtitle: member.status === 'invited' ? t('team.presence.invited') : member.email,
          leading: <Initials name={member.name} />,
        }))}
        selectedValues={memberIds}
        isMultiple
        onSelect={(memberId) => {
          onChange(
            memberIds.includes(memberId)
              ? memberIds.filter((id) => id !== memberId)
              : [...memberIds, memberId],
          );
        }}
      />
    </>
  );
}
