import { View } from 'react-native';
import AppText from '@/components/ui/AppText';
import FigureAge from './FigureAge';
import SectionFigure from './SectionFigure';

/**
 * A label over an amount and its age. Without `fetchedAt` or `error` it is loading.
 * @param {{ label: string, amount?: string | null, fetchedAt?: string, error?: Error | null, color?: string, testID: string }} props
 */
export default function DatedStat({ label, amount, fetchedAt, error, color, testID }) {
  return (
    <View accessible testID={testID} style={{ gap: 2, alignSelf: 'flex-start' }}>
      <AppText variant="footnote">{label}</AppText>
      <SectionFigure amount={amount} isLoading={!fetchedAt && !error} color={color} />
      <FigureAge fetchedAt={fetchedAt} prefix="" />
    </View>
  );
}
