/**
 * @import { DayRange } from '@/domain/app/dayRange'
 * @import { ExactReport } from '@/domain/earnings/report'
 * @import { Session } from '@/runtime/auth/createSession'
 */
import { countDays, splitByMonth, splitByYear } from '@/domain/app/dayRange';
import { isMissingBillingScope, isRangeRefusal } from '@/domain/earnings/earningsFailure';
import { createReport, joinReports } from '@/domain/earnings/report';
import { requestMarketplace } from '@/runtime/app/requestMarketplace';

// A calendar month is the longest range that the marketplace is known to accept.
const MAX_MONTH_DAY_COUNT = 31;
const MAX_YEAR_DAY_COUNT = 366;

function saveBillingScope({ stores, signal }, hasBillingScope) {
  const isChanged = stores.credential.getState().hasBillingScope !== hasBillingScope;
  if (isChanged && !signal.aborted) stores.credential.setState({ hasBillingScope });
}

// Also records whether the key has billing permission. An expected error resolves to null.
function requestReport(session, { range, signal, isExpectedError }) {
  const { marketplace, clock } = session.services;
  const options = { endpointName: 'earnings', signal, isExpectedError };
  return requestMarketplace(session, options, async (keyedRequest) => {
    // A response can be delayed, for example while the app is suspended, and is then this old.
    const fetchedAt = clock.now().toISOString();
    const response = await marketplace.fetchEarnings({ ...keyedRequest, ...range });
    saveBillingScope(session, true);
    return createReport(response, { range, fetchedAt });
  }).catch((error) => {
    if (isMissingBillingScope(error)) saveBillingScope(session, false);
    if (isExpectedError?.(error)) return null;
    throw error;
  });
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
