import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberSiteRead, Presence } from '@/api/generated';
import { getPagedItems } from '@/api/paging';
import { FirstInvitationCard } from '@/components/team/first-invitation-card';
import { LiveMapLink } from '@/components/team/live-map-link';
import { PresenceSummary } from '@/components/team/presence-summary';
import { TeamActions } from '@/components/team/team-actions';
import { TeamMemberRow } from '@/components/team/team-member-row';
import { TeamSearch } from '@/components/team/team-search';
import { Notice } from '@/components/ui/notice';
import { QueryList } from '@/components/ui/query-list';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { TabScreen, type TabSectionProps } from '@/components/ui/tab-screen';
import { useTeamCounts, useTeamMembers } from '@/hooks/team/use-team-board';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useNow } from '@/hooks/use-now';
import { MINUTE_MS } from '@/lib/durations';
import { countMembers } from '@/lib/team/team-counts';

export function TeamSection(props: TabSectionProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow(MINUTE_MS);
  const [searchText, setSearchText] = useState('');
  const [site, setSite] = useState<MemberSiteRead>();
  const [presence, setPresence] = useState<Presence>();
  const debouncedSearchText = useDebouncedValue(searchText.trim()) || undefined;
  const membersQuery = useTeamMembers({ query: debouncedSearchText, siteId: site?.id, presence });
  const countsQuery = useTeamCounts(site?.id);
  const counts = countsQuery.data;
  const isFiltered = Boolean(debouncedSearchText ?? site ?? presence);

  function clearFilters(): void {
    setSearchText('');
    setSite(undefined);
    setPresence(undefined);
  }

  return (
    <TabScreen {...props} actions={<TeamActions />}>
      <QueryList
        query={{
          ...membersQuery,
          refetch: () => Promise.all([membersQuery.refetch(), countsQuery.refetch()]),
        }}
        items={getPagedItems(membersQuery.data)}
        isGrouped
        getKey={(member) => member.id}
        renderItem={(member) => <TeamMemberRow member={member} nowMs={nowMs} />}
        header={
          <>
            {countsQuery.isPending && (
              <Skeleton>
                <SkeletonBlock className="h-[88px] rounded-hero" />
              </Skeleton>
            )}
            {counts && (
              <PresenceSummary counts={counts} selectedPresence={presence} onSelect={setPresence} />
            )}
            <TeamSearch
              text={searchText}
              site={site}
              onTextChange={setSearchText}
              onSiteChange={setSite}
            />
            {counts &&
              !isFiltered &&
              (countMembers(counts) > 1 ? (
                <LiveMapLink sharingCount={counts.sharing} />
              ) : (
                <FirstInvitationCard />
              ))}
          </>
        }
        empty={
          <Notice
            tone="neutral"
            icon="search"
            title={t('team.board.noMatch.title')}
            message={t('team.board.noMatch.message')}
            actions={[{ label: t('team.board.noMatch.action'), onPress: clearFilters }]}
            isAnnounced
          />
        }
      />
    </TabScreen>
  );
}
