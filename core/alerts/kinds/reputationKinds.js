/**
 * @import { Machine } from '../../machine.js'
 * @import { AlertKind } from '../alertKinds.js'
 */
import { isOffline } from '../../machine.js';
import { findProblem } from '../../problems/problem.js';
import { DAY_MS, getElapsedMs, MINUTE_MS } from '../../time.js';
import { formatNounCount } from './wording.js';

const REPORT_EXPIRY_MS = 7 * DAY_MS;
const MIN_VERIFIED_RELIABILITY = 0.9;
const RELIABILITY_HIGH_PERIOD_MS = 7 * DAY_MS;
// Reliability dips and recovers around every short outage.
const RELIABILITY_DROP_DURATION_MS = 30 * MINUTE_MS;
const RELIABILITY_DROP_PERMILLE = 20;
// Hysteresis: a value that fluctuates around the limit is one problem.
const RECOVERED_RELIABILITY_DROP_PERMILLE = 15;

// The app shows tenths of a percent. Finer changes come with every report and are not stored.
const toPermille = (fraction) => Math.round(fraction * 1000);
const formatReliability = (fraction) => `${(toPermille(fraction) / 10).toFixed(1)}%`;

/**
 * Reports whether a verified machine is under the 90% that verification requires.
 * @param {Pick<Machine, 'reliability' | 'verified'>} machine
 * @returns {boolean}
 */
export function isReliabilityCritical({ reliability, verified }) {
  const isLow = Number.isFinite(reliability) && reliability < MIN_VERIFIED_RELIABILITY;
  return isLow && verified === 'verified';
}

/** @type {AlertKind} */
export const deverified = {
  toggle: 'health',
  problem: {
    severity: 'critical',
    isTracked: true,
    isDecidable: ({ verified }) => typeof verified === 'string',
    detect: ({ machine }) => (machine.verified === 'deverified' ? {} : null),
  },
  wording: {
    adjective: 'deverified',
    plural: 'were deverified',
    describeOne: () => ['was deverified', 'Most renters will not see it in search'],
  },
};

/** @type {AlertKind} */
export const reported = {
  toggle: 'health',
  problem: {
    severity: 'warning',
    isTracked: true,
    isOccurrence: true,
    // The problem expires with time, also while reports omit the count.
    isDecidable: () => true,
    updateHistory({ machine: { reportCount }, history, currentTime }) {
      if (!Number.isFinite(reportCount)) return;
      if (reportCount > history.reportCount) {
        const details = { reportCount, addedReportCount: reportCount - history.reportCount };
        history.latestReport = { reportedAt: currentTime.toISOString(), details };
      }
      history.reportCount = reportCount;
    },
    restoreHistory: ({ since, details }) => ({ latestReport: { reportedAt: since, details } }),
    detect({ history, currentTime }) {
      if (!history?.latestReport) return null;
      const { reportedAt, details } = history.latestReport;
      return getElapsedMs(reportedAt, currentTime) < REPORT_EXPIRY_MS ? details : null;
    },
    getStartTime: ({ history }) => history.latestReport.reportedAt,
    hasEscalated: (previous, current) => current.since !== previous.since,
  },
  wording: {
    adjective: 'reported',
    plural: 'were reported by renters',
    describeOne: ({ reportCount, addedReportCount }) => [
      addedReportCount === 1 ? 'was reported by a renter' : 'was reported by renters',
      `${formatNounCount(addedReportCount, 'new report')}, ${reportCount} in total`,
    ],
  },
};

/** @type {AlertKind} */
export const reliabilityDrop = {
  toggle: 'health',
  problem: {
    severity: 'warning',
    isTracked: true,
    timerField: 'reliabilityLowSince',
    isDecidable: (machine) => !isOffline(machine) && Number.isFinite(machine.reliability),
    updateHistory(input) {
      const { history, currentTime } = input;
      updateReliabilityHighs(input);
      if (isReliabilityLow(input)) history.reliabilityLowSince ??= currentTime.toISOString();
      else delete history.reliabilityLowSince;
    },
    restoreHistory: ({ since, details }) => ({
      reliabilityLowSince: since,
      reliabilityHighs: [{ permille: toPermille(details.highReliability), endedAt: since }],
    }),
    detect(input) {
      const { machine, history, currentTime } = input;
      if (!history?.reliabilityLowSince || !isReliabilityLow(input)) return null;
      const lowMs = getElapsedMs(history.reliabilityLowSince, currentTime);
      if (lowMs < RELIABILITY_DROP_DURATION_MS) return null;
      return {
        reliability: toPermille(machine.reliability) / 1000,
        highReliability: history.reliabilityHighs[0].permille / 1000,
      };
    },
    getStartTime: ({ history }) => history.reliabilityLowSince,
    getSeverity: (details, machine) => (isReliabilityCritical(machine) ? 'critical' : 'warning'),
  },
  wording: {
    adjective: 'less reliable',
    plural: 'lost reliability',
    describeOne: ({ reliability, highReliability }) => [
      `fell to ${formatReliability(reliability)} reliability`,
      `Its high of the last 7 days is ${formatReliability(highReliability)}`,
    ],
  },
};

// A sliding-window maximum. `reliabilityHighs` has the earlier values that exceed every later one,
// highest and oldest first, so it is absent while reliability is steady or rising.
function updateReliabilityHighs({ machine, history, currentTime }) {
  const previousPermille = history.reliabilityPermille;
  const permille = toPermille(machine.reliability);
  history.reliabilityPermille = permille;
  const hasFallen = permille < previousPermille;
  if (!hasFallen && !history.reliabilityHighs) return;

  const highs = (history.reliabilityHighs ?? []).filter(
    (high) =>
      high.permille > permille &&
      getElapsedMs(high.endedAt, currentTime) < RELIABILITY_HIGH_PERIOD_MS,
  );
  if (hasFallen) highs.push({ permille: previousPermille, endedAt: currentTime.toISOString() });
  if (highs.length > 0) history.reliabilityHighs = highs;
  else delete history.reliabilityHighs;
}

function isReliabilityLow({ machine, history }) {
  if (!history.reliabilityHighs) return false;
  const dropPermille = history.reliabilityHighs[0].permille - toPermille(machine.reliability);
  return findProblem(history.problems, 'reliability_drop')
    ? dropPermille >= RECOVERED_RELIABILITY_DROP_PERMILLE
    : dropPermille >= RELIABILITY_DROP_PERMILLE;
}
