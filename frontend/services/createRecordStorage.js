import { Mutex } from 'async-mutex';

export const FORMAT_VERSION = 1;
const KEY_PREFIX = 'rackyield.';
// Android cannot read a row of 2 MB, so a longer record is split across rows.
const MAX_ROW_LENGTH = 256 * 1024;

/**
 * Versioned JSON records. Changes apply one at a time in call order, and resolve to whether they
 * were stored. Reads give null for an absent or corrupt record, and reject if storage is
 * unavailable, so that a failed read is never taken for an empty record and overwritten.
 * @typedef {object} RecordStorage
 * @property {(names: string[]) => Promise<unknown[]>} read
 * @property {(namePrefix: string) => Promise<string[]>} listNames Includes corrupt records.
 * @property {(name: string, data: unknown) => Promise<boolean>} write
 * @property {(names: string[], getNextData: (data: unknown, index: number) => unknown) => Promise<boolean>} update
 *   Skips a record for which `getNextData` returns its argument.
 * @property {(isRemoved: (name: string) => boolean) => Promise<boolean>} remove
 * @property {() => Promise<void>} waitForWrites Resolves once every earlier change has an outcome.
 */

/**
 * Creates the record storage.
 * @param {import('./interfaces').KeyValueStorage} storage
 * @param {() => void} onChangeFailed
 * @returns {RecordStorage}
 */
export function createRecordStorage(storage, onChangeFailed) {
  const mutex = new Mutex();

  async function applyChange(change) {
    const isStored = await mutex.runExclusive(change).then(
      () => true,
      () => false,
    );
    if (!isStored) onChangeFailed();
    return isStored;
  }

  async function readTexts(keys) {
    if (keys.length === 0) return [];
    const textsByKey = new Map(await storage.multiGet(keys));
    return keys.map((key) => textsByKey.get(key));
  }

  async function decodeRecord(name, text) {
    let record = parseRecord(text);
    if (record?.partCount > 0) {
      const keys = Array.from({ length: record.partCount }, (_, index) => getPartKey(name, index));
      const joinedText = (await readTexts(keys)).join('');
      record = joinedText.length === record.length ? parseRecord(joinedText) : null;
    }
    return record?.data ?? null;
  }

  async function readRecords(names) {
    const texts = await readTexts(names.map((name) => KEY_PREFIX + name));
    return Promise.all(names.map((name, index) => decodeRecord(name, texts[index])));
  }

  async function listKeys(namePrefix = '') {
    const keyPrefix = KEY_PREFIX + namePrefix;
    return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  // A record that became shorter has fewer parts than before.
  async function writeRows(rows) {
    await storage.multiSet(rows);
    const writtenKeys = new Set(rows.map(([key]) => key));
    const obsoleteKeys = (await listKeys()).filter(
      (key) => !writtenKeys.has(key) && writtenKeys.has(KEY_PREFIX + getRecordName(key)),
    );
    if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys);
  }

  return {
    waitForWrites: () => mutex.runExclusive(() => {}),
    read: (names) => mutex.runExclusive(() => readRecords(names)),
    listNames: async (namePrefix) => [...new Set((await listKeys(namePrefix)).map(getRecordName))],
    write: (name, data) => applyChange(() => writeRows(encodeRecord(name, data))),
    update: (names, getNextData) =>
      applyChange(async () => {
        const entries = (await readRecords(names)).flatMap((data, index) => {
          const nextData = getNextData(data, index);
          return nextData === data ? [] : encodeRecord(names[index], nextData);
        });
        if (entries.length > 0) await writeRows(entries);
      }),
    remove: (isRemoved) =>
      applyChange(async () => {
        const keys = (await listKeys()).filter((key) => isRemoved(getRecordName(key)));
        if (keys.length > 0) await storage.multiRemove(keys);
      }),
  };
}

function getPartKey(name, index) {
  return `${KEY_PREFIX}${name}#${index}`;
}

function getRecordName(key) {
  return key.slice(KEY_PREFIX.length).replace(/#\d+$/, '');
}

function encodeRecord(name, data) {
  const text = JSON.stringify({ version: FORMAT_VERSION, data });
  if (text.length <= MAX_ROW_LENGTH) return [[KEY_PREFIX + name, text]];
  const parts = splitText(text);
  const header = { version: FORMAT_VERSION, partCount: parts.length, length: text.length };
  return [
    ...parts.map((part, index) => [getPartKey(name, index), part]),
    [KEY_PREFIX + name, JSON.stringify(header)],
  ];
}

function splitText(text) {
  const parts = [];
  for (let start = 0; start < text.length; start += parts.at(-1).length) {
    // Native storage cannot encode half of a surrogate pair.
    const splitsSurrogatePair = text.codePointAt(start + MAX_ROW_LENGTH - 1) > 0xffff;
    parts.push(text.slice(start, start + MAX_ROW_LENGTH - (splitsSurrogatePair ? 1 : 0)));
  }
  return parts;
}

function parseRecord(text) {
  try {
    const record = JSON.parse(text);
    return record?.version === FORMAT_VERSION ? record : null;
  } catch {
    return null;
  }
}
