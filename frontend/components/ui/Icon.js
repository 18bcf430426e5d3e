import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@/styles/ThemeContext';

/**
 * A decorative Ionicons glyph. `color` names a theme colour or a tone.
 * @param {{ name: string, size?: number, color?: string }} props
 */
export default function Icon({ name, size = 20, color = 'secondaryText' }) {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={theme[color] ?? theme.tints[color].color}
    />
  );
}
