import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Row } from '../lists/Row';
import { FieldNote, type FieldProps } from './Field';
import {
  type PickerChoice,
  PickerModal,
  type PickerSource,
} from './PickerModal';

export interface PickerFieldProps extends FieldProps, PickerSource {
  placeholder?: string;
  disabled?: boolean;
}

const namesShown = 2;

export function PickerField({
  label,
  error,
  hint,
  placeholder,
  disabled,
  ...picker
}: PickerFieldProps & PickerChoice): ReactElement {
  const [open, setOpen] = useState(false);
  const ids = [picker.value ?? []].flat();
  const names =
    ids.length > namesShown
      ? `${ids.length} chosen`
      : picker.options
          .filter(option => ids.includes(option.id))
          .map(option => option.title)
          .join(', ');
  const shown = names || (placeholder ?? picker.noneLabel ?? 'Choose');
  return (
    <View>
      <Row
        aria-label={`${label}: ${shown}`}
        title={label}
        titleTone={error ? 'danger' : 'default'}
        value={shown}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <FieldNote error={error} hint={hint} />
      <PickerModal
        {...picker}
        title={label}
        visible={open}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}
