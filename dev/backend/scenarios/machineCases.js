import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { buildOccupancyFields } from '../../../frontend/demo/sampleData/machineRows.js';

/**
 * What a case can do to its machine.
 * @typedef {object} CaseContext
 * @property {object} row The machine's row when the case starts.
 * @property {(fields: object) => void} updateRow
 * @property {(kind: string) => void} startProblem
 * @property {(offsetMs: number) => number} getUnixSeconds
 * @property {() => Promise<void>} waitForPoll Resolves once the server has seen the changes so far.
 * @property {(durationMs: number) => Promise<void>} skipTime
 */

const FLAPPING_START_COUNT = 4;
const ONLINE = { timeout: 0 };
// Old enough for the server to confirm the outage with an extra poll.
const OFFLINE = { timeout: 30 };

const setProblem = (kind) => (context) => context.startProblem(kind);
const setFields = (fields) => (context) => context.updateRow(fields);
const setSlots = (getLetters) => (context) =>
  context.updateRow(buildOccupancyFields(getLetters(context.row.num_gpus)));
const setListingEnd = (offsetMs, fields) => (context) =>
  context.updateRow({ listed: true, end_date: context.getUnixSeconds(offsetMs), ...fields });
const skipTime = (durationMs) => (context) => context.skipTime(durationMs);
const waitForPoll = (context) => context.waitForPoll();

const OUTAGE_STEPS = [setFields(OFFLINE), waitForPoll, waitForPoll];
const IDLE_STEPS = [setFields({ listed: true }), waitForPoll, skipTime(6 * HOUR_MS)];

/**
 * The cases of the control page by name. Each has a label and the steps that cause it.
 * @type {Record<string, [string, ...((context: CaseContext) => unknown)[]]>}
 */
export const MACHINE_CASES = {
  offline: ['Offline', setProblem('offline')],
  dropped: ['Offline for 3 days, so dropped from the list', ...OUTAGE_STEPS, skipTime(3 * DAY_MS)],
  unconfirmed: [
    'One offline report, then rows without a last contact',
    setFields({ timeout: 10 }),
    waitForPoll,
    setFields({ timeout: undefined }),
  ],
  flapping: [
    'Offline and online four times',
    ...Array(FLAPPING_START_COUNT)
      .fill([...OUTAGE_STEPS, setFields(ONLINE), waitForPoll])
      .flat(),
  ],
  temperature: ['Hot', setProblem('temperature')],
  failed_sensor: ['A failed sensor reads 510 °C', setFields({ gpu_max_cur_temp: 510 })],
  error: ['Error', setProblem('error')],
  vm_warning: [
    'No support for VMs',
    setFields({ error_description: 'Machine does not support VMs' }),
  ],
  gpu_missing: ['Missing GPU', setProblem('gpu_missing')],
  deverified: ['Deverified', setProblem('deverified')],
  reported: ['Renter report', setProblem('reported')],
  reliability_drop: [
    'Reliability down for 30 minutes',
    setProblem('reliability_drop'),
    waitForPoll,
    skipTime(30 * MINUTE_MS),
  ],
  rental_ended: [
    'One of its rentals ends',
    setSlots((gpuCount) => 'D'.repeat(gpuCount)),
    waitForPoll,
    setSlots((gpuCount) => 'x'.padStart(gpuCount, 'D')),
  ],
  idle: ['Idle for 6 hours', setProblem('idle'), ...IDLE_STEPS],
  idle_minimum: [
    'Idle, with too few GPUs for its smallest rental',
    setSlots((gpuCount) => 'D'.padEnd(gpuCount, 'x')),
    ({ row, updateRow }) => updateRow({ listed_min_gpu_count: row.num_gpus }),
    ...IDLE_STEPS,
  ],
  idle_disk: [
    'Idle, without disk to rent',
    setProblem('idle'),
    setFields({ disk_space: 3 }),
    ...IDLE_STEPS,
  ],
  low_disk: ['Low disk', setProblem('low_disk')],
  low_rentable_disk: ['Free disk that renters cannot get', setFields({ disk_space: 3 })],
  underpriced: ['Mistyped price', setProblem('underpriced')],
  unlisted: ['Unlisted', setProblem('unlisted')],
  listing_ending: ['Listing ends in 3 days', setProblem('listing_ending')],
  listing_indefinite: ['Listing’s end date removed', setFields({ listed: true, end_date: null })],
  listing_renewing: [
    'Listing renews itself',
    setListingEnd(6 * DAY_MS, { duration: (7 * DAY_MS) / SECOND_MS }),
  ],
  listing_expired: [
    'Listing has ended',
    setProblem('unlisted'),
    setListingEnd(-HOUR_MS, { duration: null }),
  ],
};
