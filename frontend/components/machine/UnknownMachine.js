import { useEffect, useEffectEvent } from 'react';
import FleetPending from '@/components/fleet/FleetPending';
import EmptyState from '@/components/ui/EmptyState';
import { useStoreValue } from '@/hooks/app/useRuntime';
import { useProblemRefresh } from '@/hooks/attention/useProblems';

/**
 * What Machine Detail shows for an id that the fleet lacks. A push can name a machine that is newer
 * than the cache, or that only the server knows, so it asks both before it reports a failure.
 */
export default function UnknownMachine() {
  const refresh = useProblemRefresh();
  const isFleetLoaded = useStoreValue('fleet', (fleet) => fleet.machines !== null);
  const startRefresh = useEffectEvent(() => refresh.run());
  useEffect(() => startRefresh(), []);

  if (!isFleetLoaded || refresh.result === undefined) return <FleetPending />;
  return (
    <EmptyState
      icon="help"
      tone="neutral"
      title="Machine not found"
      message="Vast.ai does not list this machine for your key. Pull down to check again."
    />
  );
}
