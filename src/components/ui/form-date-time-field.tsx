import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { DateTimeField, type DateTimeFieldProps } from '@/components/ui/date-time-field';

interface FormDateTimeFieldProps<Values extends FieldValues, Output> extends Omit<
  DateTimeFieldProps,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** A field to validate again when this one changes. */
  dependentName?: FieldPath<Values>;
}

/** A `DateTimeField` bound to one string value of a react-hook-form form. */
export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  dependentName,
  ...fieldProps
}: FormDateTimeFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  return (
    <DateTimeField
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...fieldProps}
    />
  );
}
