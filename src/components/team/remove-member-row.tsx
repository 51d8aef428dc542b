import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberDetailRead } from '@/api/generated';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/toast';
import { useMembership } from '@/hooks/account/use-membership';
import { useRemoveMember } from '@/hooks/team/use-remove-member';

/** Removes an active member, who can be the viewer, or revokes an invitation, after a confirmation. */
export function RemoveMemberRow({ member }: { member: MemberDetailRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removal = useRemoveMember(member.id);
  const [isOpen, setIsOpen] = useState(false);
  const isSelf = member.id === useMembership().member.id;
  const colleagueAction = member.status === 'invited' ? 'revoke' : 'remove';
  const action = isSelf ? 'removeSelf' : colleagueAction;

  function confirmRemoval(): void {
    removal.mutate(undefined, {
      onSuccess: () => {
        setIsOpen(false);
        showToast(t(`team.${action}.done`, { name: member.name }));
        navigation.goBack();
      },
    });
  }

  return (
    <>
      <ListRow
        title={t(`team.${action}.action`)}
        leading={<IconTile icon="removePerson" tone="danger" />}
        trailing={null}
        isDestructive
        onPress={() => {
          removal.reset();
          setIsOpen(true);
        }}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => {
          setIsOpen(false);
        }}
        title={t(`team.${action}.title`, { name: member.name })}
        message={t(`team.${action}.message`, { name: member.name })}
        confirmLabel={t(`team.${action}.confirm`)}
        isDestructive
        isBusy={removal.isPending}
        error={removal.error}
        onConfirm={confirmRemoval}
      />
    </>
  );
}
