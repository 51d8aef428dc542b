import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import type { QueryState } from '@/api/paging';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { SavedDataNotice } from '@/components/ui/saved-data-notice';
import { useContentPadding } from '@/hooks/use-content-padding';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

interface QueryBodyProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The scrolling body for one query, with its skeleton, error, offline notice and pull to refresh. */
export function QueryBody<Data>({ query, skeleton, children }: QueryBodyProps<Data>): ReactElement {
  const padding = useContentPadding();
  const refreshProps = usePullToRefresh(query);
  return (
    <ScrollView
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <SavedDataNotice query={query} />
      <View className="gap-3">
        {query.data === undefined ? (
          <QueryPlaceholder query={query} skeleton={skeleton} />
        ) : (
          children(query.data)
        )}
      </View>
    </ScrollView>
  );
}
