// FixtureTests.swift runs the same cases against the iOS extension's parsers.
import { createMarketplaceClient, getDayNumber, parseMachineList } from '@rackyield/core';
import { createReport } from '@/domain/earnings/report';
import { summarizeRecentEarnings } from '@/domain/earnings/summary';
import { buildFleet } from '@/domain/fleet/fleet';
import { RECENT_QUERY } from '@/runtime/earnings/earningsQueries';
import { PERSISTENT_STATES } from '@/stores/storeDefinitions';
import { buildWidgetSnapshot } from '@/widgets/snapshot';
import { buildTestSnapshot, FETCHED_AT } from '../support/app/widgets';
import earningsFixture from './fixtures/earnings.json';
import names from './fixtures/names.json';
import readingCases from './fixtures/readings.json';

const { fetchedAt } = earningsFixture;
const range = RECENT_QUERY.getRange(getDayNumber(new Date(fetchedAt)));

async function fetchWidgetAmounts(body) {
  const client = createMarketplaceClient({ httpClient: { get: async () => ({ data: body }) } });
  const report = createReport(await client.fetchEarnings(range), { range, fetchedAt });
  const snapshot = buildTestSnapshot({ earnings: summarizeRecentEarnings(report) });
  const { today, last30, balance } = snapshot.account.earnings;
  return { today, last30, balance };
}

test.each(readingCases)('a row with $title', ({ row, expected }) => {
  const machines = buildFleet({
    machines: parseMachineList({ machines: [row] }, FETCHED_AT),
    machineIds: [],
    nicknames: {},
  });
  const states = {
    ...PERSISTENT_STATES,
    fleet: { machines, fetchedAt: FETCHED_AT.toISOString() },
  };

  const { account } = buildWidgetSnapshot(states, { currentTime: FETCHED_AT });

  expect(account.fleet.machines[0].reading).toEqual(expected);
});

test.each(earningsFixture.cases)('$title', async ({ body, expected }) => {
  expect(await fetchWidgetAmounts(body).catch(() => null)).toEqual(expected);
});

test('the client sends the requests that the extension sends', async () => {
  const get = jest.fn(async () => ({ data: { machines: [], per_day: [], per_machine: [] } }));
  const client = createMarketplaceClient({ httpClient: { get } });

  await client.fetchMachines({});
  await client.fetchEarnings(range);

  expect(get.mock.calls.map(([requestPath]) => requestPath)).toEqual(names.requestPaths);
});
