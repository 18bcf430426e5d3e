import { MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { getServerSettings, launchOnAlertsTab, toggleSwitch } from '../support/app/alerts';
import {
  advanceTime,
  applyChange,
  buildMachineRow,
  launchApp,
  openLink,
  openTab,
  press,
} from '../support/app/driver';
import { dropMachine } from '../support/app/fleet';
import {
  getEventTitles,
  getProblemTitles,
  openAttention,
  runServerPoll,
  startOutage,
} from '../support/app/monitoring';
import { addSuggestedSites } from '../support/app/sites';

const MACHINES = ['Berlin, DE', 'Berlin, DE', 'Oslo, NO'].map((geolocation, index) =>
  buildMachineRow({ id: index + 1, geolocation, earn_day: 20 }),
);

async function launchWithReminders() {
  const services = await launchOnAlertsTab({ machines: MACHINES });
  await toggleSwitch('Goes offline');
  await press('5 min', 'radio');
  await press('Save');
  return services;
}

async function launchInOutage(machineIds = [1]) {
  const services = await launchWithReminders();
  await startOutage(services, machineIds);
  return services;
}

async function countReminders(services) {
  const previousCount = services.pushGateway.getMessages().length;
  await advanceTime(5 * MINUTE_MS);
  await runServerPoll(services);
  return services.pushGateway.getMessages().length - previousCount;
}

function tapLastPush({ pushGateway }, changes) {
  return applyChange(() =>
    pushGateway.emitTap({ ...pushGateway.getMessages().at(-1).data, ...changes }),
  );
}

describe('reminders', () => {
  test('continue while the user only looks at Needs attention', async () => {
    const services = await launchInOutage();

    await openAttention();

    expect(await countReminders(services)).toBe(1);
  });

  test('end when the push is opened', async () => {
    const services = await launchInOutage([1, 3]);

    await tapLastPush(services);

    expect(await countReminders(services)).toBe(0);
  });

  test('end when the machine is removed from Needs attention', async () => {
    const services = await launchInOutage();
    await dropMachine(services, 1);
    await openAttention();

    await press('Remove rig-1');
    await press('Yes, remove');

    expect(await countReminders(services)).toBe(0);
  });

  test('end when the push launches the app', async () => {
    const services = await launchInOutage([1, 3]);
    services.pushGateway.setLaunchTap(services.pushGateway.getMessages().at(-1).data);

    await launchApp(services);

    expect(await countReminders(services)).toBe(0);
  });

  test('end for every machine when the push could not list them all', async () => {
    const services = await launchInOutage([1, 3]);

    await tapLastPush(services, { machineIds: ['1'], isMachineListTruncated: true });

    expect(await countReminders(services)).toBe(0);
  });

  test('end when the machine is opened', async () => {
    const services = await launchInOutage();

    await openLink('rackyield://machine/1');

    expect(await countReminders(services)).toBe(0);
  });

  test('continue for an outage that starts while its machine is on screen', async () => {
    const services = await launchWithReminders();
    await openLink('rackyield://machine/1');

    await startOutage(services, [1]);

    expect(await countReminders(services)).toBe(1);
  });
});

describe('"I’m on it"', () => {
  test('shows when the server accepted it', async () => {
    await launchInOutage();
    await openAttention();

    await press('I’m on it');

    expect(screen.getByText(/^On it since/)).toBeOnTheScreen();
  });

  test('is pending while the server hangs', async () => {
    const { notificationServer } = await launchInOutage();
    notificationServer.holdCalls('acknowledgeIncidents');
    await openAttention();

    await press('I’m on it');

    expect(screen.getByRole('button', { name: 'Sending…' })).toBeBusy();
  });

  test('reports its failure after a tap on the push, and can be repeated', async () => {
    const services = await launchInOutage([1, 3]);
    services.notificationServer.setUnreachable('acknowledgeIncidents');
    await tapLastPush(services);
    await advanceTime(5 * SECOND_MS);
    expect(screen.getByText('Reminders were not stopped')).toBeOnTheScreen();
    services.notificationServer.clearFailures();

    await press('Retry');

    expect(screen.queryByText('Reminders were not stopped')).toBeNull();
    expect(await countReminders(services)).toBe(0);
  });
});

describe('the outage of a site', () => {
  async function launchInSiteOutage() {
    const services = await launchWithReminders();
    await addSuggestedSites();
    await startOutage(services, [1, 2]);
    return services;
  }

  async function openActivity() {
    await openTab('Alerts');
    await press('Activity', 'radio');
  }

  test('is one entry of Needs attention, reached from Fleet’s banner', async () => {
    await launchInSiteOutage();

    await press(/Berlin is offline/);

    expect(getProblemTitles()).toEqual(['Berlin is offline']);
    expect(screen.getByText(/^About \$40 a day lost/)).toBeOnTheScreen();
  });

  test('is one row of Activity, which expands to its machines', async () => {
    await launchInSiteOutage();
    await openActivity();

    await press(/^Berlin is offline/);

    expect(getEventTitles()).toEqual([
      'Berlin is offline',
      'rig-2 went offline',
      'rig-1 went offline',
    ]);
  });

  test('is acknowledged in one step from Activity', async () => {
    const services = await launchInSiteOutage();
    await openActivity();

    await press('I’m on it');

    expect(await countReminders(services)).toBe(0);
  });

  test('is muted in one step, and listed as one mute', async () => {
    const services = await launchInSiteOutage();
    await openAttention();

    await press('Mute Berlin');
    await press('For 8 hours');
    await press('Back');
    await openTab('Alerts');

    expect(getServerSettings(services).mutes.map(({ machineId }) => machineId)).toEqual(['1', '2']);
    expect(screen.getAllByRole('button', { name: 'Unmute' })).toHaveLength(1);
  });
});
