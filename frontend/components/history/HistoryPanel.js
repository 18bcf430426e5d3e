import { MINUTE_MS } from '@rackyield/core';
import { use, useRef } from 'react';
import { View } from 'react-native';
import Age from '@/components/ui/Age';
import AppText from '@/components/ui/AppText';
import Columns from '@/components/ui/Columns';
import { ScrollToViewContext } from '@/components/ui/ScrollToViewContext';
import { listOutages, listPriceChanges } from '@/domain/history/historyChanges';
import {
  findLastSampledIndex,
  formatInterval,
  getAxisLabels,
} from '@/domain/history/historySeries';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useChartCursor, useCursorIndex } from '@/hooks/charts/useChartCursor';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import HistoryChangeList from './HistoryChangeList';
import {
  AskingPriceChart,
  ReliabilityChart,
  RentedGpusChart,
  TemperatureChart,
} from './historyCharts';

function CursorTime({ plot: { history, cursor } }) {
  const index = useCursorIndex(cursor) ?? findLastSampledIndex(history);
  return <AppText variant="smallLabel">{formatInterval(history, index)}</AppText>;
}

/**
 * The four charts of one response, with one cursor, and its outages and price changes.
 * @param {{ history: import('@/domain/history/historySeries').MachineHistory, fetchedAt: string, market?: import('@rackyield/core').GpuMarketHistory }} props
 */
export default function HistoryPanel({ history, fetchedAt, market }) {
  const cursor = useChartCursor();
  const axisLabels = getAxisLabels(history, useCurrentTime(MINUTE_MS));
  const outages = listOutages(history);
  const priceChanges = listPriceChanges(history);
  const plot = { history, cursor, outages, axisLabels };
  const hasGaps = history.series.totalSamples.slice(0, -1).includes(null);
  const scrollToView = use(ScrollToViewContext);
  const rentalsChartRef = useRef(null);
  const priceChartRef = useRef(null);

  function showChange({ kind, startIndex }) {
    cursor.setState({ index: startIndex });
    scrollToView((kind === 'price' ? priceChartRef : rentalsChartRef).current);
  }

  return (
    <>
      <View style={[layout.spread, { paddingHorizontal: space.xs }]}>
        <CursorTime plot={plot} />
        <AppText variant="footnote">
          Updated <Age time={fetchedAt} />
        </AppText>
      </View>
      <Columns>
        <>
          <RentedGpusChart ref={rentalsChartRef} plot={plot} />
          <ReliabilityChart plot={plot} />
        </>
        <>
          <TemperatureChart plot={plot} />
          <AskingPriceChart
            ref={priceChartRef}
            plot={plot}
            market={market}
            priceChanges={priceChanges}
          />
        </>
      </Columns>
      <HistoryChangeList
        axis={history}
        onSelect={showChange}
        changes={[...outages, ...priceChanges]}
      />
      <AppText variant="footnote" isCentered>
        {hasGaps && 'Blank stretches were not checked. '}
        Dashed lines are your temperature limit and the market’s median asking price.
      </AppText>
    </>
  );
}
