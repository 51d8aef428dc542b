import type { TFunction } from 'i18next';
import { z, type ZodType } from 'zod';

import type { ExpenseCreate, ExpenseRead } from '@/api/generated';
import { parseAmount } from '@/lib/amounts';
import { attachmentSchema, getAttachmentKey } from '@/lib/requests/attachments';

const MAX_TOTAL = 10_000;

export const EXPENSE_CATEGORIES = ['travel', 'meals', 'supplies', 'other'] as const;

/** The fields that a receipt reading can fill. */
export const READABLE_FIELDS = ['total', 'currency', 'merchant', 'spentOn'] as const;

export type ReadableField = (typeof READABLE_FIELDS)[number];

export const expenseDraftSchema = z.object({
  receipt: attachmentSchema,
  total: z.string(),
  currency: z.string(),
  merchant: z.string(),
  spentOn: z.string(),
  category: z.enum(EXPENSE_CATEGORIES).nullable(),
  ocrConfidence: z.number().nullable(),
  /** The fields whose value the worker entered. A reading leaves them as they are. */
  enteredFields: z.array(z.enum(READABLE_FIELDS)),
  /** The fields that are marked "Check this". */
  unsureFields: z.array(z.enum(READABLE_FIELDS)),
});

export type ExpenseFormValues = z.infer<typeof expenseDraftSchema>;

export function getExpenseFormValues(
  expense: ExpenseRead | undefined,
  defaultCurrency: string,
): ExpenseFormValues {
  return {
    receipt: expense?.receipt ?? null,
    total: expense?.total ?? '',
    currency: expense?.currency ?? defaultCurrency,
    merchant: expense?.merchant ?? '',
    spentOn: expense?.spentOn ?? '',
    category: expense?.category ?? null,
    ocrConfidence: expense?.ocrConfidence ?? null,
    enteredFields: expense ? [...READABLE_FIELDS] : [],
    unsureFields: [],
  };
}

export function createExpenseSchema(t: TFunction): ZodType<ExpenseCreate, ExpenseFormValues> {
  const totalMessage = t('requests.expense.totalInvalid');
  return expenseDraftSchema
    .extend({
      receipt: attachmentSchema
        .refine(Boolean, t('requests.receipt.required'))
        .transform(getAttachmentKey)
        .pipe(z.string(t('requests.upload.unfinished'))),
      total: z
        .string()
        .transform(parseAmount)
        .pipe(z.string(totalMessage))
        .refine((total) => Number(total) > 0 && Number(total) <= MAX_TOTAL, totalMessage),
      currency: z.string().min(1, t('requests.expense.currencyRequired')),
      merchant: z.string().trim().min(1, t('requests.expense.merchantRequired')),
      spentOn: z.string().min(1, t('requests.form.dateRequired')),
      category: expenseDraftSchema.shape.category.pipe(
        z.enum(EXPENSE_CATEGORIES, t('requests.expense.categoryRequired')),
      ),
    })
    .transform(({ receipt, total, currency, merchant, spentOn, category, ocrConfidence }) => ({
      receiptKey: receipt,
      total,
      currency,
      merchant,
      spentOn,
      category,
      ocrConfidence,
    }));
}
