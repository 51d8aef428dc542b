import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Choice } from '@/components/ui/choice-row';
import { PickerField, type PickerFieldProps } from '@/components/ui/picker-field';
import { SelectSheet } from '@/components/ui/select-sheet';

interface SelectFieldProps<Value> extends Omit<PickerFieldProps, 'onPress'> {
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string | number>({
  choices,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        text={choices.find((choice) => choice.value === value)?.label}
        placeholder={t('common.choose')}
        onPress={() => {
          setIsOpen(true);
        }}
        {...fieldProps}
      />
      <SelectSheet
        isOpen={isOpen}
        onClose={() => {
          setIsOpen(false);
        }}
        title={fieldProps.label}
        choices={choices}
        selectedValues={value === null ? [] : [value]}
        onSelect={onChange}
      />
    </>
  );
}
