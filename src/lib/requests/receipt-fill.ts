import type { ReceiptField, ReceiptReadingRead } from '@/api/generated';
import {
  type ExpenseFormValues,
  READABLE_FIELDS,
  type ReadableField,
} from '@/lib/requests/expense-form';

const READING_FIELDS: Record<ReadableField, ReceiptField> = {
  total: 'total',
  currency: 'currency',
  merchant: 'merchant',
  spentOn: 'date',
};

export function hasReadValues(reading: ReceiptReadingRead): boolean {
  return Object.values(READING_FIELDS).some((field) => reading[field] !== null);
}

/**
 * Returns `values` with `reading` in each field that the worker has not filled in.
 * A null `reading` empties those fields, so that no value of a replaced receipt remains.
 */
export function fillFromReading(
  values: ExpenseFormValues,
  reading: ReceiptReadingRead | null,
  defaultCurrency: string,
): ExpenseFormValues {
  const filledValues: ExpenseFormValues = {
    ...values,
    ocrConfidence: reading?.confidence ?? null,
    enteredFields: values.enteredFields.filter((field) => values[field] !== ''),
    unsureFields: [],
  };
  for (const field of READABLE_FIELDS) {
    if (!filledValues.enteredFields.includes(field)) {
      filledValues[field] = reading?.[READING_FIELDS[field]] ?? '';
      if (reading?.unsureFields.includes(READING_FIELDS[field])) {
        filledValues.unsureFields.push(field);
      }
    }
  }
  return { ...filledValues, currency: filledValues.currency || defaultCurrency };
}
