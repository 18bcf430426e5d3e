import { createMarketplaceClient, findMachineProblems, getDayNumber } from '@rackyield/core';
import fc from 'fast-check';
import { createFakeHttpClient } from './createFakeHttpClient.js';
import {
  buildMachineRow,
  createFakeMarketplace,
  generateMachineRows,
} from './createFakeMarketplace.js';
import { TEST_KEYS } from './testKeys.js';

const START_TIME = new Date('2027-03-17T12:00:00Z');
const TODAY = getDayNumber(START_TIME);
const apiKey = 'key';

function createFixture() {
  let currentTime = START_TIME;
  const clock = { now: () => currentTime };
  const fake = createFakeMarketplace({ clock });
  fake.addAccount({ apiKey, machines: [buildMachineRow({ id: 1, slots: 'Dxxx' })] });
  const client = createMarketplaceClient({ httpClient: createFakeHttpClient(fake), clock });
  return {
    fake,
    client,
    advanceTime: (durationMs) => (currentTime = new Date(currentTime.getTime() + durationMs)),
    fetchMachine: async () => (await client.fetchMachines({ apiKey })).machines[0],
    sendGet: (url, key = apiKey) =>
      fake.handleRequest({ method: 'GET', url, headers: { authorization: `Bearer ${key}` } }),
  };
}

const getEarningsUrl = (startDay, endDay) =>
  `/api/v0/users/me/machine-earnings/?sday=${startDay}&eday=${endDay}`;
const sumGpuMicros = (rows) => rows.reduce((sum, row) => sum + Math.round(row.gpu_earn * 1e6), 0);

describe('machine list', () => {
  test.each([
    ['fleet', 6],
    ['quirks', 11],
    ['empty', 0],
    ['large', 600],
  ])('the %s key lists %i machines', async (keyName, machineCount) => {
    const { machines } = await createFixture().client.fetchMachines({ apiKey: TEST_KEYS[keyName] });
    expect(machines).toHaveLength(machineCount);
  });

  test.each([
    ['unknown', 'invalid_key', 404],
    [TEST_KEYS.noMachineRead, 'missing_permission', 401],
    [TEST_KEYS.twoFactor, 'two_factor_required', 401],
  ])('the key %s fails with %s', async (key, kind, status) => {
    const request = createFixture().client.fetchMachines({ apiKey: key });
    await expect(request).rejects.toMatchObject({ kind, status });
  });

  test('a revoked key answers 401 invalid_key', async () => {
    const { fake, fetchMachine } = createFixture();
    fake.revokeKey(apiKey);
    await expect(fetchMachine()).rejects.toMatchObject({ kind: 'invalid_key', status: 401 });
  });

  test('a path without the trailing slash redirects', () => {
    expect(createFixture().sendGet('/api/v0/machines?owner=me')).toMatchObject({
      status: 301,
      headers: { location: '/api/v0/machines/?owner=me' },
    });
  });

  test('generated rows depend only on the seed', () => {
    const generateRows = (seed) => generateMachineRows({ machineCount: 5, seed });
    expect(generateRows(1)).toEqual(generateRows(1));
    expect(generateRows(1)).not.toEqual(generateRows(2));
  });
});

describe('machine controls', () => {
  test('rentGpu rents the first free GPU', () => {
    const { fake } = createFixture();
    fake.rentGpu(apiKey, 1);
    expect(fake.getMachineRows(apiKey)[0].gpu_occupancy).toBe('D D x x ');
  });

  test('freeing the last rented GPU stops the machine', async () => {
    const { fake, fetchMachine } = createFixture();
    fake.freeGpu(apiKey, 1);
    expect((await fetchMachine()).status).toBe('stopped');
  });

  test('the last contact of an offline machine stays fixed', async () => {
    const { fake, fetchMachine, advanceTime } = createFixture();
    fake.setOffline(apiKey, 1, 60);
    advanceTime(300_000);
    expect((await fetchMachine()).lastSeenAt).toBe('2027-03-17T11:59:00.000Z');
  });

  test.each([
    'offline',
    'temperature',
    'error',
    'deverified',
    'unlisted',
    'listing_ending',
    'low_disk',
    'gpu_missing',
    'idle',
  ])('startProblem causes only the %s problem', async (kind) => {
    const { fake, fetchMachine } = createFixture();
    const idleSince = kind === 'idle' ? '2027-03-17T00:00:00Z' : undefined;
    const history = { expectedGpuCount: 4, idleSince };
    fake.startProblem(apiKey, 1, kind);
    const machine = await fetchMachine();
    const problems = findMachineProblems({
      machine,
      currentTime: START_TIME,
      tempThresholdC: 95,
      history,
    });
    expect(problems.map((problem) => problem.kind)).toEqual([kind]);
  });
});

