import { useNavigation } from '@react-navigation/native';
import Banner from '@/components/ui/Banner';
import { describeRisk } from '@/domain/attention/describeProblem';
import { formatCount } from '@/domain/app/formatNumber';
import { summarizeProblems } from '@/domain/attention/problems';
import { useProblems } from '@/hooks/attention/useProblems';

/** Fleet's link to Needs attention. Renders nothing without a problem. */
export default function AttentionBanner() {
  const navigation = useNavigation();
  const { machineCount, dailyRiskDollars } = summarizeProblems(useProblems());
  if (machineCount === 0) return null;
  const verb = machineCount === 1 ? 'needs' : 'need';
  return (
    <Banner
      tone="warning"
      icon="warning"
      title={`${formatCount(machineCount, 'machine')} ${verb} attention`}
      message={describeRisk(dailyRiskDollars) ?? 'See what to do'}
      onPress={() => navigation.navigate('Attention')}
    />
  );
}
