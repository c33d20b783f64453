'use no memo';

import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Parsed> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
}

/** A `Field` bound to a text value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
