import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTeamCounts } from '@/hooks/team/use-team-board';
import { countMembers } from '@/lib/team/team-counts';

/** The next step of a new organisation. It is shown only while the admin is the only member. */
export function FirstInvitationCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useTeamCounts().data;

  if (!counts || countMembers(counts) > 1) {
    return null;
  }

  return (
    <Card className="gap-2">
      <Text role="heading" variant="heading">
        {t('team.board.alone.title')}
      </Text>
      <Text variant="paragraph" color="secondary" className="pb-2">
        {t('team.board.alone.message')}
      </Text>
      <Button
        label={t('team.board.alone.invite')}
        icon="addPerson"
        size="small"
        onPress={() => {
          navigation.navigate('InviteMember');
        }}
      />
      <Button
        label={t('team.menu.import')}
        icon="upload"
        variant="secondary"
        size="small"
        onPress={() => {
          navigation.navigate('Import', { kind: 'members' });
        }}
      />
    </Card>
  );
}
