import { View } from 'react-native';
import Figure from '@/components/ui/Figure';
import SkeletonBar from '@/components/ui/SkeletonBar';
import { formatMoney } from '@/domain/app/formatNumber';
import { textStyles } from '@/styles/tokens';

/**
 * An amount, a skeleton of the same height while it loads, or a dash if it is unavailable.
 * @param {{ amount?: string | null, isLoading: boolean, variant?: keyof typeof textStyles, color?: string }} props
 */
export default function SectionFigure({ amount, isLoading, variant = 'value', color }) {
  if (!isLoading) return <Figure value={formatMoney(amount)} variant={variant} color={color} />;
  const { fontSize, lineHeight } = textStyles[variant];
  return (
    <View
      role="progressbar"
      aria-label="Loading"
      style={{ height: lineHeight, justifyContent: 'center' }}
    >
      <SkeletonBar width={fontSize * 5} height={fontSize * 0.85} />
    </View>
  );
}
