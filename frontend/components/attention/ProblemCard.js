import { MINUTE_MS } from '@rackyield/core';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Figure from '@/components/ui/Figure';
import IconTile from '@/components/ui/IconTile';
import Inset from '@/components/ui/Inset';
import { describeProblem } from '@/domain/attention/describeProblem';
import { getLiveMachines } from '@/domain/fleet/fleet';
import { formatMoney } from '@/domain/app/formatNumber';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useFleet } from '@/hooks/fleet/useFleet';
import { layout } from '@/styles/layout';
import { KIND_APPEARANCES } from './kindAppearances';

/**
 * One problem: what it is, for how long, what it puts at risk and what to do. `children` are its
 * buttons.
 * @param {{ problem: import('@/domain/attention/problems').RankedProblem, machine: import('@/domain/fleet/fleet').LiveMachine, style?: import('react-native').ViewStyle, children?: import('react').ReactNode }} props
 */
export default function ProblemCard({ problem, machine, style, children }) {
  const fleet = getLiveMachines(useFleet());
  const currentTime = useCurrentTime(MINUTE_MS);
  const text = describeProblem(problem, { machine, fleet, currentTime });
  const risk = formatMoney(problem.dailyRiskDollars, 0);
  return (
    <Card testID="problem-card" style={style}>
      <View style={layout.row}>
        <IconTile {...KIND_APPEARANCES[problem.kind]} />
        <View style={layout.fill}>
          <AppText variant="label" role="heading">
            {text.title}
          </AppText>
          {text.fact && (
            <AppText variant="caption" selectable>
              {text.fact}
            </AppText>
          )}
          {text.duration && <AppText variant="caption">{text.duration}</AppText>}
        </View>
        {problem.dailyRiskDollars > 0 && (
          <View accessible aria-label={`An estimated ${risk} a day at risk`} style={layout.end}>
            <Figure value={risk} unit="/day" />
            <AppText variant="caption">est. at risk</AppText>
          </View>
        )}
      </View>
      <Inset style={styles.advice}>
        <AppText variant="caption">{text.advice}</AppText>
      </Inset>
      {children}
    </Card>
  );
}

// Growing aligns the buttons of cards that share a row.
const styles = StyleSheet.create({ advice: { flexGrow: 1, justifyContent: 'center' } });
