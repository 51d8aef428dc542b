import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';

const MENU_ITEMS = [
  { textKey: 'export', icon: 'table', tone: 'success', routeName: 'Export' },
  { textKey: 'periodLock', icon: 'lock', tone: 'warning', routeName: 'PeriodLock' },
  { textKey: 'import', icon: 'upload', tone: 'info', routeName: 'Import' },
  { textKey: 'formerMembers', icon: 'history', tone: 'neutral', routeName: 'FormerMembers' },
] as const;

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
          {MENU_ITEMS.map(({ textKey, icon, tone, routeName }) => (
            <ListRow
              key={textKey}
              title={t(`team.menu.${textKey}`)}
              subtitle={t(`team.menu.${textKey}Hint`)}
              leading={<IconTile icon={icon} tone={tone} />}
              onPress={() => {
                closeMenu();
                navigation.navigate(routeName);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
