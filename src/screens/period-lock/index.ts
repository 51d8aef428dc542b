import { useIsManager } from '@/hooks/account/use-membership';
import { PeriodLockHistoryScreen } from '@/screens/period-lock/period-lock-history-screen';
import { PeriodLockScreen } from '@/screens/period-lock/period-lock-screen';

export const periodLockScreens = {
  PeriodLock: { screen: PeriodLockScreen, if: useIsManager },
  PeriodLockHistory: { screen: PeriodLockHistoryScreen, if: useIsManager },
};
