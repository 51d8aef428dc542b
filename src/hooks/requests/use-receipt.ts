import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import type { LocalFile } from '@/adapters/files';
import type { ExpenseCreate, FileRead, ReceiptReadingRead } from '@/api/generated';
import { type ReceiptStatus, useReceiptReading } from '@/hooks/requests/use-receipt-reading';
import { type FormAttachment, getAttachmentKey } from '@/lib/requests/attachments';
import { type ExpenseFormValues, READABLE_FIELDS } from '@/lib/requests/expense-form';
import { fillFromReading } from '@/lib/requests/receipt-fill';

const FILLED_NAMES = [
  ...READABLE_FIELDS,
  'ocrConfidence',
  'enteredFields',
  'unsureFields',
] as const;

export type ExpenseFormState = UseFormReturn<ExpenseFormValues, unknown, ExpenseCreate>;

export interface Receipt {
  attachment: FormAttachment | null;
  error: string | undefined;
  status: ReceiptStatus;
  attachPhoto: (photo: LocalFile) => void;
  completeUpload: (file: FileRead) => void;
}

/** Takes the expense form's receipt from a photo through its upload to the filled fields. */
export function useReceipt(form: ExpenseFormState, defaultCurrency: string): Receipt {
  const { field, fieldState, formState } = useController({
    control: form.control,
    name: 'receipt',
  });
  const [uploadedKey, setUploadedKey] = useState<string | null>(null);

  function fillFields(reading: ReceiptReadingRead | null): void {
    const filledValues = fillFromReading(form.getValues(), reading, defaultCurrency);
    for (const name of FILLED_NAMES) {
      form.setValue(name, filledValues[name], { shouldValidate: formState.isSubmitted });
    }
  }

  // A receipt that comes with a draft or an edited expense has been read before.
  const isNewUpload = getAttachmentKey(field.value) === uploadedKey;
  const status = useReceiptReading(isNewUpload ? uploadedKey : null, fillFields);

  return {
    attachment: field.value,
    error: fieldState.error?.message,
    status,
    attachPhoto: (photo) => {
      fillFields(null);
      field.onChange(photo);
    },
    completeUpload: (file) => {
      setUploadedKey(file.key);
      field.onChange(file);
    },
  };
}
