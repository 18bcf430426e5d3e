/** @import { Config } from './createConfig.js' */
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { MARKETPLACE_ORIGIN, SECOND_MS } from '@rackyield/core';
import { bool, cleanEnv, EnvMissingError, makeValidator, str } from 'envalid';
import { createConfig, DEFAULT_CONFIG } from './createConfig.js';

const SECRET_PATTERN = /^[A-Za-z0-9+/]{43}=$/;
// 32 random bytes have about 30 distinct values; a typed phrase or a repeated pattern has fewer.
const MIN_DISTINCT_SECRET_BYTES = 22;

/** Names every missing or invalid environment variable, and quotes no value. */
export class ConfigError extends Error {
  name = 'ConfigError';
}

function createValidator(requirement, parse) {
  const validate = makeValidator((value) => {
    const result = parse(value.toString().trim());
    if (result === false) throw new ConfigError(requirement);
    return result;
  });
  return (options) => validate({ desc: requirement, ...options });
}

function createIntegerValidator(minimum, maximum, defaultValue) {
  return createValidator(
    `an integer from ${minimum} to ${maximum}`,
    (value) => /^\d+$/.test(value) && +value >= minimum && +value <= maximum && Number(value),
  )({ default: defaultValue });
}

function isStrongSecret(secret) {
  const bytes = Buffer.from(secret, 'base64');
  const isText = bytes.every((byte) => byte < 0x80);
  return SECRET_PATTERN.test(secret) && !isText && new Set(bytes).size >= MIN_DISTINCT_SECRET_BYTES;
}

const splitList = (value) => value.split(',').map((item) => item.trim());

const validateText = createValidator('a non-empty string', (value) => value !== '' && value);
const validatePostgresUrl = createValidator(
  'a postgres:// URL',
  (value) => ['postgres:', 'postgresql:'].includes(new URL(value).protocol) && value,
);
const validateHttpsUrl = createValidator(
  'an https:// URL',
  (value) => new URL(value).protocol === 'https:' && value,
);
const validateSecrets = createValidator(
  'comma-separated outputs of `openssl rand -base64 32`',
  (value) => splitList(value).every(isStrongSecret) && splitList(value),
);
const validatePrivateKeyFile = createValidator(
  'the path of a readable P-256 (prime256v1) .p8 key',
  (path) => {
    const key = createPrivateKey(readFileSync(path));
    const isP256 = key.asymmetricKeyDetails.namedCurve === 'prime256v1';
    return isP256 && key.export({ type: 'pkcs8', format: 'pem' });
  },
);
const validateCertificateFiles = createValidator('comma-separated paths of certificates', (paths) =>
  splitList(paths).map((path) => new X509Certificate(readFileSync(path)).toString()),
);
const validateServiceAccountFile = createValidator(
  "the path of a service account's JSON key",
  (path) => {
    const account = JSON.parse(readFileSync(path, 'utf8'));
    createPrivateKey(account.private_key);
    return Boolean(account.client_email && account.project_id) && account;
  },
);

export const DATABASE_VARIABLES = { DATABASE_URL: validatePostgresUrl() };

export const STORAGE_VARIABLES = { ...DATABASE_VARIABLES, ENCRYPTION_SECRETS: validateSecrets() };

