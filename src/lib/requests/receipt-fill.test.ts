import { buildExpense, buildReceiptReading } from '@test/builders/request';

import { type ExpenseFormValues, getExpenseFormValues } from '@/lib/requests/expense-form';
import { fillFromReading } from '@/lib/requests/receipt-fill';

function buildValues(overrides: Partial<ExpenseFormValues> = {}) {
  return { ...getExpenseFormValues(undefined, 'EUR'), ...overrides };
}

test('the receipt’s currency replaces the default one', () => {
  const reading = buildReceiptReading({ currency: 'GBP' });

  expect(fillFromReading(buildValues(), reading, 'EUR').currency).toBe('GBP');
});

test('a receipt without a currency keeps the default one', () => {
  expect(fillFromReading(buildValues(), buildReceiptReading(), 'EUR').currency).toBe('EUR');
});

test('a chosen currency is kept even when it is the default one', () => {
  const values = buildValues({ enteredFields: ['currency'] });
  const reading = buildReceiptReading({ currency: 'GBP' });

  expect(fillFromReading(values, reading, 'EUR').currency).toBe('EUR');
});

test('a field that was typed in and emptied again is filled', () => {
  const values = buildValues({ total: '', enteredFields: ['total'] });
  const reading = buildReceiptReading({ total: '42.50' });

  expect(fillFromReading(values, reading, 'EUR').total).toBe('42.50');
});

test('an unsure field is marked unless the worker entered it', () => {
  const values = buildValues({ total: '40', enteredFields: ['total'] });
  const reading = buildReceiptReading({ date: '2027-01-05', unsureFields: ['total', 'date'] });

  expect(fillFromReading(values, reading, 'EUR').unsureFields).toEqual(['spentOn']);
});

test('a null reading empties the values of an earlier reading', () => {
  const values = buildValues({ total: '42.50', currency: 'GBP', unsureFields: ['total'] });

  expect(fillFromReading(values, null, 'EUR')).toEqual(buildValues());
});

test('a new photo for a sent expense changes none of its fields', () => {
  const values = getExpenseFormValues(buildExpense(), 'EUR');

  expect(fillFromReading(values, buildReceiptReading({ total: '9.99' }), 'EUR')).toEqual(values);
});
