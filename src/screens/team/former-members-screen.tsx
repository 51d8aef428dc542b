import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '@/api/paging';
import { EmptyState } from '@/components/ui/empty-state';
import { Initials } from '@/components/ui/initials';
import { ListRow } from '@/components/ui/list-row';
import { QueryList } from '@/components/ui/query-list';
import { SearchField } from '@/components/ui/search-field';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';
import { StackScreen } from '@/components/ui/stack-screen';
import { useMemberSearch } from '@/hooks/team/use-member-search';

export function FormerMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const query = useMemberSearch({ searchText, status: 'removed' });
  const unfilteredQuery = useMemberSearch({ searchText: '', status: 'removed' });
  const isSearchable = getPagedItems(unfilteredQuery.data).length > 0;

  return (
    <StackScreen title={t('team.menu.formerMembers')}>
      <QueryList
        query={query}
        items={getPagedItems(query.data)}
        isGrouped
        getKey={(member) => member.id}
        renderItem={(member) => (
          <ListRow
            title={member.name}
            subtitle={member.email === member.name ? null : member.email}
            leading={<Initials name={member.name} />}
            onPress={() => {
              navigation.navigate('MemberDetail', { memberId: member.id });
            }}
          />
        )}
        header={
          isSearchable && (
            <SearchField
              label={t('team.board.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )
        }
        skeleton={
          <>
            {!isSearchable && <SkeletonBlock className="h-14 rounded-field" />}
            <SkeletonRows isGrouped />
          </>
        }
        empty={
          <EmptyState
            icon={isSearchable ? 'search' : 'people'}
            title={t(isSearchable ? 'team.board.noMatch.title' : 'team.former.emptyTitle')}
            message={t(isSearchable ? 'team.former.noMatchMessage' : 'team.former.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
