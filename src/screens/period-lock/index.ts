import { PeriodLockHistoryScreen } from '@/screens/period-lock/period-lock-history-screen';
import { PeriodLockScreen } from '@/screens/period-lock/period-lock-screen';

export const periodLockScreens = {
  PeriodLock: PeriodLockScreen,
  PeriodLockHistory: PeriodLockHistoryScreen,
};
