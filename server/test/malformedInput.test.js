import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { MINUTE_MS } from '@rackyield/core';
import fc from 'fast-check';
import { load as parseYaml } from 'js-yaml';
import { API_SPEC_PATH } from '../src/api/createApp.js';
import { buildMachineRow } from './support/machineRows.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();
const specification = parseYaml(readFileSync(API_SPEC_PATH, 'utf8'));

const MALFORMED_TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  'a\r\nb',
  "'; --",
  '{"a",NULL}',
  '9'.repeat(40),
];
const EXTREME_NUMBERS = [-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324];
const MALFORMED_VALUES = [
  ...MALFORMED_TEXTS,
  ...EXTREME_NUMBERS,
  ...[
    undefined,
    null,
    true,
    [],
    [null],
    {},
    { 'a\0': 1 },
    'x'.repeat(5000),
    '0000-00-00T99:99:99Z',
  ],
];
const MALFORMED_QUERY_VALUES = [
  ...['', '%00', '%ED%A0%80', '%', '-1', '1e9', '0.5', '0000-01', '9'.repeat(40), '1&limit[a]=1'],
  ...['0-0', `${'9'.repeat(13)}-${'9'.repeat(18)}`, '2999-12'],
];

function resolveReference(node) {
  if (!node.$ref) return node;
  const segments = node.$ref.split('/').slice(1);
  return segments.reduce((parent, segment) => parent[segment], specification);
}

// Lists the path of every property and array item that a schema describes.
function listPropertyPaths(reference, path = []) {
  const { properties = {}, items, oneOf = [] } = resolveReference(reference);
  const children = [...Object.entries(properties), ...(items ? [[0, items]] : [])];
  return [
    ...children.flatMap(([name, child]) => [
      [...path, name],
      ...listPropertyPaths(child, [...path, name]),
    ]),
    ...oneOf.flatMap((variant) => listPropertyPaths(variant, path)),
  ];
}

function replaceValue(body, path, value) {
  const copy = structuredClone(body);
  path.slice(0, -1).reduce((parent, name) => parent[name], copy)[path.at(-1)] = value;
  return copy;
}

function assertHandled(response, host, description) {
  assert.ok(response.status < 500, `${description} answered ${response.status}: ${response.text}`);
  if (response.status >= 400) assert.deepEqual(Object.keys(response.body), ['code', 'message']);
  assert.ok(!response.text.includes(host.apiKey));
}

function assertCleanLog({ apiKey, pushToken }) {
  assert.doesNotMatch(server.readLog(), new RegExp(`${apiKey}|${pushToken}|"level":[56]0`));
}

const registerHost = () =>
  server.registerHost({
    apnsEnvironment: 'sandbox',
    alertSettings: {
      quietHours: { enabled: true, start: '22:00', end: '07:00' },
      timeZone: 'Europe/Berlin',
      mutes: [{ machineId: '7', until: '2027-03-10T20:00:00.000Z' }],
      nicknames: { 101: 'Garage' },
      sites: [{ id: 'oslo', name: 'Oslo', machineIds: ['101'] }],
    },
  });

test('a malformed value in any property of the registration schema causes no error', async () => {
  const host = await registerHost();
  const { schema } =
    specification.paths['/registration'].put.requestBody.content['application/json'];
  const paths = listPropertyPaths(schema);
  assert.ok(paths.some((path) => path.join('.') === 'alertSettings.mutes.0.until'));

  for (const path of paths) {
    for (const value of MALFORMED_VALUES) {
      const body = replaceValue(host.body, path, value);
      const response = await host.sendRequest('put', '/registration').send(body);
      assertHandled(response, host, `${path.join('.')}=${JSON.stringify(value)}`);
      // What was accepted must also be usable by the poller.
      if (response.status === 200) await server.runPollCycle();
    }
  }
  assertCleanLog(host);
});

