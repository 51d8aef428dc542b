import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useIsManager } from '@/hooks/account/use-membership';

export function LockedDayNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useIsManager();
  const unlockAction = {
    label: t('timesheet.detail.openPeriodLock'),
    onPress: () => {
      navigation.navigate('PeriodLock');
    },
  };
  return (
    <Notice
      tone="neutral"
      icon="lock"
      title={t('timesheet.detail.locked')}
      message={t(isManager ? 'timesheet.detail.lockedOther' : 'timesheet.detail.lockedOwn')}
      actions={isManager ? [unlockAction] : []}
    />
  );
}
