import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';

export function CrashView({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-page px-5">
      <EmptyState
        icon="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), icon: 'retry', onPress: onRestart }}
      />
    </View>
  );
}
