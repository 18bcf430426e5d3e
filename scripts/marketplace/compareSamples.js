import { ASSUMPTION_CHECKS, MANUAL_CHECKS } from './assumptions.js';
import { compareFields } from './compareFields.js';

/**
 * One line of the output. It holds counts, field names and statuses, and no value from a response.
 * @typedef {object} Finding
 * @property {'match' | 'mismatch' | 'no data' | 'manual'} outcome
 * @property {string} name
 * @property {string} [detail]
 */

/**
 * Compares the samples with the parsers and with each assumption of docs/marketplace.md.
 * @param {import('./collectSamples.js').Samples} samples
 * @returns {Finding[]}
 */
export function compareSamples(samples) {
  const requestFindings = Object.entries(samples).map(describeRequest);
  if (samples.machines.error) return requestFindings;
  return [
    ...requestFindings,
    ...compareFields(samples),
    ...Object.entries(ASSUMPTION_CHECKS).map(([name, checkAssumption]) => ({
      outcome: getOutcome(checkAssumption(samples)),
      name,
    })),
    ...Object.entries(MANUAL_CHECKS).map(([name, detail]) => ({ outcome: 'manual', name, detail })),
  ];
}

function describeRequest([sampleName, { result, error }]) {
  const name = `request ${sampleName}`;
  // A MarketplaceError quotes neither the request nor the response.
  if (error) return { outcome: 'mismatch', name, detail: error.message };
  return result ? { outcome: 'match', name } : { outcome: 'no data', name, detail: 'Not sent' };
}

function getOutcome(isConfirmed) {
  if (isConfirmed === null) return 'no data';
  return isConfirmed ? 'match' : 'mismatch';
}
