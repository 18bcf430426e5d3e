import { HOUR_MS, MINUTE_MS } from '@rackyield/core';
import { useQuery } from '@tanstack/react-query';
import { formatLocalDateTime } from '@/domain/app/formatTime';
import { describeRecentActivity, MIN_ABSENCE_MS } from '@/domain/fleet/recentActivity';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useSession, useStoreValue } from '@/hooks/app/useRuntime';
import { useServerQueryOptions } from '@/hooks/app/useServerQueryOptions';
import { useServerProblems } from '@/hooks/attention/useServerProblems';

const FIRST_VISIT_PERIOD_MS = 12 * HOUR_MS;
const MAX_EVENT_COUNT = 100;

// Without an earlier visit the period is the last night, as far as the server has checked it.
function getFirstVisitStart(checkedSince, currentTime) {
  if (!checkedSince) return null;
  const startMs = Math.floor((currentTime - FIRST_VISIT_PERIOD_MS) / HOUR_MS) * HOUR_MS;
  return new Date(Math.max(startMs, Date.parse(checkedSince))).toISOString();
}

/**
 * Returns what happened since the user's previous visit, or null without a period to report on.
 * @returns {{ title: string, text: string, isAllClear?: boolean } | null}
 */
export function useRecentActivity() {
  const currentTime = useCurrentTime(MINUTE_MS);
  const { server } = useSession();
  const { isRegistered, options } = useServerQueryOptions();
  // Not Activity's query, which pauses its schedule once the user has loaded a second page.
  const eventsQuery = useQuery({
    ...options,
    queryKey: ['events', 'latest'],
    queryFn: () => server.getEvents({ limit: MAX_EVENT_COUNT }),
  });
  const { problemList, query: problemsQuery } = useServerProblems();
  const previousVisitEndedAt = useStoreValue('visits', (visits) => visits.previousVisitEndedAt);
  const hasAbsentMachine = useStoreValue('fleet', ({ machines }) =>
    Boolean(machines?.some((machine) => machine.absentSince)),
  );

  const since = previousVisitEndedAt ?? getFirstVisitStart(problemList?.checkedSince, currentTime);
  if (since === null) return null;
  const title = `Since ${formatLocalDateTime(since, currentTime)}`;
  if (!isRegistered) return { title, text: 'not checked, alerts are off' };
  if (eventsQuery.isError || problemsQuery.isError) {
    return { title, text: 'activity could not be loaded' };
  }
  // Just after a resume, both responses are still those of the previous visit.
  const oldestFetchMs = Math.min(eventsQuery.dataUpdatedAt, problemsQuery.dataUpdatedAt);
  const isOutdated =
    currentTime - oldestFetchMs > options.refetchInterval + MINUTE_MS ||
    eventsQuery.dataUpdatedAt < Date.parse(previousVisitEndedAt) + MIN_ABSENCE_MS;
  if (isOutdated) return { title, text: 'checking…' };
  return {
    title,
    ...describeRecentActivity({
      events: eventsQuery.data.events,
      hasOlderEvents: eventsQuery.data.nextCursor !== null,
      hasAbsentMachine,
      since,
      coverage: { ...problemList, fetchedAtMs: problemsQuery.dataUpdatedAt },
      currentTime,
    }),
  };
}
