import { View } from 'react-native';

/** A test picks with `fireEvent(picker, 'valueChange', event, date)`, or from `open`'s options. */
export default function DateTimePicker(props: object) {
  return <View testID="date-time-picker" {...props} />;
}

export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn() };
