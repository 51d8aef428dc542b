import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArchivedSitesLink } from '@/components/sites/archived-sites-link';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

interface NoActiveSitesProps {
  archivedCount: number;
  onAdd: () => void;
  onImport: () => void;
}

export function NoActiveSites({
  archivedCount,
  onAdd,
  onImport,
}: NoActiveSitesProps): ReactElement {
  const { t } = useTranslation();
  const textKey = archivedCount > 0 ? 'noneActive' : 'empty';
  return (
    <View className="items-center">
      <EmptyState
        icon="addSite"
        title={t(`sites.${textKey}.title`)}
        message={t(`sites.${textKey}.message`)}
        action={{ label: t('sites.add'), icon: 'add', onPress: onAdd }}
      />
      <View className="-mt-4">
        {archivedCount > 0 ? (
          <ArchivedSitesLink count={archivedCount} />
        ) : (
          <Button label={t('sites.empty.import')} variant="plain" size="pill" onPress={onImport} />
        )}
      </View>
    </View>
  );
}
