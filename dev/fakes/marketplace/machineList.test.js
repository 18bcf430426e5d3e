import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rackyield/core';
import { buildMachineRow, createFakeMarketplace } from '../createFakeMarketplace.js';

const apiKey = 'key';

function createFixture() {
  let currentMs = Date.parse('2027-03-17T12:00:00Z');
  const fake = createFakeMarketplace({ clock: { now: () => new Date(currentMs) } });
  fake.addAccount({ apiKey, machines: [buildMachineRow({ id: 1 })] });
  function requestList({ delayMs = 0, key = apiKey, query = '?include_offline=1' } = {}) {
    currentMs += delayMs;
    const headers = { authorization: `Bearer ${key}` };
    return fake.handleRequest({ method: 'GET', url: `/api/v0/machines/${query}`, headers });
  }
  const listTimeouts = (options) => requestList(options).body.machines.map((row) => row.timeout);
  return { fake, requestList, listTimeouts };
}

test.each([
  [2499, 429],
  [2500, 200],
])('a list %i ms after another answers %i', (delayMs, status) => {
  const { requestList } = createFixture();
  requestList();
  expect(requestList({ delayMs }).status).toBe(status);
});

test("an account's keys share the limit, and the 429 names the remaining seconds", () => {
  const { fake, requestList } = createFixture();
  fake.addKey(apiKey, 'second-key');
  requestList();
  expect(requestList({ delayMs: 1000, key: 'second-key' })).toMatchObject({
    status: 429,
    headers: { 'retry-after': '2' },
  });
});

test.each([
  ['', 10 * HOUR_MS],
  ['?include_offline=1', 3 * DAY_MS],
])('with the query "%s" an offline machine leaves the list after %i ms', (query, cutoffMs) => {
  const { fake, listTimeouts } = createFixture();
  fake.setOffline(apiKey, 1, 10);
  expect(listTimeouts({ query, delayMs: cutoffMs - MINUTE_MS })).toHaveLength(1);
  expect(listTimeouts({ query, delayMs: MINUTE_MS })).toHaveLength(0);
});

test.each([
  ['allOffline', [[15], [45]]],
  ['emptyLists', [[], []]],
  ['staleFirstList', [[660], [0]]],
])('the fault %s gives two lists the timeouts %j', (name, expectedTimeouts) => {
  const { fake, listTimeouts } = createFixture();
  fake.setListFault(name);
  expect([listTimeouts(), listTimeouts({ delayMs: 30_000 })]).toEqual(expectedTimeouts);
});
