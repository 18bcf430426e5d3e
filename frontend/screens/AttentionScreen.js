import { View } from 'react-native';
import ProblemList from '@/components/attention/ProblemList';
import FleetPending from '@/components/fleet/FleetPending';
import RefreshFailureBanner from '@/components/fleet/RefreshFailureBanner';
import Screen from '@/components/ui/Screen';
import ScreenFrame from '@/components/ui/ScreenFrame';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { describeRisk } from '@/domain/attention/describeProblem';
import { summarizeProblems } from '@/domain/attention/problems';
import { useProblems } from '@/hooks/attention/useProblems';
import { useStoreValue } from '@/hooks/app/useRuntime';
import { layout } from '@/styles/layout';

/** The fleet's problems, by severity and then by revenue at risk. */
export default function AttentionScreen() {
  const isFleetLoaded = useStoreValue('fleet', (fleet) => fleet.machines !== null);
  const problems = useProblems();
  const risk = describeRisk(summarizeProblems(problems).dailyRiskDollars);
  const header = (
    <View style={layout.stack}>
      <ScreenHeader hasBackButton title="Needs attention" subtitle={risk && `${risk} (estimate)`} />
      <RefreshFailureBanner />
    </View>
  );
  if (!isFleetLoaded) {
    return (
      <Screen>
        {header}
        <FleetPending />
      </Screen>
    );
  }
  return (
    <ScreenFrame>
      <ProblemList problems={problems} header={header} />
    </ScreenFrame>
  );
}
