import { RequestDetailScreen } from '@/screens/requests/request-detail-screen';
import { OffsiteFormScreen } from '@/screens/requests/offsite-form-screen';

export const requestScreens = {
  RequestDetail: RequestDetailScreen,
  OffsiteForm: OffsiteFormScreen,
};
