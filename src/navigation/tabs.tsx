import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useIsManager } from '@/hooks/account/use-membership';
import { TabBar } from '@/navigation/tab-bar';
import { ClockScreen } from '@/screens/clock/clock-screen';
import { ManageScreen } from '@/screens/manage/manage-screen';
import { ProfileScreen } from '@/screens/profile/profile-screen';
import { RequestsScreen } from '@/screens/requests/requests-screen';
import { TimesheetScreen } from '@/screens/timesheet/timesheet-screen';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Clock: ClockScreen,
    Timesheet: TimesheetScreen,
    Requests: RequestsScreen,
    Manage: { screen: ManageScreen, if: useIsManager },
    Profile: ProfileScreen,
  },
});
