import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

export function ArchivedSitesLink({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('sites.archive.link', { count })}
      icon="archive"
      variant="plain"
      size="pill"
      onPress={() => {
        navigation.navigate('ArchivedSites');
      }}
    />
  );
}
