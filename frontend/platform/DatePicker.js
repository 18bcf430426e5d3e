import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import Button from '@/components/ui/Button';
import { FIRST_EARNINGS_DATE } from '@/domain/app/dayRange';
import { getLocalDate, formatDateWithYear } from '@/domain/app/formatTime';
import { useTheme } from '@/styles/ThemeContext';

// The native pickers display the phone's time zone, so a calendar date is passed as local noon and
// read back from local fields. A date-time without an offset parses as local time.
const getLocalNoon = (date) => new Date(`${date}T12:00:00`);

/**
 * The native date picker: an inline control on iOS, and a button that opens a dialog on Android.
 * @param {import('@/services/interfaces').DatePickerProps} props
 */
export default function DatePicker({ label, value, maximumDate, onChange }) {
  const theme = useTheme();
  const pickerOptions = {
    mode: 'date',
    value: getLocalNoon(value),
    minimumDate: getLocalNoon(FIRST_EARNINGS_DATE),
    maximumDate: getLocalNoon(maximumDate),
    onValueChange: (_event, time) => onChange(getLocalDate(time)),
  };
  if (Platform.OS === 'android') {
    return (
      <Button
        isCompact
        variant="inset"
        icon="calendar-outline"
        label={formatDateWithYear(value)}
        aria-label={`${label}, ${formatDateWithYear(value)}`}
        onPress={() => DateTimePickerAndroid.open(pickerOptions)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerOptions}
      display="compact"
      accessibilityLabel={label}
      accentColor={theme.accent}
      themeVariant={theme.isDark ? 'dark' : 'light'}
    />
  );
}
