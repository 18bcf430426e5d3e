import { useNavigation } from '@react-navigation/native';
import Banner from '@/components/ui/Banner';
import { useProblemRefresh, useServerProblemStatus } from '@/hooks/attention/useProblems';
import { useIsPremium } from '@/hooks/app/useRuntime';

/** Says which problems are not being checked, so that a short list is not read as complete. */
export default function CoverageNotice() {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const status = useServerProblemStatus();
  const refresh = useProblemRefresh();
  if (!isPremium) {
    return (
      <Banner
        tone="info"
        icon="diamond"
        title="The free plan checks your live machine"
        message="Premium checks them all, and finds idle and missing GPUs."
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  if (status === 'notRegistered') {
    return (
      <Banner
        tone="info"
        icon="notifications"
        title="Turn on alerts to find more"
        message="Idle machines and missing GPUs need round-the-clock checks."
        onPress={() => navigation.popTo('Tabs', { screen: 'Alerts' })}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title="Some checks are out of date"
        message="Idle machines and missing GPUs could not be checked."
        action={{ label: 'Retry', onPress: refresh.run, isBusy: refresh.isPending }}
      />
    );
  }
  return null;
}
