import AppText from '@/components/ui/AppText';
import TextField from '@/components/ui/TextField';
import { space } from '@/styles/tokens';

/**
 * A numeric field with its unit. Takes the props of `TextField`.
 * @param {import('react-native').TextInputProps & { label: string, unit: string }} props
 */
export default function CostField({ unit, ...fieldProps }) {
  return (
    <TextField inputMode="decimal" {...fieldProps}>
      <AppText variant="caption" maxFontSizeMultiplier={1.4} style={{ marginRight: space.md }}>
        {unit}
      </AppText>
    </TextField>
  );
}
