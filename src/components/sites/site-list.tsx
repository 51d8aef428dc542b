import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SitePage } from '@/api/generated';
import { getPagedItems } from '@/api/paging';
import { SiteCard } from '@/components/sites/site-card';
import { SiteListSkeleton } from '@/components/sites/site-list-skeleton';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { SearchField } from '@/components/ui/search-field';
import { useSites } from '@/hooks/sites/use-sites';

type SiteCounts = Pick<SitePage, 'activeCount' | 'archivedCount'>;

const NO_SITES: SiteCounts = { activeCount: 0, archivedCount: 0 };

interface SiteListProps {
  isArchived?: boolean;
  /** Rendered between the search field and the sites. */
  renderSummary?: (counts: SiteCounts) => ReactNode;
  /** Replaces the list when it has no site, whatever the search. */
  renderEmpty: (counts: SiteCounts) => ReactElement;
  footer?: ReactNode;
}

export function SiteList({
  isArchived,
  renderSummary,
  renderEmpty,
  footer,
}: SiteListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useSites({ searchText, isArchived });
  const counts = query.data?.pages[0] ?? NO_SITES;
  const isSearchable =
    searchText !== '' || (isArchived ? counts.archivedCount : counts.activeCount) > 0;
  return (
    <QueryList
      query={query}
      items={getPagedItems(query.data)}
      getKey={(site) => site.id}
      renderItem={(site) => <SiteCard site={site} />}
      header={
        isSearchable && (
          <>
            <SearchField
              label={t('sites.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            {searchText === '' && renderSummary?.(counts)}
          </>
        )
      }
      footer={searchText === '' && footer}
      skeleton={<SiteListSkeleton />}
      empty={
        isSearchable ? (
          <EmptyState
            icon="search"
            title={t('sites.noMatch.title')}
            message={t('sites.noMatch.message')}
          />
        ) : (
          renderEmpty(counts)
        )
      }
    />
  );
}
