import { View } from 'react-native';
import AppText from '@/components/ui/AppText';
import TextField from '@/components/ui/TextField';
import { space } from '@/styles/tokens';

/**
 * A numeric field with its unit, above the value as understood. Takes the props of `TextField`.
 * @param {import('react-native').TextInputProps & { label: string, unit: string, hint?: string, valueMessage?: string, errorMessage?: string }} props
 */
export default function CostField({ unit, hint, valueMessage, ...fieldProps }) {
  return (
    <View style={{ gap: space.sm }}>
      <TextField inputMode="decimal" {...fieldProps}>
        <AppText variant="caption" maxFontSizeMultiplier={1.4} style={{ marginRight: space.md }}>
          {unit}
        </AppText>
      </TextField>
      {!fieldProps.errorMessage && (valueMessage || hint) ? (
        <AppText variant="footnote">
          {valueMessage && (
            <AppText variant="chip" color="text">
              {valueMessage}
            </AppText>
          )}
          {valueMessage && hint && ' '}
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
