import { CorrectionFormScreen } from '@/screens/corrections/correction-form-screen';
import { CorrectionDetailScreen } from '@/screens/corrections/correction-detail-screen';

export const correctionScreens = {
  CorrectionForm: CorrectionFormScreen,
  CorrectionDetail: CorrectionDetailScreen,
};
