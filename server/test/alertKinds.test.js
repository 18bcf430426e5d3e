// A kind, a toggle or a detail that the OpenAPI file lacks would be refused or never shown.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import {
  ALERT_TOGGLES,
  DAY_MS,
  EVENT_KINDS,
  HOUR_MS,
  OUTAGE_KINDS,
  TRACKED_PROBLEM_KINDS,
} from '@rackyield/core';
import { load as parseYaml } from 'js-yaml';
import { buildMachineRow } from './support/machineRows.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();
const { schemas } = parseYaml(
  readFileSync(new URL('../openapi.yaml', import.meta.url), 'utf8'),
).components;

for (const [schemaName, kinds] of [
  ['Event', EVENT_KINDS],
  ['Problem', TRACKED_PROBLEM_KINDS],
  ['Outage', OUTAGE_KINDS],
]) {
  test(`the kinds of ${schemaName} are those of the table`, () => {
    assert.deepEqual(schemas[schemaName].properties.kind.enum.toSorted(), kinds.toSorted());
  });
}

test('the toggles of AlertSettings are those of the table', () => {
  const toggles = Object.entries(schemas.AlertSettings.properties)
    .filter(([, { type }]) => type === 'boolean')
    .map(([name]) => name);

  assert.deepEqual(toggles.toSorted(), ALERT_TOGGLES.toSorted());
});

test('every tracked problem is served in the documented shape', async () => {
  const host = await server.registerHost({
    machines: [
      buildMachineRow({ gpu_occupancy: 'D D D D ', num_reports: null, reliability2: 0.997 }),
    ],
  });
  host.setMachine({
    num_gpus: 3,
    gpu_occupancy: 'D x x ',
    listed_min_gpu_count: 4,
    disk_space: 3,
    num_reports: 3,
    reliability2: 0.88,
    verification: 'deverified',
    error_description: 'Xid 79',
    end_date: (server.clock.now().getTime() + DAY_MS) / 1000,
  });

  await server.runPollCycles(6.5 * HOUR_MS, HOUR_MS / 8);

  const { problems } = await host.readJson('/problems');
  assert.deepEqual(
    problems.map(({ kind }) => kind),
    TRACKED_PROBLEM_KINDS,
  );
});
