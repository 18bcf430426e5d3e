import { SECOND_MS } from '@rackyield/core';

/**
 * @typedef {object} Config
 * @property {string} databaseUrl
 * @property {string[]} encryptionSecrets 32 bytes each, in base64. The first encrypts; all decrypt.
 * @property {boolean} allowUndecryptableKeys Starts although no stored key has a configured secret.
 * @property {string} host
 * @property {number} port 0 selects a free port.
 * @property {string} metricsHost
 * @property {number | null} metricsPort Null serves no metrics; 0 selects a free port.
 * @property {boolean} migrateOnStart
 * @property {number} databasePoolSize
 * @property {number} pollIntervalMs
 * @property {number} maxPollsPerSecond Cap on this process's polls across all keys; 0 polls none.
 * @property {number} trustedProxyCount Reverse proxies between a client and this process.
 * @property {number} requestsPerMinute Per client address.
 * @property {number} registrationsPerMinute `PUT /registration` requests per client address.
 * @property {boolean} validateResponses Answers 500 if a response differs from openapi.yaml.
 */

export const DEFAULT_CONFIG = Object.freeze({
  allowUndecryptableKeys: false,
  host: '127.0.0.1',
  port: 0,
  metricsHost: '127.0.0.1',
  metricsPort: null,
  migrateOnStart: true,
  databasePoolSize: 10,
  pollIntervalMs: 30 * SECOND_MS,
  maxPollsPerSecond: 500,
  trustedProxyCount: 1,
  requestsPerMinute: 600,
  registrationsPerMinute: 60,
  validateResponses: false,
});

/**
 * Completes a configuration with defaults: a free loopback port and no metrics listener.
 * @param {Pick<Config, 'databaseUrl' | 'encryptionSecrets'> & Partial<Config>} overrides
 * @returns {Config}
 */
export function createConfig(overrides) {
  for (const name of ['databaseUrl', 'encryptionSecrets']) {
    if (!overrides[name]?.length) throw new TypeError(`config.${name} is required`);
  }
  return { ...DEFAULT_CONFIG, ...overrides };
}
