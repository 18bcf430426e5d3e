import { useNavigation } from '@react-navigation/native';
import ListRow from '@/components/ui/ListRow';
import { formatCount, formatQuantity } from '@/domain/app/formatNumber';
import { useUnreadReports } from '@/hooks/attention/useUnreadReports';

function describeReports(reportCount, unreadCount) {
  if (reportCount === null) return 'What renters told Vast.ai about it';
  if (reportCount === 0) return 'None';
  const total = formatCount(reportCount, 'report');
  return unreadCount > 0 ? `${total}, ${formatQuantity(unreadCount)} new` : total;
}

/**
 * The row that opens a machine's renter reports.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function ReportsLink({ machine }) {
  const navigation = useNavigation();
  const { unreadCount } = useUnreadReports(machine.id);
  // The server can know of a report before the phone's next refresh.
  const reportCount =
    unreadCount > 0 ? Math.max(machine.reportCount, unreadCount) : machine.reportCount;
  const openReports = () => navigation.navigate('Reports', { machineId: machine.id });
  return (
    <ListRow
      icon="flag"
      tone={unreadCount > 0 ? 'warning' : 'neutral'}
      title="Renter reports"
      caption={describeReports(reportCount, unreadCount)}
      onPress={reportCount === 0 ? undefined : openReports}
    />
  );
}
