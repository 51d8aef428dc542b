import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';

/**
 * Asks before the screen is left while `hasUnsavedChanges` is true. Pass false from the start of
 * a submission, so that the screen can close itself when the submission succeeds.
 */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    setBlockedAction(data.action);
  });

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
