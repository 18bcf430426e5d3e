import { SIGNED_OUT_SNAPSHOT } from '@/widgets/snapshot';
import { API_KEY, createTestServices } from '../../../tests/support/app/createTestServices';
import { createSignedInRuntime, settleRuntime } from '../../../tests/support/app/widgetRuntime';
import { refreshRecentEarnings } from '@/runtime/earnings/earningsQueries';
import { refreshFleet } from '@/runtime/fleet/fleetQuery';
import { loadRuntime } from '@/runtime/app/loadRuntime';
import { refreshEntitlement } from '@/runtime/premium/planSync';
import { signOut } from '@/runtime/auth/session';

async function getPublishedAccount({ widgets }) {
  await settleRuntime();
  return widgets.getLastSnapshot().account;
}

test('a fresh installation publishes nothing', async () => {
  const services = createTestServices();

  await loadRuntime(services);
  await settleRuntime();

  expect(services.widgets.getSnapshots()).toEqual([]);
});

test('a refresh publishes the new readings', async () => {
  const { services, runtime } = await createSignedInRuntime();
  services.fakeMarketplace.setTemperature(API_KEY, 1, 91);

  await refreshFleet(runtime);

  expect((await getPublishedAccount(services)).fleet.machines[0].reading.tempC).toBe(91);
});

test('a fleet refresh sends no earnings request', async () => {
  const { services, runtime } = await createSignedInRuntime();

  await refreshFleet(runtime);
  await settleRuntime();

  expect(services.fakeMarketplace.getRequests('earnings')).toEqual([]);
});

test('a failed refresh publishes nothing', async () => {
  const { services, runtime } = await createSignedInRuntime();
  const previousSnapshots = services.widgets.getSnapshots();
  services.fakeMarketplace.setFailure('machines', 'serverError');

  await refreshFleet(runtime);
  await settleRuntime();

  expect(services.widgets.getSnapshots()).toEqual(previousSnapshots);
});

test('a nickname is published', async () => {
  const { services, runtime } = await createSignedInRuntime();

  runtime.stores.nicknames.setState({ byMachineId: { 1: 'Attic' } });

  expect((await getPublishedAccount(services)).fleet.machines[0].name).toBe('Attic');
});

test('an earnings response is published', async () => {
  const { services, runtime } = await createSignedInRuntime({ balance: 1550.42 });

  await refreshRecentEarnings(runtime);

  expect((await getPublishedAccount(services)).earnings.balance).toBe('$1,550.42');
});

test('a lapse removes the earnings and the locked machines', async () => {
  const { services, runtime } = await createSignedInRuntime();
  await refreshRecentEarnings(runtime);
  services.billing.lapse();

  await refreshEntitlement(runtime);

  expect(await getPublishedAccount(services)).toMatchObject({
    isPremium: false,
    earnings: null,
    fleet: { machines: [{ name: 'rig-a' }] },
  });
});

test('sign-out publishes one snapshot, without data', async () => {
  const { services, runtime } = await createSignedInRuntime();
  const previousCount = services.widgets.getSnapshots().length;

  await signOut(runtime);
  await settleRuntime();

  expect(services.widgets.getSnapshots().slice(previousCount)).toEqual([SIGNED_OUT_SNAPSHOT]);
});

test('a launch after an interrupted sign-out publishes the signed-out snapshot', async () => {
  const { services } = await createSignedInRuntime();
  await services.keychain.deleteKey();

  await loadRuntime({ ...services });

  expect(await getPublishedAccount(services)).toBeNull();
});

test('no snapshot contains the key or the installation token', async () => {
  const { services, runtime } = await createSignedInRuntime();
  await refreshRecentEarnings(runtime);
  await settleRuntime();

  const text = JSON.stringify(services.widgets.getSnapshots());

  expect(text).toContain('rig-a');
  expect(text).not.toContain(API_KEY);
  expect(text).not.toContain(runtime.stores.credential.getState().installationToken);
});

test('a snapshot that could not be published is retried at the next state change', async () => {
  const { services, runtime } = await createSignedInRuntime();
  jest.spyOn(services.widgets, 'publish').mockRejectedValueOnce(new Error('Storage is full'));
  runtime.stores.nicknames.setState({ byMachineId: { 1: 'Attic' } });
  await settleRuntime();

  await refreshFleet(runtime);

  expect((await getPublishedAccount(services)).fleet.machines[0].name).toBe('Attic');
});
