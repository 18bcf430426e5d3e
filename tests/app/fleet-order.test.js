import { fireEvent, screen } from '@testing-library/react-native';
import ReorderableList from 'react-native-reorderable-list';
import {
  API_KEY,
  applyChange,
  buildMachineRow,
  buildMachineRows,
  dragMachine,
  generateMachineRows,
  getMachineItem,
  getMachineNames,
  launchApp,
  launchSignedIn,
  press,
  pullToRefresh,
} from '../support/app/driver';

const rows = buildMachineRows('rig-a', 'rig-b', 'rig-c');
const launchFleet = (machines = rows) => launchSignedIn({ isPremium: true, machines });

test('a dragged order survives a restart', async () => {
  const services = await launchFleet();
  await dragMachine('rig-c', 0);

  await launchApp(services);

  expect(getMachineNames()).toEqual(['rig-c', 'rig-a', 'rig-b']);
});

test('the marketplace’s own order does not move the cards', async () => {
  const { fakeMarketplace } = await launchFleet();
  fakeMarketplace.addAccount({ apiKey: API_KEY, machines: [...rows].reverse() });

  await pullToRefresh();

  expect(getMachineNames()).toEqual(['rig-a', 'rig-b', 'rig-c']);
});

test('a new machine goes last', async () => {
  const { fakeMarketplace } = await launchFleet();
  await dragMachine('rig-c', 0);
  fakeMarketplace.addMachine(API_KEY, buildMachineRow({ id: 4, hostname: 'rig-d' }));

  await pullToRefresh();

  expect(getMachineNames()).toEqual(['rig-c', 'rig-a', 'rig-b', 'rig-d']);
});

test('a machine that disappears and returns keeps its position', async () => {
  const { fakeMarketplace } = await launchFleet();
  fakeMarketplace.removeMachine(API_KEY, 2);
  await pullToRefresh();
  fakeMarketplace.addMachine(API_KEY, rows[1]);

  await pullToRefresh();

  expect(getMachineNames()).toEqual(['rig-a', 'rig-b', 'rig-c']);
});

test.each([
  ['moveUp', 'rig-c', ['rig-a', 'rig-c', 'rig-b']],
  ['moveUp', 'rig-a', ['rig-a', 'rig-b', 'rig-c']],
  ['moveDown', 'rig-a', ['rig-b', 'rig-a', 'rig-c']],
  ['moveDown', 'rig-c', ['rig-a', 'rig-b', 'rig-c']],
  ['moveToTop', 'rig-c', ['rig-c', 'rig-a', 'rig-b']],
])('the screen reader action %s on %s gives %j', async (actionName, name, expectedNames) => {
  await launchFleet();

  await applyChange(() =>
    fireEvent(getMachineItem(name), 'accessibilityAction', { nativeEvent: { actionName } }),
  );

  expect(getMachineNames()).toEqual(expectedNames);
});

describe('600 machines', () => {
  const largeFleet = generateMachineRows({ machineCount: 600 });

  test('mount at most 40 cards', async () => {
    await launchFleet(largeFleet);

    expect(screen.getAllByTestId('machine-card').length).toBeLessThanOrEqual(40);
  });

  test('are reordered in the list that a long press opens', async () => {
    await launchFleet(largeFleet);
    await applyChange(() => fireEvent(getMachineItem(largeFleet[0].hostname), 'longPress'));
    const list = screen.UNSAFE_getByType(ReorderableList.type ?? ReorderableList);

    await applyChange(() => list.props.onReorder({ from: 599, to: 0 }));
    await press('Back');

    expect(getMachineNames()[0]).toBe(largeFleet[599].hostname);
  });
});
