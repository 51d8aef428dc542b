import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormat } from '@/hooks/use-format';

export function CodeLockoutView({ remainingSeconds }: { remainingSeconds: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormat();
  useAnnouncement(t('auth.code.locked'));
  return (
    <StackScreen title={t('auth.signIn.title')}>
      <ScrollBody>
        <EmptyState
          icon="hourglass"
          title={t('auth.code.locked')}
          message={t('auth.code.waitTime', {
            time: formatDuration(Math.ceil(remainingSeconds / 60)),
          })}
          action={{
            label: t('auth.code.backToSignIn'),
            variant: 'secondary',
            onPress: () => navigation.goBack(),
          }}
        />
      </ScrollBody>
    </StackScreen>
  );
}
