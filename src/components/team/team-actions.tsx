import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';

/** The header buttons of the Team section. */
export function TeamActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function closeMenu(): void {
    setIsMenuOpen(false);
  }

  return (
    <>
      <IconButton
        icon="share"
        label={t('team.menu.title')}
        onPress={() => {
          setIsMenuOpen(true);
        }}
      />
      <IconButton
        icon="addPerson"
        variant="accent"
        label={t('team.invite.title')}
        onPress={() => {
          navigation.navigate('InviteMember');
        }}
      />
      <Sheet isOpen={isMenuOpen} onClose={closeMenu} title={t('team.menu.title')}>
        <View>
          <ListRow
            title={t('team.menu.export')}
            subtitle={t('team.menu.exportHint')}
            leading={<IconTile icon="table" tone="success" />}
            onPress={() => {
              closeMenu();
              navigation.navigate('Export');
            }}
          />
          <ListRow
            title={t('team.menu.periodLock')}
            subtitle={t('team.menu.periodLockHint')}
            leading={<IconTile icon="lock" tone="warning" />}
            onPress={() => {
              closeMenu();
              navigation.navigate('PeriodLock');
            }}
          />
          <ListRow
            title={t('team.menu.import')}
            subtitle={t('team.menu.importHint')}
            leading={<IconTile icon="upload" tone="info" />}
            onPress={() => {
              closeMenu();
              navigation.navigate('Import', { kind: 'members' });
            }}
          />
        </View>
      </Sheet>
    </>
  );
}
