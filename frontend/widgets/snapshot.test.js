import { buildTestSnapshot } from '../../tests/support/app/widgets';
import { parseWidgetSnapshot, SNAPSHOT_VERSION } from './snapshot';

test('a snapshot holds four machines of a larger fleet, and its size', () => {
  const { fleet } = buildTestSnapshot({ machines: Array(600).fill({}) }).account;

  expect(fleet.machines).toHaveLength(4);
  expect(fleet.machineCount).toBe(600);
});

test('a snapshot of the free plan holds no locked machine and no earnings', () => {
  const { account } = buildTestSnapshot({ entitlement: { premium: false } });

  expect(account.fleet.machines.map(({ name }) => name)).toEqual(['rig-a']);
  expect(account.earnings).toBeNull();
});

test('a stored snapshot is parsed unchanged', () => {
  const snapshot = buildTestSnapshot();

  expect(parseWidgetSnapshot(JSON.stringify(snapshot))).toEqual(snapshot);
});

test.each([
  ['absent', undefined],
  ['corrupt', '{"version":'],
  ['of another version', JSON.stringify({ version: SNAPSHOT_VERSION + 1, account: null })],
])('a stored snapshot that is %s is parsed as null', (_description, text) => {
  expect(parseWidgetSnapshot(text)).toBeNull();
});