test('a malformed value in any query parameter causes no error', async () => {
  const host = await registerHost();
  const parameters = Object.entries(specification.paths).flatMap(([path, { get }]) =>
    (get?.parameters ?? []).map((parameter) => ({ path, ...resolveReference(parameter) })),
  );
  assert.ok(parameters.length > 0);

  for (const { path, name } of parameters) {
    const prefix = path === '/uptime' && name !== 'month' ? 'month=2027-03&' : '';
    for (const value of [...MALFORMED_QUERY_VALUES, `1&${name}=2`]) {
      const url = `${path}?${prefix}${name}=${value}`;
      assertHandled(await host.sendRequest('get', url), host, url);
    }
  }
  assertCleanLog(host);
});

test('a malformed body or content header on any operation causes no error', async () => {
  const host = await registerHost();
  const validText = JSON.stringify(host.body);
  const requests = [
    ...['', 'null', '[]', '\0', validText.slice(0, -1), '['.repeat(1e5) + ']'.repeat(1e5)].map(
      (text) => [text],
    ),
    ['{"__proto__":{"apiKey":1}}'],
    ...['text/plain', 'application/json; charset=x', 'multipart/form-data', ';'].map((type) => [
      validText,
      { 'Content-Type': type },
    ]),
    [validText, { 'Content-Encoding': 'gzip' }],
    [validText, { 'X-Forwarded-For': 'unknown, ::g' }],
  ];

  for (const [path, operations] of Object.entries({ ...specification.paths, '/%': { get: {} } })) {
    for (const method of Object.keys(operations)) {
      for (const [text, headers = {}] of requests) {
        const response = await host.sendRequest(method, path).type('json').set(headers).send(text);
        assertHandled(
          response,
          host,
          `${method} ${path} ${JSON.stringify(headers)} ${text.slice(0, 9)}`,
        );
      }
    }
  }
  assertCleanLog(host);
});

test("malformed marketplace bodies cause no error and cost no other key's alert", async () => {
  const [malformedHost, host] = [await server.registerHost(), await server.registerHost()];
  const value = fc.oneof(
    { arbitrary: fc.constantFrom(...MALFORMED_VALUES), weight: 4 },
    fc.jsonValue(),
  );
  const fieldNames = [...Object.keys(buildMachineRow()), 'end_date', 'machine_maintenance'];
  const maintenance = fc.array(fc.record({ start_time: value, duration_hours: value }), {
    maxLength: 2,
  });
  const row = fc
    .tuple(
      fc.nat(2),
      maintenance,
      fc.dictionary(fc.constantFrom(...fieldNames), value, { maxKeys: 8 }),
    )
    .map(([id, windows, fields]) =>
      buildMachineRow({ id, machine_maintenance: windows, ...fields }),
    );
  const body = fc.oneof(
    { arbitrary: fc.record({ machines: fc.array(fc.oneof(row, row, value)) }), weight: 9 },
    value,
  );
  const bodies = fc.sample(body, { seed: 1, numRuns: 150 });

  for (const [index, malformedBody] of bodies.entries()) {
    malformedHost.setResponse({ status: 200, body: JSON.stringify(malformedBody) });
    host.setMachine({ gpu_occupancy: index % 2 === 0 ? 'x x x x ' : 'D x x x ' });
    await server.runPollCycle(5 * MINUTE_MS);
    for (const path of ['/problems', '/events', '/uptime?month=2027-03']) {
      assertHandled(await malformedHost.sendRequest('get', path), malformedHost, path);
    }
  }

  assert.equal(
    server.pushes.filter(({ pushToken }) => pushToken === host.pushToken).length,
    bodies.length,
  );
  assertCleanLog(malformedHost);
});

test('a NUL byte and a lone surrogate in a name and an error are pushed as spaces', async () => {
  const host = await server.registerHost();
  host.setMachine({ hostname: 'rig\0one', error_description: 'Xid\ud80079' });

  await server.runPollCycle();

  const { title, body } = server.pushes[0].message;
  assert.deepEqual([title, body], ['rig one reports an error', 'Xid 79 · 12:00 UTC']);
});
