import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import HistoryFailureBanner from '@/components/uptime/HistoryFailureBanner';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Divider from '@/components/ui/Divider';
import Figure from '@/components/ui/Figure';
import Icon from '@/components/ui/Icon';
import ListRow from '@/components/ui/ListRow';
import { getCosts } from '@/domain/profit/costs';
import { sumMoney } from '@/domain/earnings/earnings';
import { formatCount, formatMoney, formatQuantity } from '@/domain/app/formatNumber';
import { formatMonthName } from '@/domain/app/formatTime';
import { estimateFleetProfit, isRoughEstimate } from '@/domain/profit/profit';
import { useMonthEarnings } from '@/hooks/earnings/useEarnings';
import { useMachineNames } from '@/hooks/fleet/useFleet';
import { useStoreValue } from '@/hooks/app/useRuntime';
import { useUptimeMonth } from '@/hooks/uptime/useUptimeMonth';
import { useSites } from '@/hooks/sites/useSites';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import AddCostsCard from './AddCostsCard';
import ProfitSkeleton from './ProfitSkeleton';
import ProfitSummary, { getNetColor } from './ProfitSummary';

const LEAST_PROFITABLE_ROW_COUNT = 3;

function describeCoverage(coveredCount, machineCount) {
  const machineCountText = formatCount(machineCount, 'machine');
  return coveredCount === machineCount
    ? machineCountText
    : `${formatQuantity(coveredCount)} of ${machineCountText}`;
}

function describeBasis({ rows, sampleCount, unsampledCount, removedCount }, missingCostsCount) {
  const exclusions = [
    [missingCostsCount, 'without costs'],
    [unsampledCount, 'without checks'],
    [removedCount, 'no longer on Vast.ai'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, reason]) => `${formatCount(count, 'machine')} ${reason}`);
  const qualifier = isRoughEstimate(sampleCount, rows.length) ? 'roughly estimated' : 'estimated';
  const basis = `Since the 1st, with power ${qualifier} from ${formatCount(sampleCount, 'check')}.`;
  return exclusions.length === 0 ? basis : `${basis} Leaves out ${exclusions.join(' and ')}.`;
}

function LeastProfitableMachines({ rows }) {
  const navigation = useNavigation();
  return (
    <View style={{ marginBottom: -space.sm }}>
      <AppText variant="overline" role="heading">
        Least profitable
      </AppText>
      {rows.slice(0, LEAST_PROFITABLE_ROW_COUNT).map((row) => (
        <ListRow
          key={row.machineId}
          title={row.name}
          caption={`${formatMoney(row.earnings)} earned · ${formatMoney(sumMoney([row.electricity, row.fixed]))} costs`}
          onPress={() => navigation.navigate('MachineDetail', { machineId: row.machineId })}
        >
          <View style={layout.tightRow}>
            <Figure value={formatMoney(row.net)} color={getNetColor(row.net)} />
            <Icon name="chevron-forward" size={16} />
          </View>
        </ListRow>
      ))}
    </View>
  );
}

function Estimate({ machines, costsState, earningsTable, missingCostsCount }) {
  const { monthRecords, hasFailed, retry } = useUptimeMonth(earningsTable.month);
  const sites = useSites();
  if (hasFailed) return <HistoryFailureBanner onRetry={retry} />;
  if (!monthRecords) return <ProfitSkeleton />;
  const profit = estimateFleetProfit({ machines, costsState, sites, earningsTable, monthRecords });
  if (profit.totals === null) {
    return (
      <AppText variant="caption">
        Your costs are saved. The estimate appears once a check this month finds which GPUs are
        rented.
      </AppText>
    );
  }
  return (
    <>
      <ProfitSummary
        breakdown={profit.totals}
        caption={`net so far · ${describeCoverage(profit.rows.length, machines.length)}`}
        earningsLabel="Earned"
      />
      {profit.rows.length > 1 && (
        <>
          <Divider />
          <LeastProfitableMachines rows={profit.rows} />
        </>
      )}
      <AppText variant="footnote">{describeBasis(profit, missingCostsCount)}</AppText>
    </>
  );
}

/**
 * The fleet's estimated net for the month so far, and its least profitable machines. Renders
 * nothing without the month's earnings, whose loading and error states the screen shows.
 */
export default function FleetProfitCard() {
  const navigation = useNavigation();
  const machines = useMachineNames();
  const costsState = useStoreValue('costs', (state) => state);
  const sites = useSites();
  const { table } = useMonthEarnings();
  if (table === null || machines.length === 0) return null;

  const machinesWithoutCosts = machines.filter(
    ({ id }) => getCosts(costsState, sites, id) === null,
  );
  const [nextMachine] = machinesWithoutCosts;
  if (machinesWithoutCosts.length === machines.length) {
    return (
      <AddCostsCard
        machineId={nextMachine.id}
        message="See what you keep this month, and which machines pay for their power."
      />
    );
  }
  return (
    <Card>
      <AppText variant="overline" role="heading">
        Estimated profit · {formatMonthName(table.month)}
      </AppText>
      <Estimate
        machines={machines}
        costsState={costsState}
        earningsTable={table}
        missingCostsCount={machinesWithoutCosts.length}
      />
      {nextMachine && (
        <Button
          isCompact
          variant="inset"
          icon="add"
          label={`Add costs for ${nextMachine.name}`}
          onPress={() => navigation.navigate('Costs', { machineId: nextMachine.id })}
        />
      )}
    </Card>
  );
}
