import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { PasskeyOffer } from '@/components/auth/passkey-offer';
import { LiveUpdates } from '@/components/inbox/live-updates';
import { MemberServices } from '@/components/shell/member-services';
import { SheetHost } from '@/components/ui/sheet-host';
import { Tabs } from '@/navigation/tabs';
import { approvalScreens } from '@/screens/approvals';
import { onboardingScreens, signInScreens } from '@/screens/auth';
import { correctionScreens } from '@/screens/corrections';
import { exportScreens } from '@/screens/exports';
import { importScreens } from '@/screens/imports';
import { inboxScreens } from '@/screens/inbox';
import { periodLockScreens } from '@/screens/period-lock';
import { profileScreens } from '@/screens/profile';
import { requestScreens } from '@/screens/requests';
import { siteScreens } from '@/screens/sites';
import { teamScreens } from '@/screens/team';
import { timesheetScreens } from '@/screens/timesheet';

const stackOptions = {
  // Each screen draws its own header.
  screenOptions: { headerShown: false },
  // A sheet renders at its provider, which must therefore be inside the navigation contexts.
  layout: ({ children }: { children: ReactNode }): ReactElement => (
    <SheetHost>{children}</SheetHost>
  ),
};

const SignInStack = createNativeStackNavigator({ ...stackOptions, screens: signInScreens });

const OnboardingStack = createNativeStackNavigator({ ...stackOptions, screens: onboardingScreens });

const MemberStack = createNativeStackNavigator({
  ...stackOptions,
  layout: ({ children }) => (
    <SheetHost>
      {children}
      <MemberServices />
      <LiveUpdates />
      <PasskeyOffer />
    </SheetHost>
  ),
  screens: {
    Tabs,
    ...approvalScreens,
    ...correctionScreens,
    ...exportScreens,
    ...importScreens,
    ...inboxScreens,
    ...periodLockScreens,
    ...profileScreens,
    ...requestScreens,
    ...siteScreens,
    ...teamScreens,
    ...timesheetScreens,
  },
});

export const SignInNavigation = createStaticNavigation(SignInStack);
export const OnboardingNavigation = createStaticNavigation(OnboardingStack);
export const MemberNavigation = createStaticNavigation(MemberStack);

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the route types from this namespace.
  namespace ReactNavigation {
    interface RootParamList
      extends
        StaticParamList<typeof SignInStack>,
        StaticParamList<typeof OnboardingStack>,
        StaticParamList<typeof MemberStack> {}
  }
}
