import { HOUR_MS, MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import {
  advanceTime,
  API_KEY,
  applyChange,
  buildMachineRow,
  buildMachineRows,
  launchApp,
  launchSignedIn,
  openLink,
  openTab,
  press,
  saveNickname,
  pullToRefresh,
  readStorage,
  setAirplaneMode,
  signOut,
  typeText,
} from '../support/app/driver';
import { getEventTitles, launchRegistered, runServerPoll } from '../support/app/monitoring';

const CURRENT_TIME = new Date(2026, 10, 18, 14);

function buildEvent(machineId, machineName, ageMs, kind = 'stopped') {
  const occurredAt = new Date(CURRENT_TIME - ageMs).toISOString();
  return { kind, machineId, machineName, occurredAt, details: {} };
}

const EVENTS = [buildEvent('1', 'rig-a', HOUR_MS), buildEvent('2', 'rig-b', 20 * HOUR_MS)];
const buildEvents = (eventCount) =>
  Array.from({ length: eventCount }, (_, index) => buildEvent('1', 'rig-a', index * MINUTE_MS));
const getListProps = () => screen.UNSAFE_getByType(SectionList).props;
const countListedEvents = () => getListProps().sections.flatMap(({ data }) => data).length;
const scrollToEnd = () => applyChange(() => getListProps().onEndReached?.());
const openActivity = () => press('Activity', 'radio');
const openFirstMachine = () => openLink('rackyield://machine/1');

async function launchWithEvents(events, machines = buildMachineRows('rig-a', 'rig-b', 'rig-c')) {
  const services = await launchRegistered({ machines, currentTime: CURRENT_TIME.toISOString() });
  services.notificationServer.addEvents(events);
  return services;
}

async function launchActivity(...options) {
  const services = await launchWithEvents(...options);
  await openActivity();
  return services;
}

async function filterByMachine(name) {
  await press(/^Filter by machine/);
  await typeText('Find a machine', name);
  await press(name);
}

async function relaunchOffline(services) {
  await setAirplaneMode(services, true);
  await launchApp(services);
  await openTab('Alerts');
}

describe('the list', () => {
  test('groups events by day, newest first', async () => {
    await launchActivity(EVENTS);

    const texts = screen.getAllByText(/^(Today|Yesterday|rig-. stopped|\d\d:00)$/);
    expect(texts.map((text) => text.props.children).join(', ')).toBe(
      'Today, rig-a stopped, 13:00, Yesterday, rig-b stopped, 18:00',
    );
  });

  test('uses a machine’s nickname', async () => {
    await launchActivity(EVENTS);
    await press(/^rig-a stopped/);
    await saveNickname('Basement');

    await press('Back');

    expect(getEventTitles()).toEqual(['Basement stopped', 'rig-b stopped']);
  });

  test('uses the recorded name of a machine that has left the fleet', async () => {
    await launchActivity([buildEvent('99', 'sold-rig', HOUR_MS)]);

    expect(getEventTitles()).toEqual(['sold-rig stopped']);
  });

  test('asks for an update when the server sends an unknown kind', async () => {
    await launchActivity([buildEvent('1', 'rig-a', HOUR_MS, 'future_kind')]);

    expect(screen.getByText('Update Rackyield to see this event')).toBeOnTheScreen();
  });

  test('shows an event that was not pushed after a pull to refresh', async () => {
    const services = await launchActivity([]);
    await runServerPoll(services);
    services.fakeMarketplace.rentGpu(API_KEY, 1);
    await runServerPoll(services);

    await pullToRefresh();

    expect(getEventTitles()).toEqual(['rig-a rented']);
  });

  test('refreshes when its tab opens', async () => {
    const { notificationServer } = await launchActivity([]);
    await openTab('Fleet');
    notificationServer.addEvents(EVENTS);

    await openTab('Alerts');

    expect(getEventTitles()).toHaveLength(2);
  });

  test('shows a pushed event at once', async () => {
    const services = await launchActivity([]);
    await runServerPoll(services);

    services.fakeMarketplace.startProblem(API_KEY, 1, 'deverified');
    await runServerPoll(services);

    expect(getEventTitles()).toEqual(['rig-a was deverified']);
  });
});

describe('without events', () => {
  test('shows a skeleton while loading', async () => {
    const { notificationServer } = await launchWithEvents(EVENTS);
    notificationServer.holdCalls('getEvents');

    await openActivity();

    expect(screen.getByLabelText('Loading activity')).toBeOnTheScreen();
  });

  test('shows the empty state', async () => {
    await launchActivity([]);

    expect(screen.getByText('No activity yet')).toBeOnTheScreen();
  });

  test('leads an unregistered user to the alert settings, without a request', async () => {
    const { notificationServer } = await launchSignedIn({ isPremium: true });
    await openTab('Alerts');
    await openActivity();
    await pullToRefresh();

    await press('Set up alerts');

    expect(screen.getByRole('switch', { name: 'Goes offline' })).toBeOnTheScreen();
    expect(notificationServer.getCalls()).toEqual([]);
  });

  test('loads on Retry after a failure', async () => {
    const { notificationServer } = await launchWithEvents(EVENTS);
    notificationServer.setUnreachable('getEvents');
    await openActivity();
    expect(screen.getByText('Activity did not load')).toBeOnTheScreen();
    notificationServer.clearFailures();

    await press('Retry');

    expect(getEventTitles()).toHaveLength(2);
  });
});

describe('the filter', () => {
  test('finds one of 600 machines and shows only its events', async () => {
    const machines = Array.from({ length: 600 }, (_, index) => buildMachineRow({ id: index + 1 }));
    await launchActivity([...EVENTS, buildEvent('587', 'rig-587', HOUR_MS)], machines);

    await filterByMachine('rig-587');

    expect(getEventTitles()).toEqual(['rig-587 stopped']);
  });

  test('can be cleared from a machine without events', async () => {
    await launchActivity(EVENTS);
    await filterByMachine('rig-c');
    expect(screen.getByText('No activity for rig-c')).toBeOnTheScreen();

    await press('Clear filter');

    expect(getEventTitles()).toHaveLength(2);
  });
});

describe('pagination', () => {
  test('loads the next page at the end of the list', async () => {
    await launchActivity(buildEvents(130));
    expect(countListedEvents()).toBe(100);

    await scrollToEnd();

    expect(countListedEvents()).toBe(130);
  });

  test('keeps the loaded events when the next page fails, and loads it on Retry', async () => {
    const { notificationServer } = await launchActivity(buildEvents(130));
    notificationServer.setUnreachable('getEvents');
    await scrollToEnd();
    expect(countListedEvents()).toBe(100);
    notificationServer.clearFailures();

    await press('Retry');

    expect(countListedEvents()).toBe(130);
  });

  test('requests only the first page on a pull to refresh', async () => {
    const { notificationServer } = await launchActivity(buildEvents(130));
    await scrollToEnd();
    const earlierCallCount = notificationServer.getCalls('getEvents').length;

    await pullToRefresh();

    expect(notificationServer.getCalls('getEvents')).toHaveLength(earlierCallCount + 1);
  });
});

describe('the cache', () => {
  test('holds the newest page, and only that, for an offline launch', async () => {
    const services = await launchActivity(buildEvents(130));
    await scrollToEnd();
    await filterByMachine('rig-b');

    await relaunchOffline(services);

    expect(screen.getByText('Showing saved activity')).toBeOnTheScreen();
    expect(countListedEvents()).toBe(100);
  });

  test('is updated after a launch that restored it', async () => {
    const services = await launchActivity([]);
    services.notificationServer.addEvents(EVENTS);
    await launchApp(services);
    await openTab('Alerts');

    await relaunchOffline(services);

    expect(getEventTitles()).toHaveLength(2);
  });

  test('can be filtered offline', async () => {
    await relaunchOffline(await launchActivity(EVENTS));

    await filterByMachine('rig-b');

    expect(getEventTitles()).toEqual(['rig-b stopped']);
  });

  test('ignores a response that arrives after sign-out', async () => {
    const services = await launchWithEvents(EVENTS);
    services.notificationServer.holdCalls('deleteRegistration');
    const releaseResponse = services.notificationServer.holdCalls('getEvents');
    await openActivity();
    await signOut();

    await applyChange(releaseResponse);
    await advanceTime(MINUTE_MS);

    expect(JSON.stringify(await readStorage(services))).not.toContain('rig-a');
  });
});

describe('Machine Detail', () => {
  test('shows the machine’s five latest events', async () => {
    await launchWithEvents([...buildEvents(6), buildEvent('2', 'rig-b', 0, 'deverified')]);

    await openFirstMachine();

    expect(getEventTitles()).toEqual(Array(5).fill('rig-a stopped'));
  });

  test('leads an unregistered user to the Alerts tab', async () => {
    await launchSignedIn({ isPremium: true, machines: buildMachineRows('rig-a') });
    await openFirstMachine();

    await press('Open Alerts');

    expect(screen.getByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
  });
});
