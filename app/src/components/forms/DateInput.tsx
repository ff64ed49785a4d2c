import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { sizes, space } from '@app/theme';

import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';
import { type DateInputProps, dateValue } from './dateValue';

export function DateInput({
  label,
  mode,
  value,
  onChange,
}: DateInputProps): ReactElement {
  const date = value ? dayjs(value).toDate() : new Date();
  const choose = (_: unknown, chosen: Date): void =>
    onChange(dateValue(chosen, mode));

  if (Platform.OS === 'ios' && value) {
    return (
      <View style={styles.compact}>
        <DateTimePicker
          accessibilityLabel={label}
          display="compact"
          mode={mode}
          value={date}
          onValueChange={choose}
        />
      </View>
    );
  }

  // Android asks for the day and the time in two dialogs.
  function askTime(_: unknown, day: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: day,
      onValueChange: choose,
    });
  }

  function open(): void {
    if (Platform.OS === 'ios') return onChange(dateValue(date, mode));
    DateTimePickerAndroid.open({
      mode: 'date',
      value: date,
      onValueChange: mode === 'date' ? choose : askTime,
    });
  }

  const shown = value
    ? date.toLocaleString(undefined, {
        dateStyle: 'medium',
        timeStyle: mode === 'date' ? undefined : 'short',
      })
    : 'Choose';
  return (
    <Touchable
      aria-label={`${label}: ${shown}`}
      onPress={open}
      style={styles.button}
    >
      <Text tone={value ? 'default' : 'tint'}>{shown}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  compact: { alignItems: 'flex-start', flex: 1, paddingVertical: space.md },
  button: { flex: 1, justifyContent: 'center', minHeight: sizes.target },
});
