import { type StaticScreenProps, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExpenseRead } from '@/api/generated';
import { CameraCapture } from '@/components/requests/camera-capture';
import { EditedRequest } from '@/components/requests/edited-request';
import { ExpenseFields } from '@/components/requests/expense-fields';
import { ReceiptField } from '@/components/requests/receipt-field';
import { RequestFormFrame } from '@/components/requests/request-form-frame';
import { useMembership } from '@/hooks/account/use-membership';
import { useAttachmentPicker } from '@/hooks/requests/use-attachment-picker';
import { useReceipt } from '@/hooks/requests/use-receipt';
import { useRequestForm } from '@/hooks/requests/use-request-form';
import {
  createExpenseSchema,
  expenseDraftSchema,
  getExpenseFormValues,
} from '@/lib/requests/expense-form';

function ExpenseForm({ expense }: { expense?: ExpenseRead }): ReactElement {
  const { t } = useTranslation();
  const defaultCurrency = useMembership().organisation.currency ?? '';
  const { form, submission } = useRequestForm({
    kind: 'expense',
    request: expense,
    defaultValues: getExpenseFormValues(expense, defaultCurrency),
    draftSchema: expenseDraftSchema,
    schema: createExpenseSchema(t),
  });
  const receipt = useReceipt(form, defaultCurrency);
  const [isCameraOpen, setIsCameraOpen] = useState(!expense && !submission.draft.isRestored);
  const picker = useAttachmentPicker((photo) => {
    receipt.attachPhoto(photo);
    setIsCameraOpen(false);
  });

  // Going back from a retake returns to the form.
  usePreventRemove(isCameraOpen && receipt.attachment !== null, () => {
    setIsCameraOpen(false);
  });

  if (isCameraOpen) {
    return (
      <CameraCapture
        title={t('requests.receipt.title')}
        hint={t('requests.receipt.cameraHint')}
        picker={picker}
      />
    );
  }
  return (
    <RequestFormFrame submission={submission}>
      <ReceiptField
        receipt={receipt}
        onOpenCamera={() => {
          setIsCameraOpen(true);
        }}
      />
      <ExpenseFields form={form} />
    </RequestFormFrame>
  );
}

export function ExpenseFormScreen({
  route,
}: StaticScreenProps<{ requestId?: string }>): ReactElement {
  const { requestId } = route.params;
  if (requestId === undefined) {
    return <ExpenseForm />;
  }
  return (
    <EditedRequest
      kind="expense"
      requestId={requestId}
      renderForm={(expense) => <ExpenseForm expense={expense} />}
    />
  );
}
