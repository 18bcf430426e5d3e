import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import TextButton from '@/components/ui/TextButton';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

/**
 * A card whose heading has a text button on the right.
 * @param {{ title: string, action: { label: string, onPress: () => void }, testID: string, children: import('react').ReactNode }} props
 */
export default function ProfitCard({ title, action, testID, children }) {
  return (
    <Card testID={testID} style={styles.card}>
      <View style={[layout.row, styles.header]}>
        <AppText variant="overline" role="heading" style={layout.fill}>
          {title}
        </AppText>
        <TextButton {...action} style={styles.action} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  header: { marginBottom: -space.md },
  action: { marginHorizontal: -space.sm },
});
