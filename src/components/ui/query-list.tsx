import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, View } from 'react-native';

import { fetchNextPageIfIdle, type PagedQuery } from '@/api/paging';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { GroupedRow } from '@/components/ui/row-group';
import { SavedDataNotice } from '@/components/ui/saved-data-notice';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useColors } from '@/hooks/use-colors';
import { useContentPadding } from '@/hooks/use-content-padding';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

interface QueryListProps<Item> {
  query: PagedQuery;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list, and stays in every state. */
  header?: ReactNode;
  /** Follows the last page. */
  footer?: ReactNode;
  empty: ReactElement;
  skeleton?: ReactNode;
  /** Draws the items as rows of one card instead of spacing them apart. */
  isGrouped?: boolean;
}

/** A virtualised list with its skeleton, error, empty state, offline notice, refresh and paging. */
export function QueryList<Item>({
  query,
  items,
  getKey,
  renderItem,
  header,
  footer,
  empty,
  skeleton,
  isGrouped = false,
}: QueryListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const padding = useContentPadding();
  const refreshProps = usePullToRefresh(query);
  const isComplete = query.data !== undefined && !query.hasNextPage;
  return (
    <LegendList
      {...refreshProps}
      data={items}
      // Rows are memoised by item, and also depend on `renderItem` and on which row is last.
      extraData={[renderItem, items.length]}
      keyExtractor={getKey}
      recycleItems={false}
      style={{ flex: 1 }}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      // The keyboard of a search covers the last rows and the tab bar.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      onEndReached={() => {
        fetchNextPageIfIdle(query);
      }}
      renderItem={({ item, index }) =>
        isGrouped ? (
          <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item, index)}
          </GroupedRow>
        ) : (
          <View className="gap-3 pb-3">{renderItem(item, index)}</View>
        )
      }
      ListHeaderComponent={
        <View>
          <SavedDataNotice query={query} />
          {header ? <View className="gap-3 pb-3">{header}</View> : null}
        </View>
      }
      ListEmptyComponent={
        query.data === undefined ? (
          <QueryPlaceholder
            query={query}
            skeleton={skeleton ?? <SkeletonRows isGrouped={isGrouped} />}
          />
        ) : (
          empty
        )
      }
      ListFooterComponent={
        <View>
          {query.isFetchingNextPage && (
            <ActivityIndicator
              accessibilityLabel={t('common.loading')}
              color={colors.secondary}
              className="py-4"
            />
          )}
          {isComplete && footer}
        </View>
      }
    />
  );
}
