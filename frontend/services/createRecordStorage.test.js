import { createMemoryStorage } from './createMemoryStorage';
import { createRecordStorage } from './createRecordStorage';

// Two UTF-16 code units each, so every second split position falls inside a character.
const LARGE_TEXTS = ['🖥'.repeat(600_000), `a${'🖥'.repeat(600_000)}`];

let storage;
let records;
beforeEach(() => {
  storage = createMemoryStorage();
  records = createRecordStorage(storage, () => {});
});

const readRows = async () =>
  (await storage.multiGet(await storage.getAllKeys())).map(([, row]) => row);

test('a record larger than one row is read back whole', async () => {
  await records.write('large', LARGE_TEXTS[0]);

  expect((await records.read(['large']))[0] === LARGE_TEXTS[0]).toBe(true);
});

test('no row of a large record reaches 1 MB', async () => {
  await records.write('large', '漢'.repeat(1_000_000));

  const rowByteCounts = (await readRows()).map((row) => Buffer.byteLength(row));
  expect(Math.max(...rowByteCounts)).toBeLessThan(1_000_000);
});

test.each([0, 1])('no row splits a surrogate pair at offset %i', async (textIndex) => {
  await records.write('large', LARGE_TEXTS[textIndex]);

  expect((await readRows()).every((row) => row.isWellFormed())).toBe(true);
});

test('a large record with a missing row reads as absent', async () => {
  await records.write('large', LARGE_TEXTS[0]);
  await storage.removeItem('rackyield.large#1');

  expect(await records.read(['large'])).toEqual([null]);
});

test('removing a large record removes all of its rows', async () => {
  await records.write('large', LARGE_TEXTS[0]);

  await records.remove((name) => name === 'large');

  expect(await storage.getAllKeys()).toEqual([]);
});

test('a record that becomes shorter leaves none of its earlier rows', async () => {
  await records.write('large', LARGE_TEXTS[0]);

  await records.write('large', 'short');

  expect(await storage.getAllKeys()).toEqual(['rackyield.large']);
});

test('concurrent updates of one record all apply', async () => {
  const incrementCount = () => records.update(['count'], (count) => count + 1);

  await Promise.all([incrementCount(), incrementCount(), incrementCount()]);

  expect(await records.read(['count'])).toEqual([3]);
});

test('an update whose read fails writes nothing', async () => {
  await records.write('count', 5);
  jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  await records.update(['count'], (count) => count + 1);

  expect(await records.read(['count'])).toEqual([5]);
});
