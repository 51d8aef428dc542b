import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PreferenceRow } from '@/components/profile/preference-row';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { type Language, SUPPORTED_LANGUAGES } from '@/constants/supported-languages';
import { useNotificationAccess } from '@/hooks/inbox/use-notification-access';
import { useLanguage } from '@/hooks/use-language';

const APPEARANCES = [
  { value: 'system', icon: 'device' },
  { value: 'light', icon: 'light' },
  { value: 'dark', icon: 'dark' },
] as const;

export function PreferencesGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { access } = useNotificationAccess();
  const currentDirection = SUPPORTED_LANGUAGES[useLanguage()].direction;

  const appearanceChoices = APPEARANCES.map(({ value, icon }) => ({
    value,
    label: t(`profile.appearance.${value}`),
    subtitle: value === 'system' ? t('profile.followsPhone') : null,
    leading: <IconTile icon={icon} />,
  }));
  const languageChoices = Object.entries(SUPPORTED_LANGUAGES).map(([value, language]) => ({
    value: value as Language,
    label: language.nativeName,
    subtitle: language.direction === currentDirection ? null : t('profile.language.restart'),
  }));

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="bell" tone="warning" />}
        title={t('profile.notifications.title')}
        subtitle={
          access &&
          t(access === 'granted' ? 'profile.notifications.on' : 'profile.notifications.off')
        }
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <PreferenceRow
        name="appearance"
        leading={<IconTile icon="appearance" tone="leave" />}
        title={t('profile.appearance.title')}
        choices={appearanceChoices}
      />
      <PreferenceRow
        name="language"
        leading={<IconTile icon="language" tone="info" />}
        title={t('profile.language.title')}
        choices={[
          {
            value: 'system',
            label: t('profile.language.system'),
            subtitle: t('profile.followsPhone'),
          },
          ...languageChoices,
        ]}
      />
    </RowGroup>
  );
}
