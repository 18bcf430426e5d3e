import ConsoleButton from '@/components/app/ConsoleButton';
import ReportRow from '@/components/reports/ReportRow';
import ReportsStatus from '@/components/reports/ReportsStatus';
import ListScreen from '@/components/ui/ListScreen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { CONSOLE_URLS } from '@/domain/app/links';
import { useMachine } from '@/hooks/fleet/useFleet';
import { useRenterReports } from '@/hooks/reports/useRenterReports';

/** What renters reported about one machine, newest first. */
export default function ReportsScreen({ route: { params } }) {
  const machine = useMachine(params.machineId);
  const query = useRenterReports(params.machineId);
  const rows = (query.response ?? []).map((report, index) => ({ report, index }));
  return (
    <ListScreen
      header={
        <>
          <ScreenHeader hasBackButton title="Renter reports" subtitle={machine?.name} />
          <ReportsStatus query={query} reportCount={machine?.reportCount} />
        </>
      }
      rows={rows}
      // A report has no id. Counted from the oldest, its position survives a new one.
      getKey={({ index }) => String(rows.length - index)}
      renderRow={({ report, index }) => (
        <ReportRow report={report} isNew={index < query.newCount} />
      )}
      action={
        <ConsoleButton variant="secondary" label="Open on Vast.ai" url={CONSOLE_URLS.machines} />
      }
    />
  );
}
