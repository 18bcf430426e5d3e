import { getDayNumber } from '@rackyield/core';
import { buildMachineRow, launchSignedIn, openMachine, press, typeText } from './driver';
import { advanceRequests } from './earnings';

const VALID_TEXTS = {
  'Electricity price': '0,15',
  'Idle power': '200 W',
  'Full-load power': '1 800',
  'Fixed cost (optional)': '$60',
};

/** Builds the row of a machine with four GPUs, two of them rented, that averages $18.24 a day. */
export function buildProfitRow(id, hostname, overrides) {
  return buildMachineRow({ id, hostname, slots: 'DDxx', earn_day: 18.24, ...overrides });
}

/** Returns an `earnings` option in which each machine earns its `earn_day` on each ended day. */
export function earnDailyAverage({ since = '2026-01-01' } = {}) {
  return ({ machineRows, startDay, endDay, currentTime }) => {
    const firstDay = Math.max(startDay, getDayNumber(new Date(since)));
    const dayCount = Math.min(endDay + 1, getDayNumber(currentTime)) - firstDay;
    return Array.from({ length: Math.max(dayCount, 0) }, (_, index) => firstDay + index).flatMap(
      (day) => machineRows.map((row) => ({ machine_id: row.id, day, gpu_earn: row.earn_day })),
    );
  };
}

/** Opens a machine's Money section and lets its earnings requests finish. */
export async function openMoney(name) {
  await openMachine(name, 'Money');
  await advanceRequests(3);
}

/** Signs in on Premium and opens rig-a. Takes the options of `launchSignedIn`. */
export async function launchOnMachine(options) {
  const machines = [buildProfitRow(1, 'rig-a')];
  const earnings = earnDailyAverage();
  const services = await launchSignedIn({ isPremium: true, machines, earnings, ...options });
  await openMachine('rig-a', 'Money');
  return services;
}

/** Fills the open cost form with valid values, except for `overrides` by label. Null skips a field. */
export async function fillCostForm(overrides) {
  for (const [label, text] of Object.entries({ ...VALID_TEXTS, ...overrides })) {
    if (text !== null) await typeText(label, text);
  }
}

/** Saves the open cost form and lets the estimate's earnings requests finish. */
export async function saveCosts() {
  await press('Save costs');
  await advanceRequests(3);
}

/** Opens the cost form from the card on screen, fills it and saves. */
export async function addCosts(overrides) {
  await press('Add costs');
  await fillCostForm(overrides);
  await saveCosts();
}
