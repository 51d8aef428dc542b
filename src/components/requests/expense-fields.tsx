import type { ReactElement, Ref } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { OptionTiles } from '@/components/requests/option-tiles';
import type { ChipProps } from '@/components/ui/chip';
import { DateTimeField } from '@/components/ui/date-time-field';
import { FieldRow } from '@/components/ui/field-row';
import { SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';
import { EXPENSE_CATEGORY_STYLES } from '@/constants/request-styles';
import { MAX_SHORT_TEXT_LENGTH } from '@/constants/text-limits';
import { useCurrencies } from '@/hooks/reference/use-currencies';
import type { ExpenseFormState } from '@/hooks/requests/use-receipt';
import { useFormat } from '@/hooks/use-format';
import { EXPENSE_CATEGORIES, type ReadableField } from '@/lib/requests/expense-form';

interface ReadableFieldState {
  inputRef: Ref<TextInput>;
  enterValue: (value: string) => void;
  props: {
    value: string;
    error: string | undefined;
    chip: ChipProps | undefined;
    accessibilityHint: string | undefined;
  };
}

/** Binds a field that a reading can fill. A value that the worker enters needs no check. */
function useReadableField(form: ExpenseFormState, name: ReadableField): ReadableFieldState {
  const { t } = useTranslation();
  const {
    field: { ref: inputRef, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const [enteredFields, unsureFields] = useWatch({
    control: form.control,
    name: ['enteredFields', 'unsureFields'],
  });
  const isEntered = enteredFields.includes(name);
  const checkLabel = t('requests.expense.checkThis');
  const needsCheck = unsureFields.includes(name) && !isEntered;
  return {
    inputRef,
    enterValue: (enteredValue) => {
      if (!isEntered) {
        form.setValue('enteredFields', [...enteredFields, name]);
      }
      onChange(enteredValue);
    },
    props: {
      value,
      error: fieldState.error?.message,
      accessibilityHint: needsCheck ? checkLabel : undefined,
      chip: needsCheck ? { tone: 'warning', label: checkLabel } : undefined,
    },
  };
}

export function ExpenseFields({ form }: { form: ExpenseFormState }): ReactElement {
  const { t } = useTranslation();
  const { getToday } = useFormat();
  const currencyQuery = useCurrencies();
  const currencies = currencyQuery.data?.items ?? [];
  const { inputRef: totalRef, ...total } = useReadableField(form, 'total');
  const { inputRef: merchantRef, ...merchant } = useReadableField(form, 'merchant');
  const currency = useReadableField(form, 'currency');
  const spentOn = useReadableField(form, 'spentOn');
  const category = useController({ control: form.control, name: 'category' });

  return (
    <>
      <FieldRow>
        <TextField
          {...total.props}
          ref={totalRef}
          label={t('requests.expense.total')}
          placeholder="0.00"
          inputMode="decimal"
          maxLength={12}
          textVariant="heading"
          onChangeText={total.enterValue}
          className={total.props.chip ? 'grow-[8] basis-56' : 'grow-[8] basis-36'}
        />
        <SelectField
          {...currency.props}
          label={t('requests.expense.currency')}
          hint={
            currencyQuery.error && currencies.length === 0
              ? t('requests.expense.currenciesUnavailable')
              : undefined
          }
          text={currency.props.value || undefined}
          choices={currencies.map(({ code, name }) => ({
            value: code,
            label: code,
            subtitle: name,
          }))}
          onChange={currency.enterValue}
          className={currency.props.chip ? 'grow basis-52' : 'grow basis-28'}
        />
      </FieldRow>
      <TextField
        {...merchant.props}
        ref={merchantRef}
        label={t('requests.expense.merchant')}
        placeholder={t('requests.expense.merchantExample')}
        icon="merchant"
        isWrapping
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={MAX_SHORT_TEXT_LENGTH}
        onChangeText={merchant.enterValue}
      />
      <DateTimeField
        {...spentOn.props}
        label={t('requests.expense.date')}
        mode="date"
        maximumDate={getToday()}
        onChange={spentOn.enterValue}
      />
      <OptionTiles
        label={t('requests.expense.category')}
        options={EXPENSE_CATEGORIES.map((value) => ({
          value,
          label: t(`requests.expense.categories.${value}`),
          icon: EXPENSE_CATEGORY_STYLES[value].icon,
        }))}
        value={category.field.value}
        error={category.fieldState.error?.message}
        onChange={category.field.onChange}
      />
    </>
  );
}
