import { useTranslation } from 'react-i18next';

import type { CorrectionCreate } from '@/api/generated';
import { useCreateCorrection } from '@/hooks/corrections/use-create-correction';
import { useCloseSentForm } from '@/hooks/requests/use-close-sent-form';
import type { FormDraft } from '@/hooks/use-form-draft';

interface CorrectionSubmission {
  submitCorrection: (body: CorrectionCreate) => Promise<void>;
  isSending: boolean;
  error: unknown;
}

/** Sends a correction, then deletes `draft` and closes the screen. A failure becomes `error`. */
export function useCorrectionSubmission(draft: FormDraft): CorrectionSubmission {
  const { t } = useTranslation();
  const closeSentForm = useCloseSentForm(draft);
  const { mutateAsync: createCorrection, isPending: isSending, error } = useCreateCorrection();

  async function submitCorrection(body: CorrectionCreate): Promise<void> {
    const correction = await createCorrection(body).catch(() => null);
    if (correction === null) {
      return;
    }
    const isPending = correction.status === 'pending';
    closeSentForm(t(isPending ? 'requests.form.sent' : 'corrections.form.appliedToast'));
  }

  return { submitCorrection, isSending, error };
}
