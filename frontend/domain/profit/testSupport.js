import { getDateOfDay, getDayOfDate, splitByDay } from '@/domain/app/dayRange';
import { selectSamples } from './occupancy';

// The inputs of the worked examples in docs/profit.md.
export const MACHINE_COSTS = { idleWatts: '200', fullLoadWatts: '1800', fixedMonthlyCost: '60' };
export const COSTS = { ...MACHINE_COSTS, electricityPrice: '0.15' };
export const MACHINE = { id: '1', name: 'rig-1', gpuCount: 4, pricePerHour: '0.38' };

/** Builds the range between two `YYYY-MM-DD` dates. */
export function buildRange(startDate, endDate) {
  return { startDay: getDayOfDate(startDate), endDay: getDayOfDate(endDate) };
}

/**
 * Builds samples from the phone. `ratiosByDate` has each sampled machine's occupancy by its id.
 * @param {import('@/domain/app/dayRange').DayRange} range Through today.
 * @param {Record<string, Record<string, number>>} ratiosByDate
 */
export function buildSamples(range, ratiosByDate) {
  const dates = splitByDay(range).map(({ startDay }) => getDateOfDay(startDay));
  const phoneDays = dates.map((date) =>
    Object.fromEntries(
      Object.entries(ratiosByDate[date] ?? {}).map(([id, ratio]) => [
        id,
        [288, 288, 288, ratio * 1152, 1152],
      ]),
    ),
  );
  return selectSamples([{ dates, phoneDays, serverDays: [] }], range, ['1', '2']);
}
