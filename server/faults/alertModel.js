/**
 * A second implementation of the rules in docs/alerts.md, for the changes that `fleets.js` makes.
 * It imports no rule from core, so a defect there does not change the expected pushes.
 * @import { SimulatedMachine } from './fleets.js'
 */
import { getHostname } from './fleets.js';

export const TEMP_THRESHOLD_C = 80;
const REARM_TEMP_C = TEMP_THRESHOLD_C - 5;
const CONFIRMED_OUTAGE_SECONDS = 600;

// The words that identify each kind in a push, most urgent first.
const PHRASE_BY_KIND = {
  offline: 'went offline',
  temperature: 'reached|are running hot',
  error: 'reports? an error',
  deverified: '(?:was|were) deverified',
  stopped: 'stopped',
  online: '(?:is|are) back online',
  rented: 'rented',
};
const HOSTNAME_PATTERN = /rig-\d+-\d+/g;

/**
 * @typedef {object} MachineModel
 * @property {SimulatedMachine} lastOnline The last report from while the machine was online.
 * @property {'none' | 'unconfirmed' | 'confirmed'} outage
 * @property {boolean} isTemperatureArmed
 */

/**
 * Creates the model of a baseline in which every machine is online and below the threshold.
 * @param {SimulatedMachine[]} fleet
 * @returns {MachineModel[]}
 */
export function createModel(fleet) {
  return fleet.map((lastOnline) => ({ lastOnline, outage: 'none', isTemperatureArmed: true }));
}

function applyOfflineReport(model, machine) {
  const isConfirmed =
    model.outage !== 'none' || machine.secondsWithoutContact > CONFIRMED_OUTAGE_SECONDS;
  return {
    nextModel: { ...model, outage: isConfirmed ? 'confirmed' : 'unconfirmed' },
    isAlertDue: { offline: isConfirmed && model.outage !== 'confirmed' },
  };
}

function applyOnlineReport({ lastOnline, outage, isTemperatureArmed }, machine) {
  const { rentedSlots, tempC } = machine;
  const isHot = tempC >= TEMP_THRESHOLD_C;
  return {
    nextModel: {
      lastOnline: machine,
      outage: 'none',
      isTemperatureArmed: tempC <= REARM_TEMP_C || (isTemperatureArmed && !isHot),
    },
    isAlertDue: {
      online: outage === 'confirmed',
      rented: rentedSlots.some((isRented, index) => isRented && !lastOnline.rentedSlots[index]),
      stopped: lastOnline.rentedSlots.includes(true) && !rentedSlots.includes(true),
      temperature: isHot && isTemperatureArmed,
      error: machine.hasError && !lastOnline.hasError,
      deverified: machine.isDeverified && !lastOnline.isDeverified,
    },
  };
}

function formatSignature(groups, hostnames) {
  return `${groups.join(', ')} [${[...new Set(hostnames)].sort().join(' ')}]`;
}

/**
 * Applies one report to the model.
 * @param {MachineModel[]} models
 * @param {SimulatedMachine[]} fleet
 * @returns {{ nextModels: MachineModel[], signature: string | null }} `signature` is what
 *   `parseSignature` returns for the expected push, or null if none is expected.
 */
export function applyReport(models, fleet) {
  const results = fleet.map((machine, index) => {
    const applyRules = machine.secondsWithoutContact > 0 ? applyOfflineReport : applyOnlineReport;
    return { hostname: getHostname(machine), ...applyRules(models[index], machine) };
  });
  const groups = [];
  const namedHostnames = [];
  for (const kind of Object.keys(PHRASE_BY_KIND)) {
    const hostnames = results
      .filter(({ isAlertDue }) => isAlertDue[kind])
      .map(({ hostname }) => hostname);
    if (hostnames.length === 0) continue;
    // After the first kind, a push gives only the count of a group.
    if (groups.length === 0 || hostnames.length === 1) namedHostnames.push(...hostnames);
    groups.push(`${kind}: ${hostnames.length === 1 ? hostnames[0] : hostnames.length}`);
  }
  return {
    nextModels: results.map(({ nextModel }) => nextModel),
    signature: groups.length > 0 ? formatSignature(groups, namedHostnames) : null,
  };
}

/**
 * Reduces a push to its kinds and the machines that it names. A push without a known kind keeps its
 * title, which matches no expected push.
 * @param {{ title: string, body: string }} push
 * @returns {string}
 */
export function parseSignature({ title, body }) {
  const text = `${title}. ${body}`;
  const groups = Object.entries(PHRASE_BY_KIND).flatMap(([kind, phrase]) => {
    const pattern = new RegExp(
      `(?:(${HOSTNAME_PATTERN.source})|(\\d+) machines) (?:${phrase})`,
      'g',
    );
    return [...text.matchAll(pattern)].map(
      ([, hostname, count]) => `${kind}: ${hostname ?? count}`,
    );
  });
  return groups.length > 0 ? formatSignature(groups, text.match(HOSTNAME_PATTERN) ?? []) : title;
}
