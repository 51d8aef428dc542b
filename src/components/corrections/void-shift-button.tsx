import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShiftRead } from '@/api/generated';
import { ReasonSheet } from '@/components/corrections/reason-sheet';
import { Button } from '@/components/ui/button';
import { useCorrectionSubmission } from '@/hooks/corrections/use-correction-submission';
import type { FormDraft } from '@/hooks/use-form-draft';

interface VoidShiftButtonProps {
  shift: ShiftRead;
  isOwn: boolean;
  draft: FormDraft;
}

export function VoidShiftButton({ shift, isOwn, draft }: VoidShiftButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { submitCorrection, isSending, error } = useCorrectionSubmission(draft);
  return (
    <>
      <Button
        label={t('corrections.void.open')}
        icon="delete"
        variant="danger"
        size="small"
        onPress={() => {
          setIsConfirming(true);
        }}
      />
      <ReasonSheet
        isOpen={isConfirming}
        onClose={() => {
          setIsConfirming(false);
        }}
        title={t('corrections.void.title')}
        message={t(isOwn ? 'corrections.void.messageOwn' : 'corrections.void.messageOther')}
        confirmLabel={t(isOwn ? 'corrections.void.confirmOwn' : 'corrections.void.confirmOther')}
        isDestructive
        isBusy={isSending}
        error={error}
        onConfirm={(reason) =>
          void submitCorrection({ shiftId: shift.id, memberId: shift.memberId, void: true, reason })
        }
      />
    </>
  );
}
