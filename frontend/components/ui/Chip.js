import { StyleSheet } from 'react-native';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { radii } from '@/styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Tinted from './Tinted';

/**
 * A tinted pill that states a status.
 * @param {{ label: string, tone: import('@/styles/tokens').Tone, icon?: string }} props
 */
export default function Chip({ label, tone, icon }) {
  const { color } = useTheme().tints[tone];
  return (
    <Tinted tone={tone} style={[layout.tightRow, styles.chip]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <AppText variant="chip" style={{ color }} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Tinted>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radii.pill, paddingHorizontal: 10, paddingVertical: 4 },
});
