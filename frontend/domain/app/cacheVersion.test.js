import { parseMachineList } from '@rackyield/core';
import version1Records from '../../../tests/support/app/storedRecordsVersion1.json';
import { CACHE_VERSION, migrateCachedQuery } from './cacheVersion';

const VERSION_1_FLEET = version1Records['rackyield.cache.["machines"]'].data;
const [CURRENT_MACHINE] = parseMachineList({ machines: [{ id: 1 }] }, new Date(0));

test('a version 1 machine keeps its values and has every current field', () => {
  const [machine] = migrateCachedQuery(VERSION_1_FLEET).state.data.machines;

  expect(machine).toMatchObject(VERSION_1_FLEET.data.machines[0]);
  expect(Object.keys(CURRENT_MACHINE).filter((field) => machine[field] === undefined)).toEqual([]);
});

test('a version 1 response without a migration is not given the current version', () => {
  const record = { queryKey: ['removedQuery'], data: {}, updatedAt: 1 };

  expect(migrateCachedQuery(record).buster).not.toBe(CACHE_VERSION);
});

test('a response from the future is dated now', () => {
  jest.useFakeTimers({ now: 1000 });

  expect(migrateCachedQuery(VERSION_1_FLEET).state.dataUpdatedAt).toBe(1000);
});
