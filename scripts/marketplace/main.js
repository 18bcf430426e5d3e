// Compares the marketplace's responses with the parsers and with the assumptions that
// docs/marketplace.md lists. It makes only GET requests, and prints no value from a response.
import { setTimeout as waitForDelay } from 'node:timers/promises';
import { MARKETPLACE_ORIGIN } from '@rackyield/core';
import { collectSamples } from './collectSamples.js';
import { compareSamples } from './compareSamples.js';

const USAGE_EXIT_CODE = 2;
const ORIGIN_PATTERN = /^(https:\/\/\S+|http:\/\/127\.0\.0\.1:\d+(\/\S*)?)$/;

function exitWithUsageError(message) {
  console.error(message);
  process.exit(USAGE_EXIT_CODE);
}

const apiKey = process.env.MARKETPLACE_API_KEY?.trim();
const baseUrl = process.env.MARKETPLACE_URL || MARKETPLACE_ORIGIN;
if (!apiKey) exitWithUsageError('MARKETPLACE_API_KEY must be set');
if (!ORIGIN_PATTERN.test(baseUrl)) {
  exitWithUsageError('MARKETPLACE_URL must be an HTTPS URL, or an HTTP URL on 127.0.0.1');
}

console.log('Sending requests. This takes about a minute.');
const clock = { now: () => new Date() };
const findings = compareSamples(await collectSamples({ apiKey, baseUrl, clock, waitForDelay }));
for (const { outcome, name, detail = '' } of findings) {
  console.log(`${outcome.padEnd(9)}${name.padEnd(30)}${detail}`.trimEnd());
}
if (findings.some(({ outcome }) => outcome === 'mismatch')) process.exitCode = 1;
