/** @import { Session } from '@/runtime/auth/createSession' */
import { DAY_MS } from '@rackyield/core';
import { addMonths, getUtcMonth } from '@/domain/app/calendar';
import { onFleetResponse } from '@/runtime/fleet/fleetQuery';
import { importServerUptime } from './uptimeHistory';

const UPTIME_IMPORT_QUERY_KEY = ['uptimeImport'];
const SERVER_RETENTION_MONTH_COUNT = 24;

/**
 * Copies the whole fleet's server uptime for each month since the last daily import.
 * @param {Session} session
 * @returns {Promise<{ month: string }>} The current month.
 */
export async function importRecentUptime(session) {
  const currentMonth = getUtcMonth(session.services.clock.now());
  const lastMonth = session.queryClient.getQueryData(UPTIME_IMPORT_QUERY_KEY)?.month;
  const firstMonth = lastMonth ?? addMonths(currentMonth, -1);
  const months = Array.from({ length: SERVER_RETENTION_MONTH_COUNT }, (_, index) =>
    addMonths(currentMonth, -index),
  ).filter((month) => month === currentMonth || month >= firstMonth);
  for (const month of months) await importServerUptime(session, { month });
  return { month: currentMonth };
}

/**
 * Copies the whole fleet's server uptime to the phone once a day, after a refresh, so that the
 * months and machines that the user never opened outlast the server's retention.
 * @param {Session} session
 * @returns {() => void} Stops importing.
 */
export function startUptimeImport(session) {
  const { queryClient, stores } = session;
  return onFleetResponse(queryClient, () => {
    if (!stores.alerts.getState().isRegistered) return;
    queryClient.prefetchQuery({
      queryKey: UPTIME_IMPORT_QUERY_KEY,
      queryFn: () => importRecentUptime(session),
      staleTime: DAY_MS,
      meta: { persist: true },
    });
  });
}
