import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { KeyboardScanner } from './KeyboardScanner';

const onScan = jest.fn();
const field = () =>
  screen.queryByLabelText('Barcode scanner input', {
    includeHiddenElements: true,
  });

let text = '';
function type(keys: string, msPerKey: number) {
  for (const key of keys) {
    jest.advanceTimersByTime(msPerKey);
    fireEvent.changeText(field(), (text += key));
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  onScan.mockClear();
  text = '';
  render(<KeyboardScanner active onScan={onScan} />);
});

test('Enter or Tab ends a scan, however short or slow', () => {
  type('A1', 200);
  fireEvent(field(), 'submitEditing');
  type('B2\t', 5);
  fireEvent(field(), 'submitEditing');
  expect(onScan.mock.calls).toEqual([[['A1']], [['B2']]]);
});

test('quiet ends a fast burst, and stray keys are forgotten', () => {
  type('hello', 200);
  jest.advanceTimersByTime(2000);
  type('CAM-001', 5);
  jest.advanceTimersByTime(200);
  expect(onScan.mock.calls).toEqual([[['CAM-001']]]);
});

test('takes the focus back only when no other field has it', () => {
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput');
  focused.mockReturnValue({} as any);
  jest.advanceTimersByTime(1000);
  expect(focus).not.toHaveBeenCalled();

  focused.mockRestore();
  jest.advanceTimersByTime(1000);
  expect(focus).toHaveBeenCalled();
});

test('leaves the keyboard alone when inactive', () => {
  screen.rerender(<KeyboardScanner active={false} onScan={onScan} />);
  expect(field()).toBeNull();
});
