import { HOUR_MS, MINUTE_MS } from '@rackyield/core';
import { createInputs, CURRENT_TIME } from '../../../tests/support/app/problems';
import { listCoverageGaps } from './coverage';

const getPastTime = (ageMs) => new Date(CURRENT_TIME - ageMs).toISOString();

function createServerQuery({ checkAgeMs = 0, historyMs = 6 * HOUR_MS, ...fields }) {
  const data = { checkedAt: getPastTime(checkAgeMs), checkedSince: getPastTime(historyMs) };
  return { serverQuery: { data, dataUpdatedAt: CURRENT_TIME.getTime(), ...fields } };
}

test.each([
  ['everything is checked', {}, []],
  ['the fleet did not refresh', { isFleetOutdated: true }, ['fleetOutdated']],
  ['a machine has no status', { machines: [{ status: null, gpus: [] }] }, ['unknownStatus']],
  ['the plan is free', { isPremium: false }, ['freePlan']],
  ['alerts are off', { isRegistered: false }, ['notRegistered']],
  ['the server has not answered', createServerQuery({ data: undefined }), ['pending']],
  [
    'an old answer is being refreshed',
    createServerQuery({ dataUpdatedAt: 0, isFetching: true }),
    ['pending'],
  ],
  ['the server fails', createServerQuery({ isError: true }), ['serverOutdated']],
  ['the last poll is 9 minutes old', createServerQuery({ checkAgeMs: 9 * MINUTE_MS }), []],
  [
    'the last poll is 10 minutes old',
    createServerQuery({ checkAgeMs: 10 * MINUTE_MS }),
    ['serverOutdated'],
  ],
  [
    'polling began under 6 hours ago',
    createServerQuery({ historyMs: 6 * HOUR_MS - 1 }),
    ['shortHistory'],
  ],
  ['market prices failed', { marketQuery: { isError: true } }, ['marketFailed']],
])('when %s, the gaps are as listed', (_, inputs, expectedGaps) => {
  const checkedInputs = {
    ...createInputs([{}]),
    ...createServerQuery({}),
    isPremium: true,
    isRegistered: true,
    marketQuery: {},
  };

  expect(listCoverageGaps({ ...checkedInputs, ...inputs })).toEqual(expectedGaps);
});
