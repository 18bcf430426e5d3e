import { HISTORY_RANGES } from '@rackyield/core';
import { useState } from 'react';
import HistoryPanel from '@/components/history/HistoryPanel';
import HistoryPlaceholder from '@/components/history/HistoryPlaceholder';
import LockedFeature from '@/components/premium/LockedFeature';
import Banner from '@/components/ui/Banner';
import ChoiceChips from '@/components/ui/ChoiceChips';
import { findLastSampledIndex } from '@/domain/history/historySeries';
import { findGpuMarket } from '@/domain/market/market';
import { useIsPremium } from '@/hooks/app/useRuntime';
import { useServerHistory } from '@/hooks/history/useServerHistory';
import { useMarketHistory } from '@/hooks/market/useMarketHistory';

const RANGE_OPTIONS = HISTORY_RANGES.map((value) => ({ value, label: value.replace(/\D/, ' $&') }));

function MachineHistory({ machine }) {
  const [range, setRange] = useState('7d');
  const query = useServerHistory({ range, machineId: machine.id });
  const { history, fetchedAt } = query;
  const { response: markets = [] } = useMarketHistory(range, { isEnabled: query.isRegistered });
  return (
    <>
      {query.isRegistered && (
        <ChoiceChips label="Period" options={RANGE_OPTIONS} value={range} onChange={setRange} />
      )}
      {history && query.hasFailed && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="Newer history did not load"
          action={{ label: 'Retry', ...query.retry }}
        />
      )}
      {history && findLastSampledIndex(history) >= 0 ? (
        // The cursor is an index, so it ends with the axis that it belongs to.
        <HistoryPanel
          key={`${range} ${history.startsAt}`}
          history={history}
          fetchedAt={fetchedAt}
          market={findGpuMarket(markets, machine.gpuName)}
        />
      ) : (
        <HistoryPlaceholder query={query} />
      )}
    </>
  );
}

/**
 * What the server recorded of a machine.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function HistorySection({ machine }) {
  if (useIsPremium()) return <MachineHistory machine={machine} />;
  return (
    <LockedFeature
      icon="analytics"
      title="See what happened, and when"
      message="Premium charts this machine’s rentals, reliability, temperature and price, with every outage marked. There is nothing to install."
    />
  );
}
