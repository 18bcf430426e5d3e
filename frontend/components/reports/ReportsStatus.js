import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import SkeletonBar from '@/components/ui/SkeletonBar';
import { formatCount } from '@/domain/app/formatNumber';

/**
 * The loading, failed and empty states of the reports. Renders nothing above a current list.
 * @param {{ query: ReturnType<typeof import('@/hooks/reports/useRenterReports').useRenterReports>, reportCount?: number | null }} props
 *   `reportCount` is that of the machine list.
 */
export default function ReportsStatus({ query: { response: reports, error, retry }, reportCount }) {
  if (error && reports) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title="Newer reports did not load"
        action={{ label: 'Retry', ...retry }}
      />
    );
  }
  const knownCount =
    reportCount > 0
      ? `Vast.ai counts ${formatCount(reportCount, 'report')} for this machine. `
      : '';
  if (error) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title="The reports did not load"
        message={`${knownCount}Try again, or read them on Vast.ai.`}
      >
        <Button label="Retry" {...retry} />
      </EmptyState>
    );
  }
  if (!reports) {
    return (
      <Card accessible aria-busy aria-label="Loading reports">
        <SkeletonBar width="60%" />
        <SkeletonBar />
        <SkeletonBar width="40%" />
      </Card>
    );
  }
  if (reports.length > 0) return null;
  return (
    <EmptyState
      icon="flag"
      tone="neutral"
      title="No reports to read"
      message={`${knownCount}Its list of reports is empty.`}
    />
  );
}
