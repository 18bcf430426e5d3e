import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '@/styles/ThemeContext';
import { MIN_TOUCH_SIZE, radii, space, textStyles } from '@/styles/tokens';

const isCalendarDate = (text) => new Date(text).toJSON()?.slice(0, 10) === text;

/**
 * Stands in for the native date picker. Like it, it reports only dates up to `maximumDate`.
 * @param {import('@/services/interfaces').DatePickerProps} props
 */
export function TextDatePicker({ label, value, maximumDate, onChange }) {
  const theme = useTheme();
  const [incompleteText, setIncompleteText] = useState(null);

  function handleChangeText(text) {
    const isAccepted = isCalendarDate(text) && text <= maximumDate;
    setIncompleteText(isAccepted ? null : text);
    if (isAccepted) onChange(text);
  }

  return (
    <TextInput
      accessibilityLabel={label}
      value={incompleteText ?? value}
      placeholder="YYYY-MM-DD"
      onChangeText={handleChangeText}
      onBlur={() => setIncompleteText(null)}
      style={[
        styles.input,
        { color: theme.text, backgroundColor: theme.field, borderColor: theme.border },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.label,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
