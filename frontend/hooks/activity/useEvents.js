/** @import { ActivityEvent } from '@/domain/activity/activity' */
import { MINUTE_MS } from '@rackyield/core';
import { useFocusEffect } from '@react-navigation/native';
import { skipToken, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAction } from '@/hooks/app/useAction';
import { useSession } from '@/hooks/app/useRuntime';
import { useServerQueryOptions } from '@/hooks/app/useServerQueryOptions';

const PAGE_SIZE = 100;
const UNUSED_LIST_RETENTION_MS = 5 * MINUTE_MS;
// Only the fleet's newest page is stored on the phone, so neither paging nor filters grow storage.
const SAVED_EVENTS_QUERY_KEY = ['events', 'saved'];

/**
 * @typedef {object} EventFeed
 * @property {'notRegistered' | 'loading' | 'failed' | 'stale' | 'current'} status `stale`: the last
 *   refresh failed and `events` are from an earlier one.
 * @property {ActivityEvent[]} events Newest first.
 * @property {{ run: () => void, isPending: boolean }} refresh
 * @property {{ load: () => void, isPending: boolean, hasFailed: boolean } | null} nextPage Null on
 *   the last page.
 */

/**
 * Returns the activity history, from the saved events until the server answers. It refreshes
 * whenever the caller's screen opens.
 * @param {string} [machineId] Omit it for the whole fleet.
 * @returns {EventFeed}
 */
export function useEvents(machineId) {
  const queryClient = useQueryClient();
  const { server } = useSession();
  const { isRegistered, options } = useServerQueryOptions();
  const queryKey = ['events', 'list', machineId];
  const { data: savedEvents = [] } = useQuery({
    queryKey: SAVED_EVENTS_QUERY_KEY,
    queryFn: skipToken,
    meta: { persist: true },
  });

  async function fetchPage({ pageParam: cursor, signal }) {
    const pageQuery = { machineId, cursor, limit: PAGE_SIZE };
    const page = await server.getEvents(pageQuery);
    if (!machineId && !cursor && !signal.aborted) {
      queryClient.setQueryData(SAVED_EVENTS_QUERY_KEY, page.events);
    }
    return page;
  }

  const query = useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: fetchPage,
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    gcTime: UNUSED_LIST_RETENTION_MS,
    // A refetch requests every loaded page again, so the schedule pauses after the first.
    refetchInterval: ({ state }) =>
      state.data?.pages.length > 1 ? false : options.refetchInterval,
  });

  // Tabs stay mounted, and an event that is not pushed refreshes nothing.
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      if (isRegistered) refetch({ cancelRefetch: false });
    }, [isRegistered, refetch]),
  );

  const refresh = useAction(async () => {
    if (!isRegistered) return;
    queryClient.setQueryData(queryKey, keepFirstPage);
    await refetch();
  });

  const events =
    query.data?.pages.flatMap((page) => page.events) ??
    savedEvents.filter((event) => !machineId || event.machineId === machineId);
  const nextPage = {
    // Joins a refetch in flight instead of cancelling it, which would lose the newest events.
    load: () => query.fetchNextPage({ cancelRefetch: false }),
    isPending: query.isFetchingNextPage,
    hasFailed: query.isFetchNextPageError,
  };
  const status = isRegistered ? getStatus(query, events) : 'notRegistered';
  if (status === 'notRegistered') return { status, events: [], refresh, nextPage: null };
  return { status, events, refresh, nextPage: query.hasNextPage ? nextPage : null };
}

// Returning undefined leaves the query unchanged, its error included.
function keepFirstPage(data) {
  if (!(data?.pages.length > 1)) return undefined;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

function getStatus({ error, isPending, isFetchNextPageError }, events) {
  if (error?.code === 'not_registered') return 'notRegistered';
  if (error && !isFetchNextPageError) return events.length > 0 ? 'stale' : 'failed';
  return isPending && events.length === 0 ? 'loading' : 'current';
}
