import { Fragment, useState } from 'react';
import ListRow from '@/components/ui/ListRow';
import AppText from '@/components/ui/AppText';
import RowGroup from '@/components/ui/RowGroup';
import TextButton from '@/components/ui/TextButton';
import { formatMoney } from '@/domain/app/formatNumber';
import { formatMonth } from '@/domain/app/formatTime';
import { groupPaidByMonth, listPendingPayouts, sumPaidInYear } from '@/domain/payouts/payouts';
import PayoutGroup from './PayoutGroup';

const INITIAL_MONTH_COUNT = 4;
const MONTH_COUNT_INCREMENT = 12;

const getYear = (monthOrTime) => monthOrTime.slice(0, 4);

function YearTotal({ year, payouts }) {
  return (
    <RowGroup>
      <ListRow accessible testID={`payouts-year-${year}`} icon="calendar" title={`Paid in ${year}`}>
        <AppText variant="value">{formatMoney(sumPaidInYear(payouts, year))}</AppText>
      </ListRow>
    </RowGroup>
  );
}

/**
 * The paid payouts by month, disclosed in steps. Each earlier year starts with its total. Pending
 * payouts are listed when there are several, since the summary describes a single one.
 * @param {{ payoutList: import('@/domain/payouts/payouts').PayoutList }} props
 */
export default function PayoutHistory({ payoutList: { payouts, fetchedAt } }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_MONTH_COUNT);
  const pendingPayouts = listPendingPayouts(payouts);
  const groups = groupPaidByMonth(payouts);
  return (
    <>
      {pendingPayouts.length > 1 && <PayoutGroup title="On their way" payouts={pendingPayouts} />}
      {groups.slice(0, visibleCount).map(({ month, payouts: monthPayouts }, index) => (
        <Fragment key={month}>
          {getYear(month) !== getYear(groups[index - 1]?.month ?? fetchedAt) && (
            <YearTotal year={getYear(month)} payouts={payouts} />
          )}
          <PayoutGroup title={formatMonth(month)} payouts={monthPayouts} />
        </Fragment>
      ))}
      {groups.length > visibleCount && (
        <TextButton
          label="Show earlier months"
          onPress={() => setVisibleCount(visibleCount + MONTH_COUNT_INCREMENT)}
        />
      )}
    </>
  );
}
