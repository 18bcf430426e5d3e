import { getDayOfDate } from '@/domain/app/dayRange';
import { createReport, roundReport } from '@/domain/earnings/report';

const ZERO_FIELDS = { gpu: '0', storage: '0', upload: '0', download: '0', serviceLevel: '0' };

/** Converts two `YYYY-MM-DD` dates to a day range. */
export function buildRange(startDate, endDate) {
  return { startDay: getDayOfDate(startDate), endDay: getDayOfDate(endDate) };
}

/**
 * Builds the unrounded report of `range`. Each entry has amounts under the parser's field names, and
 * optionally a `machineId` and a `date`. By default it is fetched at noon on the range's last day.
 */
export function buildExactReport(range, entries, fetchedAt) {
  const rows = entries.map(({ date, ...entry }) => ({
    ...ZERO_FIELDS,
    machineId: '1',
    dayNumber: date ? getDayOfDate(date) : range.startDay,
    ...entry,
  }));
  const noon = new Date(0).setUTCHours(24 * range.endDay + 12);
  return createReport(
    { balance: '5', byMachine: rows, byDay: rows },
    { range, fetchedAt: new Date(fetchedAt ?? noon).toISOString() },
  );
}

/** Builds a rounded report. Takes the arguments of `buildExactReport`. */
export function buildReport(...reportArguments) {
  return roundReport(buildExactReport(...reportArguments));
}
