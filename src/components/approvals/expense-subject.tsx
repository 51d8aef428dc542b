import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ExpenseApproval } from '@/api/generated';
import { ItemHeading } from '@/components/approvals/item-heading';
import { AttachmentThumbnail } from '@/components/files/attachment-thumbnail';
import { useFormat } from '@/hooks/use-format';

export function ExpenseSubject({ item }: { item: ExpenseApproval }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { receipt, merchant, total, currency } = item.request;
  return (
    <View className="flex-row items-center gap-3">
      <ItemHeading item={item} />
      <AttachmentThumbnail
        file={receipt}
        title={t('approvals.receiptTitle', { merchant, total: formatMoney(total, currency) })}
      />
    </View>
  );
}
