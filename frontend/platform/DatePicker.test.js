import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DatePicker from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@/components/ui/Icon', () => () => null);

function openNativePicker(onChange) {
  render(
    <DatePicker
      label="Start date"
      value="2028-02-29"
      maximumDate="2028-03-05"
      onChange={onChange}
    />,
  );
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole('button', { name: 'Start date, Feb 29, 2028' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the native picker receives the dates as local noon', () => {
  expect(openNativePicker()).toMatchObject({
    mode: 'date',
    value: new Date(2028, 1, 29, 12),
    maximumDate: new Date(2028, 2, 5, 12),
  });
});

test.each([0, 23])('a choice at local hour %i is reported as its local date', (hour) => {
  const onChange = jest.fn();

  openNativePicker(onChange).onValueChange({}, new Date(2028, 0, 31, hour));

  expect(onChange).toHaveBeenCalledWith('2028-01-31');
});
