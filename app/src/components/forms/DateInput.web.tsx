import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';

import { useTheme } from '@app/theme';

import { type DateInputProps, dateValue } from './dateValue';
import { inputStyle } from './Field';

const inputs = {
  date: { type: 'date', format: 'YYYY-MM-DD', max: '9999-12-31' },
  datetime: {
    type: 'datetime-local',
    format: 'YYYY-MM-DDTHH:mm',
    max: '9999-12-31T23:59',
  },
};

export function DateInput({
  label,
  mode,
  value,
  onChange,
  onFocusChange,
}: DateInputProps): ReactElement {
  const { colors } = useTheme();
  const { format, ...attributes } = inputs[mode];
  // A year passes through 0002 and 0020 as it is typed; rewriting it would move the caret.
  const [typed, setTyped] = useState<{ text: string; value: string | null }>();
  const formatted = value ? dayjs(value).format(format) : '';

  function change(text: string): void {
    const complete = text !== '' && !text.startsWith('0');
    const next = complete ? dateValue(dayjs(text).toDate(), mode) : null;
    setTyped({ text, value: next });
    onChange(next);
  }

  return (
    <input
      {...attributes}
      aria-label={label}
      value={typed?.value === value ? typed.text : formatted}
      onChange={event => change(event.target.value)}
      onFocus={() => onFocusChange?.(true)}
      onBlur={() => onFocusChange?.(false)}
      style={{ ...style, color: value ? colors.text : colors.secondary }}
    />
  );
}

const style = {
  ...inputStyle,
  background: 'none',
  border: 0,
  marginRight: 8,
  padding: 0,
};
