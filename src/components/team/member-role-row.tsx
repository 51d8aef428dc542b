import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemberDetailRead } from '@/api/generated';
import { ChoiceRow } from '@/components/ui/choice-row';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useMembership } from '@/hooks/account/use-membership';
import { useMemberEditor } from '@/hooks/team/use-member-editor';
import { useRoleChoices } from '@/hooks/team/use-role-choices';

export function MemberRoleRow({ member }: { member: MemberDetailRead }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useMembership().member.role === 'admin';
  const choices = useRoleChoices();
  const editor = useMemberEditor(member.id, member.role, (role) => ({ role }));

  return (
    <>
      <ListRow
        title={t('team.fields.role')}
        subtitle={t(`team.roles.${member.role}`)}
        leading={<IconTile icon="role" tone="leave" />}
        onPress={isAdmin ? editor.openSheet : undefined}
      />
      <ConfirmSheet {...editor.sheetProps} title={t('team.fields.role')}>
        <View role="radiogroup">
          {choices.map((choice) => (
            <ChoiceRow
              key={choice.value}
              choice={choice}
              isSelected={choice.value === editor.value}
              onSelect={editor.setValue}
            />
          ))}
        </View>
      </ConfirmSheet>
    </>
  );
}
