import { View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import Inset from '@/components/ui/Inset';
import { describeConsequences } from '@/domain/attention/describeCause';
import { useCauseText } from '@/hooks/attention/useCauseText';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import CauseActions from './CauseActions';
import CauseHeading from './CauseHeading';
import { getKindAppearance } from './kindAppearances';
import MachineChips from './MachineChips';

function Consequence({ kind, predicate, summary, advice }) {
  const { icon, tone } = getKindAppearance({ kind });
  return (
    <View style={layout.row}>
      <Icon name={icon} size={16} color={tone} />
      <View style={layout.fill}>
        <AppText variant="smallLabel">{describeConsequences([{ predicate }])}</AppText>
        <AppText variant="caption">{[summary, advice].filter(Boolean).join('. ')}</AppText>
      </View>
    </View>
  );
}

/**
 * One cause in full: what it is, what it costs, what it has led to and what to do.
 * @param {{ cause: import('@/domain/attention/causes').Cause, isOnMachineScreen?: boolean }} props
 */
export default function CauseCard({ cause, isOnMachineScreen = false }) {
  const { title, summary, advice, consequences } = useCauseText(cause);
  return (
    <Card testID="problem-card">
      <View style={layout.row}>
        <CauseHeading cause={cause} title={title} summary={summary} />
      </View>
      {!isOnMachineScreen && <MachineChips machines={cause.machines} />}
      <AppText variant="caption">{advice}</AppText>
      {consequences.length > 0 && (
        <Inset style={{ gap: space.md }}>
          {consequences.map((consequence) => (
            <Consequence key={consequence.kind} {...consequence} />
          ))}
        </Inset>
      )}
      <CauseActions cause={cause} isOnMachineScreen={isOnMachineScreen} />
    </Card>
  );
}
