/**
 * @import { DayRange } from '@/domain/app/dayRange'
 * @import { ExactReport } from '@/domain/earnings/report'
 * @import { Session } from '@/runtime/auth/createSession'
 */
import { countDays, splitByMonth, splitByYear } from '@/domain/app/dayRange';
import { isMissingBillingScope, isRangeRefusal } from '@/domain/earnings/earningsFailure';
import { createReport, joinReports } from '@/domain/earnings/report';

// A calendar month is the longest range that the marketplace is known to accept.
const MAX_MONTH_DAY_COUNT = 31;
const MAX_YEAR_DAY_COUNT = 366;

// Sends one request through the queue that every caller shares, and records whether the key has
// billing permission. During a backoff it sends nothing and rejects with the backoff's error. An
// error that `isExpectedError` selects resolves to null and leaves the backoff unchanged.
function requestReport(session, { range, signal, isExpectedError }) {
  const { services, stores, backoffs, requestQueues, apiKey } = session;

  function saveBillingScope(hasBillingScope) {
    const isChanged = stores.credential.getState().hasBillingScope !== hasBillingScope;
    if (isChanged && !session.signal.aborted) stores.credential.setState({ hasBillingScope });
  }

  function assertAllowed() {
    session.assertActive();
    const lastError = backoffs.earnings.getLastError();
    // A refused range or an unreadable body says nothing about a request for another range.
    if (lastError?.kind !== 'provider_error' && !backoffs.earnings.allowsRequest()) throw lastError;
  }

  async function send() {
    // A response can be delayed, for example while the app is suspended, and is then this old.
    const fetchedAt = services.clock.now().toISOString();
    const request = services.marketplace.fetchEarnings({ apiKey, signal, ...range });
    try {
      const response = await backoffs.earnings.recordOutcome(request, signal, isExpectedError);
      saveBillingScope(true);
      return createReport(response, { range, fetchedAt });
    } catch (error) {
      if (isMissingBillingScope(error)) saveBillingScope(false);
      if (isExpectedError?.(error)) return null;
      throw error;
    }
  }

  return requestQueues.earnings({ send, assertAllowed, signal });
}

/**
 * Fetches the report of `range` in one request. If the marketplace refuses a long range, it is
 * requested by calendar year, or by month if it is no longer than a year.
 * @param {Session} session
 * @param {{ range: DayRange, signal: AbortSignal }} request
 * @returns {Promise<ExactReport>}
 */
export async function fetchReport(session, { range, signal }) {
  const dayCount = countDays(range);
  const isExpectedError = (error) => dayCount > MAX_MONTH_DAY_COUNT && isRangeRefusal(error);
  const report = await requestReport(session, { range, signal, isExpectedError });
  if (report) return report;
  const partReports = [];
  for (const part of dayCount > MAX_YEAR_DAY_COUNT ? splitByYear(range) : splitByMonth(range)) {
    partReports.push(await requestReport(session, { range: part, signal }));
  }
  return partReports.reduce(joinReports);
}
