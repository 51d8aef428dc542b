import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberDetailRead } from '@/api/generated';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { TextField } from '@/components/ui/text-field';
import { useMemberEditor } from '@/hooks/team/use-member-editor';
import { MAX_EMPLOYEE_NUMBER_LENGTH, parseOptionalText } from '@/lib/team/member-form';

export function EmployeeNumberRow({ member }: { member: MemberDetailRead }): ReactElement {
  const { t } = useTranslation();
  const editor = useMemberEditor(member.id, member.employeeNumber ?? '', (text) => ({
    employeeNumber: parseOptionalText(text),
  }));
  const label = t('team.fields.employeeNumber');

  return (
    <>
      <ListRow
        title={label}
        subtitle={member.employeeNumber ?? t('team.member.notSet')}
        leading={<IconTile icon="idCard" tone="info" />}
        onPress={editor.openSheet}
      />
      <ConfirmSheet {...editor.sheetProps} title={label}>
        <TextField
          label={label}
          isLabelHidden
          hint={t('team.fields.employeeNumberHint')}
          icon="idCard"
          value={editor.value}
          onChangeText={editor.setValue}
          maxLength={MAX_EMPLOYEE_NUMBER_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={editor.sheetProps.onConfirm}
        />
      </ConfirmSheet>
    </>
  );
}
