import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';

interface CorrectionOfferSheetProps {
  shiftId: string;
  rejectionComment: string | undefined;
  isOpen: boolean;
  onClose: () => void;
}

/** Follows the rejection of a punch, which changes no minutes by itself. */
export function CorrectionOfferSheet({
  shiftId,
  rejectionComment,
  isOpen,
  onClose,
}: CorrectionOfferSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('approvals.offer.title')}
      message={t('approvals.offer.message')}
      confirmLabel={t('approvals.offer.confirm')}
      cancelLabel={t('approvals.offer.cancel')}
      onConfirm={() => {
        onClose();
        navigation.navigate('CorrectionForm', { shiftId, prefill: { reason: rejectionComment } });
      }}
    />
  );
}
