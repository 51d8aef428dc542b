import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InvitationRead } from '@/api/generated';
import { Chip } from '@/components/ui/chip';
import { ChoiceRow } from '@/components/ui/choice-row';
import { IconTile } from '@/components/ui/icon-tile';

export interface InvitationListProps {
  invitations: InvitationRead[];
  selectedInvitation: InvitationRead;
  onSelect: (invitationId: string) => void;
}

export function InvitationList({
  invitations,
  selectedInvitation,
  onSelect,
}: InvitationListProps): ReactElement {
  const { t } = useTranslation();
  if (invitations.length === 1) {
    return (
      <Chip
        tone="info"
        icon="organisation"
        label={t(`auth.join.roles.${selectedInvitation.role}`)}
        className="mb-1 self-start"
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('auth.join.invitations')}>
      {invitations.map(({ id, organisationName, role }) => (
        <ChoiceRow
          key={id}
          choice={{
            value: id,
            label: organisationName,
            subtitle: t(`auth.join.roles.${role}`),
            leading: <IconTile icon="organisation" tone="info" />,
          }}
          isSelected={id === selectedInvitation.id}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}
