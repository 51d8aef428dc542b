import { PeriodLockScreen } from '@/screens/period-lock/period-lock-screen';

export const periodLockScreens = { PeriodLock: PeriodLockScreen };
