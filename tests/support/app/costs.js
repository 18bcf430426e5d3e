import { buildMachineRow, launchSignedIn, openMachine, press, typeText } from './driver';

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

/** Signs in on Premium and opens rig-a. Takes the options of `launchSignedIn`. */
export async function launchOnMachine(options) {
  const machines = [buildProfitRow(1, 'rig-a')];
  const services = await launchSignedIn({ isPremium: true, machines, ...options });
  await openMachine('rig-a', 'Money');
  return services;
}

/** Fills the open cost form with valid values, except for `overrides`, which are by label. */
export async function fillCostForm(overrides) {
  for (const [label, text] of Object.entries({ ...VALID_TEXTS, ...overrides })) {
    await typeText(label, text);
  }
}

/** Opens the cost form from the card on screen, fills it and saves. */
export async function addCosts(overrides) {
  await press('Add costs');
  await fillCostForm(overrides);
  await press('Save costs');
}