export const SERVER_VARIABLES = {
  ...STORAGE_VARIABLES,
  ALLOW_UNDECRYPTABLE_KEYS: bool({
    default: DEFAULT_CONFIG.allowUndecryptableKeys,
    desc: 'true or false',
  }),
  HOST: validateText({ default: DEFAULT_CONFIG.host }),
  PORT: createIntegerValidator(0, 65535, 8080),
  METRICS_HOST: validateText({ default: DEFAULT_CONFIG.metricsHost }),
  METRICS_PORT: createIntegerValidator(0, 65535, 9464),
  LOG_LEVEL: str({
    choices: ['debug', 'info', 'warn', 'error'],
    default: 'info',
    desc: 'debug, info, warn or error',
  }),
  MIGRATE_ON_START: bool({ default: DEFAULT_CONFIG.migrateOnStart, desc: 'true or false' }),
  DATABASE_POOL_SIZE: createIntegerValidator(4, 100, DEFAULT_CONFIG.databasePoolSize),
  POLL_INTERVAL_SECONDS: createIntegerValidator(10, 300, DEFAULT_CONFIG.pollIntervalMs / SECOND_MS),
  MAX_POLLS_PER_SECOND: createIntegerValidator(0, 10_000, DEFAULT_CONFIG.maxPollsPerSecond),
  TRUSTED_PROXY_COUNT: createIntegerValidator(0, 10, DEFAULT_CONFIG.trustedProxyCount),
  REQUESTS_PER_MINUTE: createIntegerValidator(1, 1e6, DEFAULT_CONFIG.requestsPerMinute),
  REGISTRATIONS_PER_MINUTE: createIntegerValidator(1, 1e6, DEFAULT_CONFIG.registrationsPerMinute),
  MARKETPLACE_URL: validateHttpsUrl({ default: MARKETPLACE_ORIGIN }),
  APP_ID: validateText({ default: 'com.rackyield.app' }),
  PRODUCT_ID: validateText({ default: 'rackyield_premium_monthly' }),
  APNS_TEAM_ID: validateText(),
  APNS_KEY_ID: validateText(),
  APNS_KEY_FILE: validatePrivateKeyFile(),
  APNS_SANDBOX_KEY_ID: validateText({
    default: undefined,
    requiredWhen: (variables) => variables.APNS_SANDBOX_KEY_FILE !== undefined,
  }),
  APNS_SANDBOX_KEY_FILE: validatePrivateKeyFile({
    default: undefined,
    requiredWhen: (variables) => variables.APNS_SANDBOX_KEY_ID !== undefined,
  }),
  APP_STORE_ISSUER_ID: validateText(),
  APP_STORE_KEY_ID: validateText(),
  APP_STORE_KEY_FILE: validatePrivateKeyFile(),
  APPLE_ROOT_CERTIFICATE_FILES: validateCertificateFiles(),
  GOOGLE_SERVICE_ACCOUNT_FILE: validateServiceAccountFile(),
};

/**
 * Validates environment variables. A `*_FILE` variable resolves to the parsed file.
 * @param {Record<string, string | undefined>} environment
 * @param {object} [specifications] The variables that the command needs.
 * @returns {Record<string, unknown>}
 * @throws {ConfigError}
 */
export function readEnvironment(environment, specifications = SERVER_VARIABLES) {
  return cleanEnv(environment, specifications, {
    // The default reporter prints the invalid value, which can be a secret.
    reporter({ errors }) {
      const lines = Object.entries(errors).map(([name, error]) => {
        const fault = error instanceof EnvMissingError ? 'missing' : 'invalid';
        return `  ${name} is ${fault}: expected ${specifications[name].desc}`;
      });
      if (lines.length > 0) throw new ConfigError(`Invalid configuration:\n${lines.join('\n')}`);
    },
  });
}

/**
 * Converts the result of `readEnvironment` to the server's configuration.
 * @param {Record<string, unknown>} variables
 * @returns {Config}
 */
export function createConfigFromVariables(variables) {
  return createConfig({
    databaseUrl: variables.DATABASE_URL,
    encryptionSecrets: variables.ENCRYPTION_SECRETS,
    allowUndecryptableKeys: variables.ALLOW_UNDECRYPTABLE_KEYS,
    host: variables.HOST,
    port: variables.PORT,
    metricsHost: variables.METRICS_HOST,
    metricsPort: variables.METRICS_PORT,
    migrateOnStart: variables.MIGRATE_ON_START,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    pollIntervalMs: variables.POLL_INTERVAL_SECONDS * SECOND_MS,
    maxPollsPerSecond: variables.MAX_POLLS_PER_SECOND,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
    registrationsPerMinute: variables.REGISTRATIONS_PER_MINUTE,
  });
}
