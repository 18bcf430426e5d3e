import AppText from '@/components/ui/AppText';
import Columns from '@/components/ui/Columns';
import EmptyState from '@/components/ui/EmptyState';
import { useCoverageGaps } from '@/hooks/attention/useProblems';
import CauseGroup from './CauseGroup';
import CoverageNotices from './CoverageNotices';

function NoCauses({ gaps }) {
  if (gaps.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle"
        title="Nothing needs attention"
        message="A machine that goes offline, runs hot or stops earning shows up here."
      />
    );
  }
  const isChecking = gaps.every((gap) => gap === 'pending');
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No problem found so far"
      message={isChecking ? 'Some checks are still running.' : 'Not everything could be checked.'}
    />
  );
}

/**
 * The causes in their two groups, and what has not been checked.
 * @param {{ causes: import('@/domain/attention/causes').Cause[] }} props
 */
export default function CauseList({ causes }) {
  const gaps = useCoverageGaps();
  const groups = [
    { title: 'Losing money now', causes: causes.filter(({ lossType }) => lossType !== null) },
    { title: 'Could cost you later', causes: causes.filter(({ lossType }) => lossType === null) },
  ].filter((group) => group.causes.length > 0);
  return (
    <>
      {causes.length === 0 ? (
        <NoCauses gaps={gaps} />
      ) : (
        <Columns>
          {groups.map((group) => (
            <CauseGroup key={group.title} {...group} worstCause={causes[0]} />
          ))}
        </Columns>
      )}
      <CoverageNotices gaps={gaps} />
      {causes.some(({ dailyLossDollars }) => dailyLossDollars > 0) && (
        <AppText variant="footnote" isCentered>
          Lost is a machine’s daily average before its outage. Unsold is a day of its free or
          missing GPUs at its asking price.
        </AppText>
      )}
    </>
  );
}
