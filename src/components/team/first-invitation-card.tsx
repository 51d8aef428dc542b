import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

/** The board's next step while the admin is the only member. */
export function FirstInvitationCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
