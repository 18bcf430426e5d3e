import { screen } from '@testing-library/react-native';
import {
  getServerSettings,
  launchOnAlertsTab,
  launchWithSavedAlerts,
  toggleSwitch,
} from '../support/app/alerts';
import { press, setAppState } from '../support/app/driver';

async function resumeWithPushState(pushState) {
  const { pushGateway } = await launchOnAlertsTab();
  await setAppState('background');
  pushGateway.updateState(pushState);
  await setAppState('active');
}

describe('reminders', () => {
  test('are offered when the offline alert is first turned on', async () => {
    await launchOnAlertsTab();

    await toggleSwitch('Goes offline');

    expect(screen.getByText(/One push is easy to sleep through/)).toBeOnTheScreen();
  });

  test('are omitted unless they are chosen', async () => {
    const services = await launchWithSavedAlerts();

    expect(getServerSettings(services)).not.toHaveProperty('reminderMinutes');
  });

  test.each([
    ['5 min', 5],
    ['15 min', 15],
    ['1 h', 60],
  ])('"%s" registers %i minutes', async (label, expectedMinutes) => {
    const services = await launchWithSavedAlerts();

    await press(label, 'radio');
    await press('Save');

    expect(getServerSettings(services).reminderMinutes).toBe(expectedMinutes);
  });

  test('"Never" removes a saved interval and leaves nothing unsaved', async () => {
    const services = await launchWithSavedAlerts();
    await press('5 min', 'radio');
    await press('Save');

    await press('Never', 'radio');
    await press('Save');

    expect(getServerSettings(services)).not.toHaveProperty('reminderMinutes');
    expect(screen.queryByText('Unsaved changes')).toBeNull();
  });
});

describe('on iOS', () => {
  test('the offline alert sounds through Focus, without a setting to open', async () => {
    await resumeWithPushState({ urgentAlertAccess: 'unsupported' });

    expect(screen.getByText('Sounds through Focus')).toBeOnTheScreen();
    expect(screen.queryByText('Do Not Disturb')).toBeNull();
  });

  test('no sound is promised while notifications are denied', async () => {
    await resumeWithPushState({ urgentAlertAccess: 'unsupported', permission: 'denied' });

    expect(screen.queryByText(/^Sounds through/)).toBeNull();
  });
});

describe('on Android', () => {
  test('no sound is promised while the channel obeys Do Not Disturb', async () => {
    await resumeWithPushState({ urgentAlertAccess: 'blocked' });

    expect(screen.queryByText(/^Sounds through/)).toBeNull();
  });

  test('the override that the user allows in the system settings shows on return', async () => {
    await resumeWithPushState({ urgentAlertAccess: 'blocked' });

    await press(/^Do Not Disturb/);
    await setAppState('background');
    await setAppState('active');

    expect(screen.getByText('Sounds through Do Not Disturb')).toBeOnTheScreen();
  });
});
