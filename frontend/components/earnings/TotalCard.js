import { View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { layout } from '@/styles/layout';
import ComponentBreakdown from './ComponentBreakdown';
import SectionFigure from './SectionFigure';
import SectionPlaceholder from './SectionPlaceholder';

const BREAKDOWN_HEIGHT = 58;

/**
 * A total and its components. Without `amounts` it is loading, or has failed if `error` is set.
 * @param {object} props
 * @param {string} props.title
 * @param {import('@/domain/earnings/earnings').Amounts | null} props.amounts
 * @param {Error | null} props.error
 * @param {string} props.failureText
 * @param {string} props.testID
 * @param {import('react').ReactNode} [props.children] Follows the components.
 */
export default function TotalCard({ title, amounts, error, failureText, testID, children }) {
  return (
    <Card testID={testID}>
      <View accessible style={layout.spread}>
        <AppText variant="overline">{title}</AppText>
        <SectionFigure variant="figure" amount={amounts?.total} isLoading={!amounts && !error} />
      </View>
      {amounts ? (
        <ComponentBreakdown amounts={amounts} />
      ) : (
        <SectionPlaceholder error={error} failureText={failureText} height={BREAKDOWN_HEIGHT} />
      )}
      {children}
    </Card>
  );
}
