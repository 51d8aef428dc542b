import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LockPreparation } from '@/components/period-lock/lock-preparation';
import { LockStatusCard } from '@/components/period-lock/lock-status-card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { useMembership } from '@/hooks/account/use-membership';
import { useFormat } from '@/hooks/use-format';
import { suggestLockDate } from '@/lib/period-lock';

type PeriodLockScreenProps = StaticScreenProps<{ preferredDate: string } | undefined>;

export function PeriodLockScreen({ route }: PeriodLockScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organisation } = useMembership();
  const { getToday } = useFormat();
  const { lockedThrough } = organisation;
  const suggestedDate = suggestLockDate(getToday(), organisation, route.params?.preferredDate);
  return (
    <StackScreen
      title={t('periodLock.title')}
      action={
        <IconButton
          icon="history"
          label={t('periodLock.history.title')}
          onPress={() => {
            navigation.navigate('PeriodLockHistory');
          }}
        />
      }
    >
      {suggestedDate === null ? (
        <ScrollBody>
          <LockStatusCard lockedThrough={lockedThrough} />
          <EmptyState
            icon="lock"
            title={t('periodLock.upToDate')}
            message={t('periodLock.upToDateHint')}
          />
        </ScrollBody>
      ) : (
        // The key resets the chosen dates and the typed reason when either date changes.
        <LockPreparation
          key={[lockedThrough, suggestedDate].join()}
          lockedThrough={lockedThrough}
          suggestedDate={suggestedDate}
        />
      )}
    </StackScreen>
  );
}
