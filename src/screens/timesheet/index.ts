import { ShiftDetailScreen } from '@/screens/timesheet/shift-detail-screen';
import { MemberTimesheetScreen } from '@/screens/timesheet/member-timesheet-screen';

export const timesheetScreens = {
  ShiftDetail: ShiftDetailScreen,
  MemberTimesheet: MemberTimesheetScreen,
};
