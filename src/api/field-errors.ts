import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { getRefusal } from '@/api/errors';

/** Shows each entry of a refusal's `fields` beside the form field of the same name. */
export function showFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
): void {
  for (const [name, message] of Object.entries(getRefusal(error)?.fields ?? {})) {
    setError(name as FieldPath<Values>, { message });
  }
}
