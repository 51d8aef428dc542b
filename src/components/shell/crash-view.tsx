import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CentredScreen } from '@/components/shell/centred-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useAnnouncement } from '@/hooks/use-announcement';

export function CrashView({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('common.crash.title'));
  return (
    <CentredScreen>
      <EmptyState
        icon="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), icon: 'retry', onPress: onRestart }}
      />
    </CentredScreen>
  );
}
