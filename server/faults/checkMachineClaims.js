/**
 * Checks what a phone was told about one machine against the reports that the marketplace served.
 * It imports no rule from core, so a defect there does not change what is expected.
 */
/**
 * @import { SimulatedMachine } from './fleets.js'
 * @import { Claim } from './parseClaims.js'
 */
import { SECOND_MS } from '@rackyield/core';
import { CONDITION_KINDS, REARM_TEMP_C, START_RULES, TEMP_THRESHOLD_C } from './fleets.js';

// A report that was requested just before a mute's end can be evaluated after it.
const MAX_RESPONSE_DELAY_MS = 3 * SECOND_MS;

const IS_TRUE_BY_KIND = {
  offline: ({ isOffline }) => isOffline,
  online: ({ isOffline }) => !isOffline,
  temperature: ({ tempC }) => tempC >= TEMP_THRESHOLD_C,
  error: ({ hasError }) => hasError,
  deverified: ({ isDeverified }) => isDeverified,
  rented: ({ rentedSlots }) => rentedSlots.includes(true),
  stopped: ({ rentedSlots }) => !rentedSlots.includes(true),
};

/** @typedef {{ machine: SimulatedMachine, requestedAtMs: number, isInDoubt: boolean }} MachineReport */

/**
 * A push that must name a revision after `before`'s, up to `after`'s.
 * @typedef {{ kind: string, before: SimulatedMachine, after: SimulatedMachine }} Expectation
 */

const isAvailability = ({ kind }) => kind === 'offline' || kind === 'online';
const getStartCount = (machine, kind) => machine.startCounts[kind === 'online' ? 'offline' : kind];

// Between two certain online reports, at least one saved report shows each start.
function listOnlineExpectations(kind, reports) {
  const machines = reports
    .filter(({ machine, isInDoubt }) => !isInDoubt && !machine.isOffline)
    .map(({ machine }) => machine);
  const isCertainStart = (before, after) =>
    kind === 'temperature'
      ? before.tempC <= REARM_TEMP_C && after.tempC >= TEMP_THRESHOLD_C
      : START_RULES[kind](before, after);
  return machines
    .slice(1)
    .map((after, index) => ({ kind, before: machines[index], after }))
    .filter(({ before, after }) => isCertainStart(before, after));
}

// After a certain online report, two certain offline reports with no online one between them.
function listOutageExpectations(reports) {
  const expectations = [];
  let before = null;
  let offlineCount = 0;
  for (const { machine, isInDoubt } of reports) {
    if (!machine.isOffline) offlineCount = 0;
    if (isInDoubt) continue;
    if (machine.isOffline) offlineCount += 1;
    else before = machine;
    if (offlineCount < 2 || !before) continue;
    expectations.push({ kind: 'offline', before, after: machine });
    before = null;
  }
  return expectations;
}

// A condition that is open when the mute ends starts then. A rental during the mute is not replayed.
function listExpectations([baseline, ...reports], mutedUntilMs) {
  const unmuted = [baseline, ...reports].filter(
    ({ requestedAtMs }) => requestedAtMs >= mutedUntilMs,
  );
  return Object.keys(START_RULES).flatMap((kind) => {
    const compared = CONDITION_KINDS.includes(kind) ? [baseline, ...unmuted] : unmuted;
    return kind === 'offline'
      ? listOutageExpectations(compared)
      : listOnlineExpectations(kind, compared);
  });
}

function listLostExpectations(expectations, claims) {
  const unusedClaims = new Set(claims);
  return expectations.filter(({ kind, before, after }) => {
    const candidates = [...unusedClaims].filter((claim) => claim.kind === kind);
    const claim =
      candidates.find(({ revision }) => revision > before.revision && revision <= after.revision) ??
      candidates.find(({ revision }) => revision === null);
    unusedClaims.delete(claim);
    // The queue drops an undelivered outage push once a later push reports the machine's state.
    const isSuperseded =
      kind === 'offline' &&
      claims.some(
        (later) => isAvailability(later) && (later.revision ?? Infinity) > after.revision,
      );
    return !claim && !isSuperseded;
  });
}

// Returns the reported state that makes the claim true.
function findCause({ kind, revision }, reports, mutedUntilMs) {
  const isCause = ({ machine, requestedAtMs }, index) =>
    (revision === null || revision === machine.revision) &&
    requestedAtMs >= mutedUntilMs - MAX_RESPONSE_DELAY_MS &&
    IS_TRUE_BY_KIND[kind](machine) &&
    getStartCount(machine, kind) > 0 &&
    (kind === 'offline' ? isSecondOfflineReport(reports, index) : !machine.isOffline);
  return reports.find(isCause)?.machine;
}

function isSecondOfflineReport(reports, index) {
  const canBePrevious = ({ machine, isInDoubt }) => machine.isOffline || !isInDoubt;
  return reports.slice(0, index).findLast(canBePrevious).machine.isOffline;
}

// The same start of the same kind, under a new collapse id.
function listDuplicates(claims, getCause) {
  const firstIds = new Map();
  return claims.filter((claim) => {
    const cause = claim.revision !== null && getCause(claim);
    if (!cause) return false;
    const startKey = `${claim.kind} ${getStartCount(cause, claim.kind)}`;
    if (!firstIds.has(startKey)) firstIds.set(startKey, claim.collapseId);
    return firstIds.get(startKey) !== claim.collapseId;
  });
}

/**
 * Checks one machine's claims.
 * @param {object} input
 * @param {MachineReport[]} input.reports The first is the baseline, and the last the final state.
 * @param {Claim[]} input.claims In the order of delivery.
 * @param {number} [input.mutedUntilMs]
 * @returns {{ expected: Expectation[], lost: Expectation[], false: Claim[], duplicate: Claim[], outOfOrder: Claim[], wrongLastState: object[] }}
 */
export function checkMachineClaims({ reports, claims, mutedUntilMs = -Infinity }) {
  const getCause = (claim) => findCause(claim, reports, mutedUntilMs);
  const expected = listExpectations(reports, mutedUntilMs);
  const named = claims.filter(({ revision }) => revision !== null);
  const lastKind = claims.findLast(isAvailability)?.kind ?? 'online';
  const { machine } = reports.at(-1);
  return {
    expected,
    lost: listLostExpectations(expected, claims),
    false: claims.filter((claim) => !getCause(claim)),
    duplicate: listDuplicates(claims, getCause),
    outOfOrder: named.filter(({ revision }, index) => revision < named[index - 1]?.revision),
    wrongLastState: IS_TRUE_BY_KIND[lastKind](machine) ? [] : [{ kind: lastKind, machine }],
  };
}
