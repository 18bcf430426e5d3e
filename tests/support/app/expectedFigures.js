import { DAY_MS, getDayNumber } from '@rackyield/core';

// What each figure must be, computed from the marketplace's rows without the app's money code.

const FIRST_DAY = getDayNumber(new Date('2026-10-01'));
const MACHINE_IDS = [1, 2];
/** 1,000 W at $0.10 a kWh whatever the occupancy, as the cost form's text. */
export const COST_TEXTS = {
  'Electricity price': '0.10',
  'Idle power': '1000',
  'Full-load power': '1000',
  'Fixed cost (optional)': '',
  'Purchase price (optional)': '900000',
};
const ELECTRICITY_PER_DAY = 2.4;

const roundToCents = (amount) => Math.round(amount * 100) / 100;
const getDateParts = (day) => new Date(day * DAY_MS).toISOString().split(/\D/).map(Number);
const getMonthStartDay = (day) => day - getDateParts(day)[2] + 1;
const getYearStartDay = (day) => Date.UTC(getDateParts(day)[0]) / DAY_MS;
const getLastFriday = (day) => day - ((day - 1) % 7);

function countMonthDays(day) {
  const [year, month] = getDateParts(day);
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/**
 * The `earnings` option of the fake marketplace. Each machine earns over a cent a second, so an
 * amount identifies the time of its request.
 */
export function listEarnings({ startDay, endDay, currentTime }) {
  const rows = [];
  const lastDay = Math.min(endDay, getDayNumber(currentTime));
  for (let day = Math.max(startDay, FIRST_DAY); day <= lastDay; day += 1) {
    const dayFraction = Math.min(currentTime / DAY_MS - day, 1);
    for (const machineId of MACHINE_IDS) {
      const amount = (1234.567891 * machineId + 97 * (day % 23)) * dayFraction;
      rows.push({ machine_id: machineId, day, gpu_earn: Number(amount.toFixed(6)) });
    }
  }
  return rows;
}

/**
 * Returns each figure by name, as it must be shown today for a request at `requestTime`. `firstRig`
 * figures are those of machine 1.
 * @param {{ requestTime: Date, periodLabel: string }} options
 * @returns {Record<string, number>} USD, or a percentage for `change`.
 */
export function computeExpectedFigures({ requestTime, periodLabel }) {
  const today = getDayNumber(new Date());
  const requestDay = getDayNumber(requestTime);
  const monthStartDay = getMonthStartDay(today);

  function sumEarnings(startDay, endDay = requestDay, machineIds = MACHINE_IDS) {
    const rows = listEarnings({ startDay, endDay, currentTime: requestTime });
    const machineRows = rows.filter((row) => machineIds.includes(row.machine_id));
    return roundToCents(machineRows.reduce((sum, row) => sum + row.gpu_earn, 0));
  }

  const periodStartDay = {
    '7 d': requestDay - 6,
    '30 d': requestDay - 29,
    Month: monthStartDay,
    Year: getYearStartDay(today),
    All: FIRST_DAY,
  }[periodLabel];
  const changeStartDay = periodLabel.endsWith(' d') ? periodStartDay - 1 : periodStartDay;
  const previousTotal = sumEarnings(2 * changeStartDay - today, changeStartDay - 1);
  const monthTotal = sumEarnings(monthStartDay);
  const elapsedDayCount = requestDay - monthStartDay + 1;
  const dailyPace = sumEarnings(requestDay - 7, requestDay - 1) / 7;
  const monthElectricity = ELECTRICITY_PER_DAY * (requestTime / DAY_MS - monthStartDay);
  // A Friday invoices the days before it, and pays the invoice of the previous Friday.
  const sumPaidBy = (day) => sumEarnings(FIRST_DAY, getLastFriday(day) - 8);
  return {
    balance: sumEarnings(getLastFriday(requestDay)),
    today: sumEarnings(today),
    yesterday: sumEarnings(today - 1, today - 1),
    month: monthTotal,
    allTime: sumEarnings(FIRST_DAY),
    period: sumEarnings(periodStartDay),
    change: Math.round((sumEarnings(changeStartDay, today - 1) / previousTotal - 1) * 100),
    projection: (monthTotal / elapsedDayCount) * countMonthDays(today),
    pace:
      monthTotal +
      Math.max(dailyPace - sumEarnings(requestDay), 0) +
      dailyPace * (countMonthDays(today) - elapsedDayCount),
    fleetProfit: monthTotal - MACHINE_IDS.length * roundToCents(monthElectricity),
    pending: sumEarnings(FIRST_DAY, getLastFriday(requestDay) - 1) - sumPaidBy(requestDay),
    paidInYear: sumPaidBy(requestDay) - sumPaidBy(getYearStartDay(requestDay) - 1),
    firstRigMonth: sumEarnings(monthStartDay, requestDay, [1]),
    firstRigProfit: sumEarnings(today - 7, today - 1, [1]) / 7 - ELECTRICITY_PER_DAY,
    firstRigPayback:
      sumEarnings(FIRST_DAY, today - 1, [1]) - ELECTRICITY_PER_DAY * (today - FIRST_DAY),
  };
}
