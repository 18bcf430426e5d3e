import { View } from 'react-native';
import { useTheme } from '@/styles/ThemeContext';

/** A horizontal rule inside a card. */
export default function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().divider }} />;
}
