import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '@/api/paging';
import { ActiveFilters } from '@/components/approvals/active-filters';
import { ApprovalCard } from '@/components/approvals/approval-card';
import { ApprovalSkeleton } from '@/components/approvals/approval-skeleton';
import { EmptyQueue } from '@/components/approvals/empty-queue';
import { FilterButton } from '@/components/approvals/filter-button';
import { RejectSheet } from '@/components/approvals/reject-sheet';
import { SelectableCard } from '@/components/approvals/selectable-card';
import { SelectionToolbar } from '@/components/approvals/selection-toolbar';
import { IconButton } from '@/components/ui/icon-button';
import { QueryList } from '@/components/ui/query-list';
import { TabScreen, type TabSectionProps } from '@/components/ui/tab-screen';
import { type ApprovalFilter, useApprovals } from '@/hooks/approvals/use-approvals';
import { useItemSelection } from '@/hooks/approvals/use-item-selection';
import { useRejection } from '@/hooks/approvals/use-rejection';

export function ApprovalsSection({ title, toolbar }: TabSectionProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ApprovalFilter>({});
  const isFiltered = filter.type !== undefined || filter.site !== undefined;
  const query = useApprovals(filter);
  const items = getPagedItems(query.data);
  const decidableItems = items.filter((item) => !item.isOwn);
  const selection = useItemSelection(decidableItems);
  const rejection = useRejection();
  const isSelecting = selection.isActive;

  return (
    <TabScreen
      title={
        isSelecting
          ? t('approvals.selection.title', { selectedCount: selection.selectedItems.length })
          : title
      }
      toolbar={
        isSelecting ? (
          <SelectionToolbar selection={selection} selectableItems={decidableItems} />
        ) : (
          toolbar
        )
      }
      actions={
        <>
          {(isSelecting || decidableItems.length > 1) && (
            <IconButton
              icon={isSelecting ? 'close' : 'checkAll'}
              label={t(isSelecting ? 'approvals.selection.stop' : 'approvals.selection.start')}
              onPress={() => {
                selection.selectItems(isSelecting ? null : []);
              }}
            />
          )}
          {!isSelecting && <FilterButton filter={filter} onChange={setFilter} />}
        </>
      }
    >
      <QueryList
        query={query}
        items={isSelecting ? decidableItems : items}
        getKey={(item) => item.id}
        header={isFiltered && <ActiveFilters filter={filter} onChange={setFilter} />}
        skeleton={<ApprovalSkeleton cardCount={2} />}
        empty={
          <EmptyQueue
            isFiltered={isFiltered}
            onClearFilter={() => {
              setFilter({});
            }}
          />
        }
        renderItem={(item) =>
          isSelecting ? (
            <SelectableCard
              item={item}
              isSelected={selection.isSelected(item)}
              onToggle={selection.toggleItem}
            />
          ) : (
            <ApprovalCard item={item} onReject={rejection.openSheet} />
          )
        }
      />
      <RejectSheet {...rejection} />
    </TabScreen>
  );
}
