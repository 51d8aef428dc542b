import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ExpenseRead } from '@/api/generated';
import { SubjectHeading } from '@/components/approvals/subject-heading';
import { AttachmentThumbnail } from '@/components/files/attachment-thumbnail';
import { useRequestSummary } from '@/hooks/requests/use-request-summary';
import { joinDetails } from '@/lib/details';

export function ExpenseSubject({ expense }: { expense: ExpenseRead }): ReactElement {
  const { t } = useTranslation();
  const { title, subtitle } = useRequestSummary(expense);
  const category = t(`requests.expense.categories.${expense.category}`);
  return (
    <View className="flex-row items-center gap-3">
      <SubjectHeading
        title={title}
        titleVariant="title"
        subtitle={joinDetails(category, subtitle)}
      />
      <AttachmentThumbnail
        file={expense.receipt}
        title={t('approvals.receiptTitle', { merchant: expense.merchant, total: title })}
      />
    </View>
  );
}
