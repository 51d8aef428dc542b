import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApprovalRead } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useApproveItems } from '@/hooks/approvals/use-approve-items';
import type { ItemSelection } from '@/hooks/approvals/use-item-selection';

interface SelectionToolbarProps {
  selection: ItemSelection;
  selectableItems: ApprovalRead[];
}

export function SelectionToolbar({
  selection: { selectedItems, selectItems },
  selectableItems,
}: SelectionToolbarProps): ReactElement {
  const { t } = useTranslation();
  const approval = useApproveItems();
  const [isConfirming, setIsConfirming] = useState(false);
  const isAllSelected = selectedItems.length === selectableItems.length;
  // Approved items leave the selection one by one, while the sheet still names them all.
  const count = (approval.variables ?? selectedItems).length;
  return (
    <>
      <ButtonRow>
        <Button
          label={t(isAllSelected ? 'approvals.selection.clear' : 'approvals.selection.all')}
          variant="secondary"
          size="small"
          onPress={() => {
            selectItems(isAllSelected ? [] : selectableItems);
          }}
        />
        <Button
          label={t('approvals.approve')}
          icon="checkAll"
          size="small"
          isBusy={approval.isPending}
          isDisabled={count === 0}
          onPress={() => {
            setIsConfirming(true);
          }}
        />
      </ButtonRow>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => {
          setIsConfirming(false);
        }}
        title={t('approvals.selection.confirmTitle', { count })}
        message={t('approvals.selection.confirmMessage')}
        confirmLabel={t('approvals.selection.confirm')}
        isBusy={approval.isPending}
        onConfirm={() => {
          approval.mutate(selectedItems, {
            onSuccess: () => {
              selectItems(null);
            },
          });
        }}
      />
    </>
  );
}
