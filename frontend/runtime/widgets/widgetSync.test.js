import { SIGNED_OUT_SNAPSHOT } from '@/widgets/snapshot';
import { API_KEY, createTestServices } from '../../../tests/support/app/createTestServices';
import { runTimers } from '../../../tests/support/app/registrationRuntime';
import { createSignedInRuntime } from '../../../tests/support/app/widgetRuntime';
import { refreshRecentEarnings } from '@/runtime/earnings/earningsRefresh';
import { refreshFleet } from '@/runtime/fleet/fleetQuery';
import { loadRuntime } from '@/runtime/app/loadRuntime';
import { refreshEntitlement } from '@/runtime/premium/planSync';
import { signOut } from '@/runtime/auth/authentication';

async function getPublishedAccount({ widgets }) {
  await runTimers();
  return widgets.getLastSnapshot().account;
}

test('a fresh installation publishes nothing', async () => {
  const services = createTestServices();

  await loadRuntime(services);
  await runTimers();

  expect(services.widgets.getSnapshots()).toEqual([]);
});

test('a refresh publishes the new readings', async () => {
  const { services, session } = await createSignedInRuntime();
  services.fakeMarketplace.setTemperature(API_KEY, 1, 91);

  await refreshFleet(session);

  expect((await getPublishedAccount(services)).fleet.machines[0].reading.tempC).toBe(91);
});

test('a fleet refresh sends no earnings request', async () => {
  const { services, session } = await createSignedInRuntime();

  await refreshFleet(session);
  await runTimers();

  expect(services.fakeMarketplace.getRequests('earnings')).toEqual([]);
});

test('a failed refresh publishes nothing', async () => {
  const { services, session } = await createSignedInRuntime();
  const previousSnapshots = services.widgets.getSnapshots();
  services.fakeMarketplace.setFailure('machines', 'serverError');

  await refreshFleet(session);
  await runTimers();

  expect(services.widgets.getSnapshots()).toEqual(previousSnapshots);
});

test('a nickname is published', async () => {
  const { services, session } = await createSignedInRuntime();

  session.stores.nicknames.setState({ byMachineId: { 1: 'Attic' } });

  expect((await getPublishedAccount(services)).fleet.machines[0].name).toBe('Attic');
});

test('an earnings response is published', async () => {
  const { services, session } = await createSignedInRuntime({ balance: 1550.42 });

  await refreshRecentEarnings(session);

  expect((await getPublishedAccount(services)).earnings.balance).toBe('$1,550.42');
});

test('a lapse removes the earnings and the locked machines', async () => {
  const { services, session } = await createSignedInRuntime();
  await refreshRecentEarnings(session);
  services.billing.lapse();

  await refreshEntitlement(session);

  expect(await getPublishedAccount(services)).toMatchObject({
    isPremium: false,
    earnings: null,
    fleet: { machines: [{ name: 'rig-a' }] },
  });
});

test('sign-out publishes one snapshot, without data', async () => {
  const { services, session } = await createSignedInRuntime();
  const previousCount = services.widgets.getSnapshots().length;

  await signOut(session);
  await runTimers();

  expect(services.widgets.getSnapshots().slice(previousCount)).toEqual([SIGNED_OUT_SNAPSHOT]);
});

test('a launch after an interrupted sign-out publishes the signed-out snapshot', async () => {
  const { services } = await createSignedInRuntime();
  await services.keychain.deleteKey();

  await loadRuntime({ ...services });

  expect(await getPublishedAccount(services)).toBeNull();
});

test('no snapshot contains the key or the installation token', async () => {
  const { services, session } = await createSignedInRuntime();
  await refreshRecentEarnings(session);
  await runTimers();

  const text = JSON.stringify(services.widgets.getSnapshots());

  expect(text).toContain('rig-a');
  expect(text).not.toContain(API_KEY);
  expect(text).not.toContain(session.stores.credential.getState().installationToken);
});

test('a snapshot that could not be published is retried at the next state change', async () => {
  const { services, session } = await createSignedInRuntime();
  jest.spyOn(services.widgets, 'publish').mockRejectedValueOnce(new Error('Storage is full'));
  session.stores.nicknames.setState({ byMachineId: { 1: 'Attic' } });
  await runTimers();

  await refreshFleet(session);

  expect((await getPublishedAccount(services)).fleet.machines[0].name).toBe('Attic');
});
