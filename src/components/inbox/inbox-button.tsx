import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useUnreadCount } from '@/hooks/inbox/use-notifications';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();

  return (
    <IconButton
      icon="bell"
      variant="floating"
      label={count > 0 ? t('inbox.titleWithCount', { count }) : t('inbox.title')}
      hasBadge={count > 0}
      onPress={() => {
        navigation.navigate('Inbox');
      }}
    />
  );
}
