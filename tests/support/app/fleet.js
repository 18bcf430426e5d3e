import { API_KEY, openMachine, press, pullToRefresh } from './driver';

/** Selects options of Fleet's view menu by their labels, and closes it. */
export async function chooseView(...labels) {
  await press('View options');
  for (const label of labels) await press(label, label === 'Group by site' ? 'switch' : 'radio');
  await press('Done');
}

/** Takes a machine off the marketplace's list and refreshes. */
export function dropMachine({ fakeMarketplace }, machineId) {
  fakeMarketplace.removeMachine(API_KEY, machineId);
  return pullToRefresh();
}

/** Removes an absent machine through Machine Detail. */
export async function removeFromFleet(name) {
  await openMachine(name);
  await press('Remove from fleet');
  await press('Yes, remove');
}
