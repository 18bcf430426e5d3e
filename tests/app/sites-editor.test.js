import { MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { addCosts, buildProfitRow } from '../support/app/costs';
import {
  advanceTime,
  API_KEY,
  applyChange,
  launchApp,
  launchSignedIn,
  openMachine,
  press,
  readStorage,
  signOut,
  TEST_KEYS,
  typeText,
} from '../support/app/driver';
import { addSuggestedSites, openSites, saveSite } from '../support/app/sites';

const MACHINES = [
  buildProfitRow(1, 'ber-01', { geolocation: 'Berlin, DE' }),
  buildProfitRow(2, 'hel-01', { geolocation: 'Helsinki, FI' }),
];

async function launchOnSites() {
  const services = await launchSignedIn({ isPremium: true, machines: MACHINES });
  await addSuggestedSites();
  await openSites();
  return services;
}

test('the list says which site has offline machines', async () => {
  const { fakeMarketplace } = await launchOnSites();
  fakeMarketplace.setOffline(API_KEY, 1, 840);

  await advanceTime(5 * MINUTE_MS);

  expect(screen.getByRole('button', { name: /Berlin/ })).toHaveTextContent(/1 machine offline/);
  expect(screen.getByRole('button', { name: /Helsinki/ })).not.toHaveTextContent(/offline/);
});

test('an invalid site is not saved, and its errors are explained', async () => {
  await launchOnSites();
  await press('New site');

  await saveSite({ Name: 'berlin', Electricity: '€0,28' });

  expect(screen.getByText(/“Berlin” is in use/)).toBeOnTheScreen();
  expect(screen.getByText('Enter what 1 EUR is worth in US dollars.')).toBeOnTheScreen();
});

test('selecting a machine of another site announces the move and makes it', async () => {
  await launchOnSites();
  await press(/Berlin/);

  await press(/hel-01/, 'checkbox');
  expect(screen.getByText('Moves from Helsinki')).toBeOnTheScreen();
  await saveSite();

  expect(screen.getByRole('button', { name: /Berlin/ })).toHaveTextContent(/2 machines · 8 GPUs/);
  expect(screen.getByRole('button', { name: /Helsinki/ })).toHaveTextContent(/No machines/);
});

test('Select all applies to the search results of 600 machines', async () => {
  await launchSignedIn({ isPremium: true, apiKey: TEST_KEYS.large });
  await openSites();
  await press('New site');

  await typeText('Search machines', '5010');
  await press('Select all');

  expect(screen.getByText(/^1\d machines · /)).toBeOnTheScreen();
});

test('a machine that joins a location is suggested for its site', async () => {
  const { fakeMarketplace } = await launchOnSites();
  fakeMarketplace.addMachine(API_KEY, { id: 3, geolocation: 'Berlin, DE' });
  await advanceTime(5 * MINUTE_MS);

  await press(/Add to Berlin/);
  await saveSite();

  expect(screen.getByRole('button', { name: /Berlin/ })).toHaveTextContent(/2 machines/);
});

test('leaving with edits asks first', async () => {
  await launchOnSites();
  await press(/Berlin/);
  await typeText('Name', 'Kreuzberg');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a deleted site is suggested again', async () => {
  await launchOnSites();
  await press(/Berlin/);

  await press('Delete site');
  await press('Delete');

  expect(screen.getByText('Add Berlin')).toBeOnTheScreen();
});

test('an open cost form converts its amounts when its machine joins a site in euros', async () => {
  await launchSignedIn({ isPremium: true, machines: MACHINES });
  await openMachine('ber-01', 'Money');
  await addCosts({ 'Fixed cost (optional)': '60' });
  await press('Edit costs');

  await press(/Sites/);
  await press(/Add Berlin/);
  await saveSite({ Electricity: '€0,28', 'Exchange rate': '1,25' });
  await press('Back');

  expect(screen.getByLabelText('Fixed cost (optional)')).toHaveDisplayValue('48');
  expect(screen.getByText('That is €48.00 a month, or $60.00.')).toBeOnTheScreen();
  expect(screen.getByText(/saved this machine’s amounts in USD/)).toBeOnTheScreen();
});

test('sites survive a restart', async () => {
  await launchApp(await launchOnSites());
  await openSites();

  expect(screen.getByText('Helsinki')).toBeOnTheScreen();
});

test('sites are locked after a lapse and return with Premium', async () => {
  const { billing } = await launchOnSites();

  await applyChange(billing.lapse);
  expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
  await applyChange(billing.grantPremium);

  expect(screen.getByText('Helsinki')).toBeOnTheScreen();
});

test('sign-out deletes the sites', async () => {
  const services = await launchOnSites();
  await press('Back');

  await signOut();

  expect(JSON.stringify(await readStorage(services))).not.toContain('Helsinki');
});
