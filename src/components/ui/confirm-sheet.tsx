import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Sheet, type SheetProps } from '@/components/ui/sheet';

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: unknown;
  onConfirm: () => void;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  // An error notice has the danger fill too, and the two would look like a pair of buttons.
  const destructiveVariant = error ? 'outline' : 'danger';
  return (
    <Sheet {...sheetProps}>
      {children}
      <ErrorNotice error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? destructiveVariant : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
