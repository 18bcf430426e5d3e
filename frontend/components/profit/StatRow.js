import { StyleSheet, View } from 'react-native';
import Stat from '@/components/ui/Stat';
import { layout } from '@/styles/layout';

/**
 * Three figures in columns that align from row to row, and wrap when the text is large.
 * @param {{ stats: { label: string, value: string, unit?: string, color?: string }[] }} props
 */
export default function StatRow({ stats }) {
  return (
    <View style={layout.spread}>
      {stats.map((stat) => (
        <Stat key={stat.label} {...stat} style={styles.stat} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stat: { minWidth: '27%' } });
