import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';

import { showFieldErrors } from '@/api/field-errors';
import type { RequestBodies } from '@/api/request-operations';
import { useCloseSentForm } from '@/hooks/requests/use-close-sent-form';
import { useSaveRequest } from '@/hooks/requests/use-save-request';
import { type FormDraft, useFormDraft } from '@/hooks/use-form-draft';
import type { OwnRequest, OwnRequestKind } from '@/lib/requests/own-request';

interface RequestFormOptions<Kind extends OwnRequestKind, Values extends FieldValues> {
  kind: Kind;
  /** A pending request to edit, or a rejected one to send again as a new request. */
  request: OwnRequest | undefined;
  /** Tells apart the drafts of one kind. */
  draftName?: string;
  defaultValues: DefaultValues<Values>;
  draftSchema: ZodType<Values>;
  /** Validates the values and converts them to the request's body. */
  schema: ZodType<RequestBodies[Kind], Values>;
}

export interface RequestSubmission {
  kind: OwnRequestKind;
  isEdit: boolean;
  rejectedRequest: OwnRequest | undefined;
  draft: FormDraft;
  isSending: boolean;
  error: unknown;
  submitForm: () => Promise<void>;
}

/** The form state, draft and submission that the three request forms share. */
export function useRequestForm<Kind extends OwnRequestKind, Values extends FieldValues>({
  kind,
  request,
  draftName,
  defaultValues,
  draftSchema,
  schema,
}: RequestFormOptions<Kind, Values>): {
  form: UseFormReturn<Values, unknown, RequestBodies[Kind]>;
  submission: RequestSubmission;
} {
  const { t } = useTranslation();
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const draft = useFormDraft(`${kind}:${request?.id ?? draftName ?? 'new'}`, form, draftSchema);
  // Read once: a rejection that arrives during an edit must not turn Save into a new request.
  const [rejectedRequest] = useState(request?.status === 'rejected' ? request : undefined);
  const editedId = rejectedRequest ? undefined : request?.id;
  const { mutateAsync: saveRequest, isPending: isSending, error } = useSaveRequest(kind, editedId);
  const closeSentForm = useCloseSentForm(draft);
  const isEdit = editedId !== undefined;

  // Awaited, since the callbacks of `mutate` do not run once the worker has left the screen.
  async function sendRequest(body: RequestBodies[Kind]): Promise<void> {
    try {
      await saveRequest(body);
    } catch (sendError) {
      showFieldErrors(sendError, form.setError);
      return;
    }
    closeSentForm(t(isEdit ? 'requests.form.saved' : 'requests.form.sent'));
  }

  const submitForm = form.handleSubmit(sendRequest);
  return {
    form,
    submission: { kind, isEdit, rejectedRequest, draft, isSending, error, submitForm },
  };
}
