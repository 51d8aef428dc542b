import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import type { IconName } from '@/constants/icons';

interface RemovalButtonProps {
  icon: IconName;
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  mutation: UseMutationResult<unknown, Error, void>;
}

/** Runs `mutation` once the user has confirmed it in a sheet. */
export function RemovalButton({
  icon,
  label,
  mutation,
  ...sheetProps
}: RemovalButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function closeConfirmation(): void {
    setIsConfirming(false);
    mutation.reset();
  }

  return (
    <>
      <IconButton
        icon={icon}
        variant="control"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        {...sheetProps}
        isOpen={isConfirming}
        onClose={closeConfirmation}
        isDestructive
        isBusy={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: closeConfirmation })}
      />
    </>
  );
}
