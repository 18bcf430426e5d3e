import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '@/styles/ThemeContext';
import { fontFamilies, radii, space } from '@/styles/tokens';
import AppText from './AppText';
import LiveText from './LiveText';

/**
 * A labelled text input with its error beneath. `children` go inside it, on the right.
 * @param {import('react-native').TextInputProps & { label: string, isLabelHidden?: boolean, errorMessage?: string, hint?: string }} props
 */
export default function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  hint,
  children,
  ...inputProps
}) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? theme.accent : theme.border;
  const borderColor = errorMessage ? theme.danger : validBorderColor;

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="overline">{label}</AppText>}
      <View style={[styles.box, { backgroundColor: theme.field, borderColor }]}>
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          disableFullscreenUI
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={theme.secondaryText}
          selectionColor={theme.accent}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: theme.text }]}
        />
        {children}
      </View>
      {errorMessage ? (
        <LiveText variant="caption" color="danger" role="alert">
          {errorMessage}
        </LiveText>
      ) : null}
      {hint && !errorMessage ? <AppText variant="footnote">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
