import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getEarningsDisplay, getMachineDisplay } from '@/widgets/display';
import {
  buildMachineRows,
  createTestServices,
  launchApp,
  launchSignedIn,
  openLink,
  openTab,
  press,
  readStorage,
} from '../support/app/driver';
import { advanceRequests } from '../support/app/earnings';

const MACHINES = buildMachineRows('rig-a', 'rig-b', 'rig-c');

async function openWidgetsScreen() {
  await openTab('Settings');
  await press(/^Widgets/);
}

const getPreviewLabel = (kind) => screen.getByTestId(`widget-${kind}`).props.accessibilityLabel;
const getLargeDisplay = ({ widgets, clock }) =>
  getMachineDisplay(widgets.getLastSnapshot(), 'large', clock.now());

test('the previews show the snapshot that the widgets received', async () => {
  const services = await launchSignedIn({ isPremium: true, machines: MACHINES, balance: 12.5 });
  await advanceRequests(1);

  await openWidgetsScreen();

  const earnings = getEarningsDisplay(services.widgets.getLastSnapshot(), services.clock.now());
  expect(getPreviewLabel('large')).toContain(getLargeDisplay(services).accessibilityLabel);
  expect(getPreviewLabel('earnings')).toContain(earnings.accessibilityLabel);
  expect(getPreviewLabel('earnings')).toContain('Balance $12.50');
});

test('the screen explains how to add a widget', async () => {
  await launchSignedIn({ machines: MACHINES });

  await openWidgetsScreen();

  expect(screen.getByText('1. Hold your home screen')).toBeOnTheScreen();
});

test('the free plan previews a locked earnings widget and requests no earnings', async () => {
  const { fakeMarketplace } = await launchSignedIn({ machines: MACHINES });

  await openWidgetsScreen();

  expect(getPreviewLabel('earnings')).toContain('Premium required');
  expect(fakeMarketplace.getRequests('earnings')).toEqual([]);
});

test('Demo Mode previews the widgets without publishing or storing anything', async () => {
  const services = createTestServices();
  await launchApp(services);
  await press('Try Demo Mode');

  await openWidgetsScreen();

  expect(getPreviewLabel('small')).toMatch(/\d of \d rented/);
  expect(getPreviewLabel('earnings')).toMatch(/Today \$/);
  expect(services.widgets.getSnapshots()).toEqual([]);
  expect(await readStorage(services)).toEqual({});
});

test('a tap on the earnings preview opens Earnings', async () => {
  await launchSignedIn({ machines: MACHINES });
  await openWidgetsScreen();

  await press(/^Earnings widget/);

  expect(screen.getByRole('tab', { name: 'Earnings' })).toBeSelected();
});

test('a tap on a row of the large preview opens that machine', async () => {
  await launchSignedIn({ isPremium: true, machines: MACHINES });
  await openWidgetsScreen();

  await press(/rig-c/, 'link');

  expect(screen.getByRole('heading', { name: 'rig-c' })).toBeOnTheScreen();
});

test("a tap on a widget's machine opens that machine", async () => {
  const services = await launchSignedIn({ isPremium: true, machines: MACHINES });

  await openLink(getLargeDisplay(services).machines[1].link);

  expect(screen.getByRole('heading', { name: 'rig-b' })).toBeOnTheScreen();
});

test('a tap that launches the app opens that machine', async () => {
  const services = await launchSignedIn({ isPremium: true, machines: MACHINES });
  const { link } = getLargeDisplay(services).machines[2];
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(link);

  await launchApp(services);

  expect(screen.getByRole('heading', { name: 'rig-c' })).toBeOnTheScreen();
});

test('a tap on the earnings widget opens Earnings', async () => {
  const { widgets, clock } = await launchSignedIn({ isPremium: true, machines: MACHINES });

  await openLink(getEarningsDisplay(widgets.getLastSnapshot(), clock.now()).link);

  expect(screen.getByRole('tab', { name: 'Earnings' })).toBeSelected();
});
