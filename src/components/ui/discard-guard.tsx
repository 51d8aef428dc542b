import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  /** Closes the screen without asking. */
  isSaved?: boolean;
}

/** Asks before the screen is left while `hasUnsavedChanges` is true. */
export function DiscardGuard({
  hasUnsavedChanges,
  isSaved = false,
}: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges && !isSaved, ({ data }) => {
    setBlockedAction(data.action);
  });

  // A mutation's `onSuccess` runs too early for this: `usePreventRemove` is still active then.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => {
        setBlockedAction(null);
      }}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={() => {
        if (blockedAction) {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }
      }}
    />
  );
}