describe('failures', () => {
  test.each([
    ['forbidden', { kind: 'unauthorized', status: 403 }],
    ['gone', { kind: 'provider_error', status: 410 }],
    ['rateLimited', { kind: 'transient', retryAfterMs: null }],
    ['rateLimitedWithRetryAfter', { kind: 'transient', retryAfterMs: 90_000 }],
    ['rateLimitedWithRetryDate', { kind: 'transient', retryAfterMs: 90_000 }],
    ['htmlPage', { kind: 'provider_error', status: 200 }],
    ['connectionDropped', { kind: 'transient', status: null }],
  ])('%s reaches the client as %j', async (failureName, expectedError) => {
    const { fake, fetchMachine } = createFixture();
    fake.setFailure('machines', failureName);
    await expect(fetchMachine()).rejects.toMatchObject(expectedError);
  });

  test('a failure ends after requestCount requests', () => {
    const { fake, sendGet } = createFixture();
    fake.setFailure('machines', 'serverError', { requestCount: 2 });
    expect([1, 2, 3].map(() => sendGet('/api/v0/machines/').status)).toEqual([500, 500, 200]);
  });

  test('a held response arrives after its release and delays no other endpoint', async () => {
    const { fake, client, fetchMachine } = createFixture();
    const handleResponse = jest.fn();
    const release = fake.holdResponses('machines');
    const request = fetchMachine().then(handleResponse);
    await client.fetchMarketMetrics({ apiKey });
    expect(handleResponse).not.toHaveBeenCalled();
    release();
    await request;
    expect(handleResponse).toHaveBeenCalled();
  });
});

describe('earnings', () => {
  test('totals by day and by machine agree, however the range is split', () => {
    const { fake, sendGet } = createFixture();
    fake.setRateLimitEnabled(false);
    const getBody = (startDay, endDay) =>
      sendGet(getEarningsUrl(startDay, endDay), TEST_KEYS.quirks).body;
    const dayCount = fc.integer({ min: 1, max: 250 });
    const property = fc.property(dayCount, dayCount, (firstCount, secondCount) => {
      const splitDay = TODAY - secondCount;
      const firstPart = getBody(splitDay - firstCount, splitDay);
      const secondPart = getBody(splitDay + 1, TODAY);
      expect(sumGpuMicros([...firstPart.per_day, ...secondPart.per_day])).toBe(
        sumGpuMicros(getBody(splitDay - firstCount, TODAY).per_machine),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 15 });
  });

  test('the quirks key has missing days, a deleted machine and service-level income', () => {
    const { body } = createFixture().sendGet(getEarningsUrl(TODAY - 17, TODAY), TEST_KEYS.quirks);
    expect(body.per_day).toHaveLength(16);
    expect(body.per_machine).toContainEqual(expect.objectContaining({ machine_id: 40999 }));
    expect(body.summary.total_sla).toBeGreaterThan(0);
  });

  test('machid filters per_machine but not per_day', () => {
    const url = `${getEarningsUrl(TODAY, TODAY)}&machid=21874`;
    const { body } = createFixture().sendGet(url, TEST_KEYS.fleet);
    expect(body.per_machine).toHaveLength(1);
    expect(sumGpuMicros(body.per_day)).toBeGreaterThan(sumGpuMicros(body.per_machine));
  });

  test('explicit rows count only inside the range', async () => {
    const { fake, client } = createFixture();
    const earnings = [2, 1, 0].map((age) => ({ machine_id: 7, day: TODAY - age, gpu_earn: 1.1 }));
    fake.addAccount({ apiKey, earnings, balance: 5 });
    const report = await client.fetchEarnings({ apiKey, startDay: TODAY - 1, endDay: TODAY });
    expect(report).toMatchObject({ balance: '5', byMachine: [{ machineId: '7', gpu: '2.2' }] });
  });

  test.each([
    [1999, 429],
    [2000, 200],
  ])('a request %i ms after another answers %i', (delayMs, status) => {
    const { sendGet, advanceTime } = createFixture();
    sendGet(getEarningsUrl(TODAY, TODAY));
    advanceTime(delayMs);
    expect(sendGet(getEarningsUrl(TODAY, TODAY)).status).toBe(status);
  });

  test.each([
    [366, 200],
    [367, 400],
  ])('with a limit of 366 days, a range of %i days answers %i', (dayCount, status) => {
    const { fake, sendGet } = createFixture();
    fake.setMaxEarningsDayCount(366);
    expect(sendGet(getEarningsUrl(TODAY - dayCount + 1, TODAY)).status).toBe(status);
  });
});
