import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberUpdate } from '@/api/generated';
import { showToast } from '@/components/ui/toast';
import { useUpdateMember } from '@/hooks/team/use-update-member';

interface MemberEditor<Value> {
  value: Value;
  setValue: (value: Value) => void;
  openSheet: () => void;
  /** For the `ConfirmSheet` that holds the input. It stays open while a save fails. */
  sheetProps: {
    isOpen: boolean;
    isBusy: boolean;
    error: unknown;
    confirmLabel: string;
    onConfirm: () => void;
    onClose: () => void;
  };
}

/** Holds the state of a sheet that edits one property of a member. */
export function useMemberEditor<Value>(
  memberId: string,
  savedValue: Value,
  buildUpdate: (value: Value) => MemberUpdate,
): MemberEditor<Value> {
  const { t } = useTranslation();
  const update = useUpdateMember(memberId);
  const [isOpen, setIsOpen] = useState(false);
  const [value, setValue] = useState(savedValue);

  function openSheet(): void {
    update.reset();
    setValue(savedValue);
    setIsOpen(true);
  }

  function closeSheet(): void {
    setIsOpen(false);
  }

  function saveValue(): void {
    update.mutate(buildUpdate(value), {
      onSuccess: () => {
        closeSheet();
        showToast(t('team.member.saved'));
      },
    });
  }

  return {
    value,
    setValue,
    openSheet,
    sheetProps: {
      isOpen,
      isBusy: update.isPending,
      error: update.error,
      confirmLabel: t('common.save'),
      onConfirm: saveValue,
      onClose: closeSheet,
    },
  };
}
