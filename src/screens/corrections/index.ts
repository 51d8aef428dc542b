import { CorrectionDetailScreen } from '@/screens/corrections/correction-detail-screen';
import { CorrectionFormScreen } from '@/screens/corrections/correction-form-screen';
import { CorrectionsScreen } from '@/screens/corrections/corrections-screen';

export const correctionScreens = {
  Corrections: CorrectionsScreen,
  CorrectionForm: CorrectionFormScreen,
  CorrectionDetail: CorrectionDetailScreen,
};
