/** @import { Session } from '@/runtime/auth/createSession' */
import { getDayNumber, MarketplaceError } from '@rackyield/core';
import { getDayOfDate, getTrailingRange } from '@/domain/app/dayRange';
import { getRemainingLifetimeMs } from '@/domain/earnings/freshness';
import { getFirstUnsettledDay, mergePayouts } from '@/domain/payouts/payouts';
import { requestMarketplace } from '@/runtime/app/requestMarketplace';
import { getEarningsIntervalMs, getScheduleOptions } from '@/runtime/earnings/earningsQueries';

export const PAYOUTS_QUERY_KEY = ['payouts'];
// Ends a sequence of tokens that never reaches a last page.
const MAX_PAGE_COUNT = 50;

// A page waits for the invoices' own rate limit, and then in the queue of the earnings requests.
// Its failure starts only the payouts' backoff.
function requestPage(session, { signal, ...page }) {
  const { services, requestQueues } = session;
  return requestMarketplace(session, { endpointName: 'payouts', signal }, (keyedRequest) => {
    const send = () => services.marketplace.fetchPayouts({ ...keyedRequest, ...page });
    return requestQueues.earnings({ send, signal });
  });
}

// Rejects unless every page arrives, because part of the list would give a wrong total.
async function fetchAllPages(session, request) {
  const payouts = [];
  let pageToken = null;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const page = await requestPage(session, { ...request, pageToken });
    payouts.push(...page.payouts);
    if (page.nextToken === null) return payouts;
    if (page.nextToken === pageToken) break;
    pageToken = page.nextToken;
  }
  const reason = `next_token repeated or exceeded MAX_PAGE_COUNT=${MAX_PAGE_COUNT}`;
  throw new MarketplaceError({ kind: 'provider_error', status: 200, reason });
}

async function fetchPayoutList(session, signal) {
  const currentTime = session.services.clock.now();
  const currentDay = getDayNumber(currentTime);
  const cachedList = session.queryClient.getQueryData(PAYOUTS_QUERY_KEY);
  const startDay = getFirstUnsettledDay(cachedList, currentDay);
  const payouts = await fetchAllPages(session, { startDay, endDay: currentDay, signal });
  return {
    payouts: mergePayouts(cachedList?.payouts ?? [], { payouts, startDay }),
    fetchedAt: currentTime.toISOString(),
  };
}

/**
 * Returns the react-query options of the `PayoutList`. The first request reads every invoice, and a
 * later one only those that can still change.
 * @param {Session} session
 * @returns {object}
 */
export function getPayoutsQueryOptions(session) {
  // Like a report of the day of its request, a list expires at midnight at the latest.
  const getLifetimeMs = ({ fetchedAt }) =>
    getRemainingLifetimeMs(
      { ...getTrailingRange(getDayOfDate(fetchedAt), 1), fetchedAt },
      { currentTime: session.services.clock.now(), intervalMs: getEarningsIntervalMs(session) },
    );
  return {
    queryKey: PAYOUTS_QUERY_KEY,
    meta: { persist: true },
    queryFn: ({ signal }) => fetchPayoutList(session, signal),
    ...getScheduleOptions(session, { getLifetimeMs, backoff: session.backoffs.payouts }),
  };
}
