import { useNavigation } from '@react-navigation/native';
import Age from '@/components/ui/Age';
import AppText from '@/components/ui/AppText';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import { ZERO_AMOUNTS } from '@/domain/earnings/earnings';
import { describeMarketplaceError } from '@/domain/app/marketplaceFailure';
import { useIsBillingScopeMissing, useMonthEarnings } from '@/hooks/earnings/useEarnings';
import { useIsPremium } from '@/hooks/app/useRuntime';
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
  const { table, error } = useMonthEarnings();
  if (!isPremium) {
    const caption = 'See GPU, storage and bandwidth earnings with Premium';
    return <LinkCard routeName="Paywall" icon="lock-closed" tone="accent" caption={caption} />;
  }
  if (isBillingScopeMissing) {
    const caption = 'Needs a key with billing read permission';
    return <LinkCard routeName="ReplaceKey" icon="key" tone="warning" caption={caption} />;
  }
  const failureTitle = error && describeMarketplaceError(error).title;
  return (
    <TotalCard
      testID="machine-earnings"
      title={TITLE}
      amounts={table && (table.rows.find((row) => row.machineId === machine.id) ?? ZERO_AMOUNTS)}
      error={error}
      failureText={`${failureTitle}. Earnings will load at the next try.`}
    >
      {table && error && (
        <AppText variant="footnote">
          {failureTitle} · updated <Age time={table.fetchedAt} />
        </AppText>
      )}
    </TotalCard>
  );
}
