import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MyDataRow } from '@/components/profile/data-rights-rows';
import { FactRow } from '@/components/profile/fact-row';
import { UnsentPunchesNotice } from '@/components/profile/unsent-punches-notice';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormScreen } from '@/components/ui/form-screen';
import { GroupLabel } from '@/components/ui/group-label';
import { RowGroup } from '@/components/ui/row-group';
import { useMembership } from '@/hooks/account/use-membership';
import { useDeleteAccount } from '@/hooks/profile/use-delete-account';

const DELETION_FACTS = [
  { name: 'now', icon: 'signOut', tone: 'warning' },
  { name: 'later', icon: 'delete', tone: 'danger' },
  { name: 'kept', icon: 'archive', tone: 'neutral' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useMembership();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    deleteAccount.reset();
    setIsConfirming(true);
  }

  return (
    <FormScreen
      title={t('profile.deletion.title')}
      submit={{ label: t('profile.deletion.action'), variant: 'danger', onPress: openConfirmation }}
    >
      <UnsentPunchesNotice message={t('profile.deletion.unsentMessage')} />
      <GroupLabel>{t('profile.deletion.group')}</GroupLabel>
      <RowGroup>
        {DELETION_FACTS.map(({ name, ...tile }) => (
          <FactRow
            key={name}
            {...tile}
            title={t(`profile.deletion.${name}.title`)}
            body={t(`profile.deletion.${name}.body`)}
          />
        ))}
      </RowGroup>
      <GroupLabel>{t('profile.deletion.beforeGroup')}</GroupLabel>
      <RowGroup>
        <MyDataRow />
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('profile.deletion.confirmTitle')}
        message={t('profile.deletion.confirmMessage', { email })}
        confirmLabel={t('profile.deletion.confirm')}
        cancelLabel={t('profile.deletion.cancel')}
        isDestructive
        isBusy={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={deleteAccount.mutate}
      />
    </FormScreen>
  );
}
