import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';

import { useDrafts } from '@/stores/drafts';

export interface FormDraft {
  isRestored: boolean;
  /** Call after a successful submission. */
  deleteDraft: () => void;
  /** Deletes the draft and returns the form to its default values. */
  resetForm: () => void;
}

/**
 * Restores the values stored under `draftKey` into `form`, and stores each change.
 * `draftSchema` checks only the types of the values: a draft can be incomplete.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  draftKey: string,
  { reset, subscribe }: UseFormReturn<Values, unknown, Output>,
  draftSchema: ZodType<Values>,
): FormDraft {
  const [restoredValues, setRestoredValues] = useState(
    () => draftSchema.safeParse(useDrafts.getState()[draftKey]).data,
  );

  useEffect(() => {
    if (restoredValues) {
      reset(restoredValues, { keepDefaultValues: true });
    }
  }, [reset, restoredValues]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => {
          // Only the edit of a field has a `name`; a reset has none.
          if (name !== undefined) {
            useDrafts.setState({ [draftKey]: values });
          }
        },
      }),
    [subscribe, draftKey],
  );

  function deleteDraft(): void {
    useDrafts.setState({ [draftKey]: undefined });
  }

  function resetForm(): void {
    reset();
    setRestoredValues(undefined);
    deleteDraft();
  }

  return { isRestored: restoredValues !== undefined, deleteDraft, resetForm };
}
