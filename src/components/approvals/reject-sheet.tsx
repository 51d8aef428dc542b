import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getRefusal } from '@/api/errors';
import { showFieldErrors } from '@/api/field-errors';
import type { ApprovalRead } from '@/api/generated';
import { CorrectionOfferSheet } from '@/components/approvals/correction-offer-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { showToast } from '@/components/ui/toast';
import { MAX_LONG_TEXT_LENGTH } from '@/constants/text-limits';
import { isAlreadyResolved, useDecideApproval } from '@/hooks/approvals/use-decide-approval';
import type { Rejection } from '@/hooks/approvals/use-rejection';

interface RejectFormProps {
  item: ApprovalRead;
  isOpen: boolean;
  onClose: () => void;
}

/** A typed comment is kept, also while the sheet is closed, until another item is rejected. */
export function RejectSheet({ item, isOpen, closeSheet }: Rejection): ReactElement | null {
  return item && <RejectForm key={item.id} item={item} isOpen={isOpen} onClose={closeSheet} />;
}

function RejectForm({ item, isOpen, onClose }: RejectFormProps): ReactElement {
  const { t } = useTranslation();
  const rejection = useDecideApproval();
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  const form = useForm({
    defaultValues: { comment: '' },
    resolver: zodResolver(
      z.object({ comment: z.string().trim().min(1, t('approvals.rejection.commentRequired')) }),
    ),
  });

  function handleRejected(): void {
    onClose();
    if (item.type === 'punch') {
      setIsOfferOpen(true);
    } else {
      showToast(t('approvals.rejected'));
    }
  }

  function handleRefusal(error: unknown): void {
    showFieldErrors(error, form.setError);
    if (isAlreadyResolved(error)) {
      showToast(t('approvals.alreadyResolved'), 'info');
    }
    // After a conflict the manager has to see the card again, which shows what changed.
    if (getRefusal(error)?.status === 409) {
      rejection.reset();
      onClose();
    }
  }

  const submitRejection = form.handleSubmit(({ comment }) => {
    rejection.mutate(
      { id: item.id, version: item.version, decision: 'reject', comment },
      { onSuccess: handleRejected, onError: handleRefusal },
    );
  });

  return (
    <>
      <ConfirmSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t(`approvals.rejection.titles.${item.type}`)}
        message={t('approvals.rejection.message', { name: item.memberName })}
        confirmLabel={t('approvals.reject')}
        isDestructive
        isBusy={rejection.isPending}
        error={rejection.error}
        onConfirm={() => void submitRejection()}
      >
        <FormTextField
          control={form.control}
          name="comment"
          label={t('approvals.rejection.comment')}
          placeholder={t('approvals.rejection.placeholder')}
          maxLength={MAX_LONG_TEXT_LENGTH}
          multiline
        />
      </ConfirmSheet>
      {item.type === 'punch' && (
        <CorrectionOfferSheet
          shiftId={item.punch.shiftId}
          rejectionComment={rejection.variables?.comment ?? undefined}
          isOpen={isOfferOpen}
          onClose={() => {
            setIsOfferOpen(false);
          }}
        />
      )}
    </>
  );
}
