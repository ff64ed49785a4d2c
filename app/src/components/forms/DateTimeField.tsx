import { type ReactElement, useState } from 'react';

import { IconButton } from '../controls/Button';
import { DateInput } from './DateInput';
import type { DateMode } from './dateValue';
import { Field, type FieldProps } from './Field';

export interface DateTimeFieldProps extends FieldProps {
  mode?: DateMode;
  value: string | null;
  onChange: (value: string | null) => void;
  /** Adds a button that clears it. */
  nullable?: boolean;
}

export function DateTimeField({
  mode = 'datetime',
  value,
  onChange,
  nullable,
  ...field
}: DateTimeFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Field {...field} focused={focused}>
      <DateInput
        label={field.label}
        onFocusChange={setFocused}
        {...{ mode, value, onChange }}
      />
      {nullable && !!value && (
        <IconButton
          icon="close-circle"
          label={`Clear ${field.label}`}
          tone="secondary"
          onPress={() => onChange(null)}
        />
      )}
    </Field>
  );
}
