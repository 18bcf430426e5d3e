import AcknowledgementBanner from '@/components/alerts/AcknowledgementBanner';
import CauseList from '@/components/attention/CauseList';
import FleetPending from '@/components/fleet/FleetPending';
import RefreshFailureBanner from '@/components/fleet/RefreshFailureBanner';
import Age from '@/components/ui/Age';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { describeLoss } from '@/domain/attention/describeCause';
import { useStoreValue } from '@/hooks/app/useRuntime';
import { useCauses, useProblemRefresh } from '@/hooks/attention/useProblems';

function Subtitle({ causes, fetchedAt }) {
  const loss = describeLoss(causes);
  return (
    <>
      {loss && `${loss} (estimate)\n`}Updated <Age time={fetchedAt} />
    </>
  );
}

/** What is wrong with the fleet now, worst first. */
export default function AttentionScreen() {
  const fetchedAt = useStoreValue('fleet', (fleet) => fleet.fetchedAt);
  const causes = useCauses();
  return (
    <Screen refresh={useProblemRefresh()}>
      <ScreenHeader
        hasBackButton
        title="Needs attention"
        subtitle={fetchedAt && <Subtitle causes={causes} fetchedAt={fetchedAt} />}
      />
      <RefreshFailureBanner />
      <AcknowledgementBanner />
      {fetchedAt ? <CauseList causes={causes} /> : <FleetPending />}
    </Screen>
  );
}
