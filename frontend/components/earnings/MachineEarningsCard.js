import { useNavigation } from '@react-navigation/native';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import { ZERO_AMOUNTS } from '@/domain/earnings/earnings';
import { describeBillingError } from '@/domain/earnings/earningsFailure';
import { useIsBillingScopeMissing, usePeriodReport } from '@/hooks/earnings/useEarnings';
import { useIsPremium } from '@/hooks/app/useRuntime';
import FigureAge from './FigureAge';
import TotalCard from './TotalCard';

const TITLE = 'Earned this month';

function LinkCard({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow title={TITLE} onPress={() => navigation.navigate(routeName)} {...rowProps} />
    </RowGroup>
  );
}

/**
 * One machine's GPU, storage and bandwidth earnings in this UTC month.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function MachineEarningsCard({ machine }) {
  const isPremium = useIsPremium();
  const isBillingScopeMissing = useIsBillingScopeMissing();
  const { report, error, isStale } = usePeriodReport({ name: 'month' });
  if (!isPremium) {
    const caption = 'See GPU, storage and bandwidth earnings with Premium';
    return <LinkCard routeName="Paywall" icon="lock-closed" tone="accent" caption={caption} />;
  }
  if (isBillingScopeMissing) {
    const caption = 'Needs a key with billing read permission';
    return <LinkCard routeName="ReplaceKey" icon="key" tone="warning" caption={caption} />;
  }
  // The marketplace can omit a machine that earned nothing, but an old report can also be from
  // before the machine was added.
  const row = report?.byMachine.find(({ machineId }) => machineId === machine.id);
  const amounts = row ?? (report && !isStale && !error ? ZERO_AMOUNTS : null);
  const failureTitle = error && describeBillingError(error).title;
  return (
    <TotalCard
      testID="machine-earnings"
      title={TITLE}
      amounts={amounts}
      error={error}
      failureText={`${failureTitle}. Earnings will load at the next try.`}
    >
      {amounts && (
        <FigureAge
          fetchedAt={report.fetchedAt}
          prefix={failureTitle ? `${failureTitle} · updated ` : undefined}
        />
      )}
    </TotalCard>
  );
}
