import { MINUTE_MS } from '@rackyield/core';
import { getServerSettings, launchOnAlertsTab, launchWithSavedAlerts } from '../support/app/alerts';
import { advanceTime, openLink, saveNickname } from '../support/app/driver';

async function renameFirstMachine(nickname) {
  await openLink('rackyield://machine/1');
  await saveNickname(nickname);
}

test('a new nickname is registered at once', async () => {
  const services = await launchWithSavedAlerts();

  await renameFirstMachine('Attic');

  expect(getServerSettings(services).nicknames).toEqual({ 1: 'Attic' });
});

test('a nickname is registered once', async () => {
  const { notificationServer } = await launchWithSavedAlerts();
  await renameFirstMachine('Attic');

  await advanceTime(2 * MINUTE_MS);

  expect(notificationServer.getCalls('putRegistration')).toHaveLength(2);
});

test('a nickname saved while the server is unreachable is registered later', async () => {
  const services = await launchWithSavedAlerts();
  services.notificationServer.setUnreachable();
  await renameFirstMachine('Attic');
  services.notificationServer.clearFailures();

  await advanceTime(MINUTE_MS);

  expect(getServerSettings(services).nicknames).toEqual({ 1: 'Attic' });
});

test('a nickname stays on the phone while alerts are not set up', async () => {
  const { notificationServer } = await launchOnAlertsTab();

  await renameFirstMachine('Attic');

  expect(notificationServer.getCalls()).toEqual([]);
});
