import { StyleSheet, View } from 'react-native';
import { layout } from '@/styles/layout';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/**
 * A row of a `RowGroup`. `children` go on the right; a pressable row without any shows a chevron.
 * @param {{ icon?: string, tone?: import('@/styles/tokens').Tone, title: string, caption?: import('react').ReactNode, onPress?: () => void, children?: import('react').ReactNode }} props
 */
export default function ListRow({ icon, tone, title, caption, onPress, children, ...rowProps }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container {...rowProps} onPress={onPress} style={[layout.row, styles.row]}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={layout.fill}>
        <AppText variant="label">{title}</AppText>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </View>
      {children ?? (onPress && <Icon name="chevron-forward" size={18} />)}
    </Container>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 56, paddingVertical: 10 } });
