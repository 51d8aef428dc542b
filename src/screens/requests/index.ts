import { ExpenseFormScreen } from '@/screens/requests/expense-form-screen';
import { LeaveFormScreen } from '@/screens/requests/leave-form-screen';
import { OffsiteFormScreen } from '@/screens/requests/offsite-form-screen';
import { RequestDetailScreen } from '@/screens/requests/request-detail-screen';

export const requestScreens = {
  RequestDetail: RequestDetailScreen,
  OffsiteForm: OffsiteFormScreen,
  LeaveForm: LeaveFormScreen,
  ExpenseForm: ExpenseFormScreen,
};
