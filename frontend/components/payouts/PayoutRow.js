import AppText from '@/components/ui/AppText';
import ListRow from '@/components/ui/ListRow';
import { formatMoney } from '@/domain/app/formatNumber';
import { formatDate } from '@/domain/app/formatTime';

/**
 * One payout, paid or pending.
 * @param {{ payout: import('@rackyield/core').Payout }} props
 */
export default function PayoutRow({ payout: { paidAt, invoicedAt, method, amount } }) {
  const appearance = paidAt
    ? { icon: 'checkmark', tone: 'accent', title: `Paid ${formatDate(paidAt)}` }
    : { icon: 'time', tone: 'info', title: 'Pending' };
  return (
    <ListRow
      accessible
      testID="payout-row"
      {...appearance}
      caption={[`Invoiced ${formatDate(invoicedAt)}`, method].filter(Boolean).join(' · ')}
    >
      <AppText variant="value">{formatMoney(amount)}</AppText>
    </ListRow>
  );
}
