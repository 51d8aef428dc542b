import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CorrectionCreate } from '@/api/generated';
import { showToast } from '@/components/ui/toast';
import { useCreateCorrection } from '@/hooks/corrections/use-create-correction';
import type { FormDraft } from '@/hooks/use-form-draft';

interface CorrectionSubmission {
  submitCorrection: (body: CorrectionCreate) => Promise<void>;
  isSending: boolean;
  error: unknown;
}

/** Sends a correction, then deletes `draft` and closes the screen. A failure becomes `error`. */
export function useCorrectionSubmission(draft: FormDraft): CorrectionSubmission {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutateAsync: createCorrection, isPending: isSending, error } = useCreateCorrection();

  async function submitCorrection(body: CorrectionCreate): Promise<void> {
    const correction = await createCorrection(body).catch(() => null);
    if (correction === null) {
      return;
    }
    draft.deleteDraft();
    const isPending = correction.status === 'pending';
    showToast(t(isPending ? 'requests.form.sent' : 'corrections.form.appliedToast'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return { submitCorrection, isSending, error };
}
