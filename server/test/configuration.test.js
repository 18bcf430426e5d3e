import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { createConfigFromVariables, readEnvironment } from '../src/config/readEnvironment.js';
import { createProductionEnvironment } from './support/createProductionEnvironment.js';
import { createEncryptionSecret } from './support/setUpTestServer.js';

const environment = await createProductionEnvironment();

const readConfig = (overrides) =>
  createConfigFromVariables(readEnvironment({ ...environment, ...overrides }));

test('the default request cap allows 10,000 keys at the default interval of 30 seconds', () => {
  const { pollIntervalMs, maxPollsPerSecond } = readConfig();

  assert.equal(pollIntervalMs, 30_000);
  assert.ok(maxPollsPerSecond * 30 > 10_000);
});

test('several secrets are read in order, ignoring spaces', () => {
  const secrets = [createEncryptionSecret(), createEncryptionSecret()];

  assert.deepEqual(
    readConfig({ ENCRYPTION_SECRETS: secrets.join(', ') }).encryptionSecrets,
    secrets,
  );
});

test('0 is a valid proxy count', () => {
  assert.equal(readConfig({ TRUSTED_PROXY_COUNT: '0' }).trustedProxyCount, 0);
});

for (const name of Object.keys(environment)) {
  test(`a missing ${name} is named`, () => {
    assert.throws(
      () => readConfig({ [name]: undefined }),
      new RegExp(`${name} is missing: expected \\w`),
    );
  });
}

function writeKeyFile(type, options) {
  const path = join(dirname(environment.APNS_KEY_FILE), `${type}.p8`);
  const { privateKey } = generateKeyPairSync(type, options);
  writeFileSync(path, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  return path;
}

const toBase64 = (bytes) => Buffer.from(bytes).toString('base64');
const INVALID_VALUES = [
  ['ENCRYPTION_SECRETS', 'a short secret', 'changeme'],
  ['ENCRYPTION_SECRETS', 'repeated bytes', toBase64(Buffer.alloc(32, 0xab))],
  ['ENCRYPTION_SECRETS', 'an encoded phrase', toBase64('the quick brown fox jumps over 1')],
  ['ENCRYPTION_SECRETS', 'a weak second secret', `${environment.ENCRYPTION_SECRETS},changeme`],
  ['DATABASE_URL', 'text that is not a URL', 'password-for-database'],
  ['MARKETPLACE_URL', 'an address without TLS', 'http://127.0.0.1'],
  ['APNS_KEY_FILE', 'a file that is not a key', environment.APPLE_ROOT_CERTIFICATE_FILES],
  ['APNS_KEY_FILE', 'an RSA key', writeKeyFile('rsa', { modulusLength: 2048 })],
  ['APP_STORE_KEY_FILE', 'a P-384 key', writeKeyFile('ec', { namedCurve: 'secp384r1' })],
  ['GOOGLE_SERVICE_ACCOUNT_FILE', 'a file that is not JSON', environment.APNS_KEY_FILE],
  ['POLL_INTERVAL_SECONDS', 'a value below the minimum', '9'],
];

for (const [name, description, value] of INVALID_VALUES) {
  test(`${name} refuses ${description} by name, without quoting it`, () => {
    assert.throws(
      () => readConfig({ [name]: value }),
      ({ message }) => message.includes(`${name} is invalid`) && !message.includes(value),
    );
  });
}

test('a sandbox key id requires its key file', () => {
  assert.throws(
    () => readConfig({ APNS_SANDBOX_KEY_ID: 'SANDBOX123' }),
    /APNS_SANDBOX_KEY_FILE is missing/,
  );
});

test('a sandbox key file requires its key id', () => {
  assert.throws(
    () => readConfig({ APNS_SANDBOX_KEY_FILE: environment.APNS_KEY_FILE }),
    /APNS_SANDBOX_KEY_ID is missing/,
  );
});
