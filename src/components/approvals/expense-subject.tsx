import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ExpenseApproval } from '@/api/generated';
import { ItemSummary } from '@/components/approvals/item-summary';
import { AttachmentThumbnail } from '@/components/files/attachment-thumbnail';
import { useFormat } from '@/hooks/use-format';
import { useHasShortLines } from '@/hooks/use-has-short-lines';

export function ExpenseSubject({ item }: { item: ExpenseApproval }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const hasShortLines = useHasShortLines();
  const { receipt, merchant, total, currency } = item.request;
  return (
    <View className={hasShortLines ? 'gap-3' : 'flex-row items-center gap-3'}>
      <ItemSummary item={item} />
      <AttachmentThumbnail
        file={receipt}
        title={t('approvals.receiptTitle', { merchant, total: formatMoney(total, currency) })}
        className={hasShortLines ? 'h-28' : undefined}
      />
    </View>
  );
}
