import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { SwitchRow, type SwitchRowProps } from '../lists/SwitchRow';
import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';
import { PickerField, type PickerFieldProps } from './PickerField';
import { TextField, type TextFieldProps } from './TextField';

/** A field's props, with its value and error taken from a react-hook-form form. */
type Bound<Values extends FieldValues, Output, Props> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, TextFieldProps>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormPicker<Values extends FieldValues, Output>({
  control,
  name,
  multiple,
  ...props
}: Bound<
  Values,
  Output,
  PickerFieldProps & { multiple?: boolean }
>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const shared = {
    ...props,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
  return multiple ? (
    <PickerField {...shared} multiple value={field.value ?? []} />
  ) : (
    <PickerField {...shared} value={field.value || null} />
  );
}

export function FormDateTime<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, DateTimeFieldProps>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...props}
      value={field.value || null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, SwitchRowProps>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <SwitchRow {...props} value={!!field.value} onChange={field.onChange} />
  );
}
