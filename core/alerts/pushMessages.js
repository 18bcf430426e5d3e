/**
 * @import { AlertSettings } from './alertSettings.js'
 * @import { AlertState, MachineEvent } from './alertState.js'
 */
import { EVENT_KINDS, getGoverningKind, OUTAGE_KINDS } from './alertKinds.js';
import { isPushAllowed, isWithinQuietHours } from './alertSettings.js';
import { getOfflineSite, listMachineStates } from './alertState.js';
import { describeEventGroup, formatNameList } from './describeEvent.js';
import { formatEventTime } from './formatTime.js';

/**
 * @typedef {object} PushMessage
 * @property {string} title
 * @property {string} body
 * @property {PushData} data
 * @property {boolean} silent
 * @property {boolean} isUrgent Time-sensitive on iOS, and on the urgent channel on Android.
 */

/**
 * @typedef {object} PushData
 * @property {string} kind
 * @property {string} [machineId] A tap opens this machine, or Fleet without it.
 * @property {string[]} [machineIds] The outages that opening the push acknowledges.
 * @property {true} [isMachineListTruncated] The push reports more outages than `machineIds` holds.
 */

/** @typedef {keyof typeof NOTICE_TEXTS} NoticeKind */

// These limits keep any message under the 4096 bytes that APNs and FCM accept.
const MAX_NAME_LENGTH = 40;
const MAX_BODY_LENGTH = 300;
const MAX_MACHINE_ID_COUNT = 50;

const NOTICE_TEXTS = {
  test: ['Test alert', 'Alerts reach this phone'],
  status_unknown: [
    'Machine status is unknown',
    'Rackyield cannot check your machines, so alerts are paused. Last checked',
  ],
  status_recovered: ['Checking your machines again', 'Alerts have resumed'],
  key_rejected: [
    'Alerts have stopped',
    'The marketplace rejected your API key. Open Rackyield to connect a new one',
  ],
  subscription_lapsed: [
    'Alerts have stopped',
    'Your Premium subscription has ended. Renew it to get alerts again',
  ],
  subscription_unverified: [
    'Alerts have stopped',
    'The store has not confirmed your subscription for 3 days. Open Rackyield to try again',
  ],
  registration_limit_exceeded: [
    'Alerts have stopped',
    'Your Premium subscription is in use on too many phones. Open Rackyield to get alerts on this one again',
  ],
};

/**
 * Combines the alerts of one poll into one push. The title is the most urgent kind, and the body
 * ends with that event's time in `alertSettings.timeZone`.
 * @param {object} input
 * @param {MachineEvent[]} input.alerts At least one.
 * @param {AlertSettings} input.alertSettings
 * @param {Date} input.currentTime
 * @param {AlertState | null} [input.alertState] The state after the alerts. APNs keeps only the last
 *   push for an unreachable phone, so the body names the machines that are still offline.
 * @returns {PushMessage}
 */
export function createAlertMessage(input) {
  const { alerts, alertSettings, currentTime } = input;
  const namedAlerts = alerts.map((alert) => ({
    ...alert,
    machineName: getDisplayName(alert.machineId, alert.machineName, alertSettings),
  }));
  const [firstGroup, ...otherGroups] = groupAlerts(namedAlerts);
  const { title, detail } = describeEventGroup(firstGroup);
  const sentences = [detail, ...otherGroups.map((group) => describeEventGroup(group).title)];

  const { kind, machineId, occurredAt } = firstGroup[0];
  // One machine can complete the outage or the recovery of a site.
  const isOneMachine = alerts.every(
    (alert) => alert.machineId === machineId && alert.details.siteId === undefined,
  );
  const outageIds = alerts
    .filter((alert) => OUTAGE_KINDS.includes(alert.kind))
    .map((alert) => alert.machineId);
  const isAlertUrgent = isUrgent(firstGroup[0]);
  return {
    title,
    body: formatBody(truncateText(sentences.join('. '), MAX_BODY_LENGTH), {
      ...input,
      occurredAt: new Date(occurredAt),
      reportedIds: new Set(outageIds),
    }),
    data: {
      kind,
      ...(isOneMachine && { machineId }),
      ...(outageIds.length > 0 && { machineIds: outageIds.slice(0, MAX_MACHINE_ID_COUNT) }),
      ...(outageIds.length > MAX_MACHINE_ID_COUNT && { isMachineListTruncated: true }),
    },
    silent: !isAlertUrgent && isWithinQuietHours(alertSettings, currentTime),
    isUrgent: isAlertUrgent,
  };
}

/**
 * Creates a push about the alert service itself.
 * @param {object} input
 * @param {NoticeKind} input.kind
 * @param {AlertSettings} input.alertSettings
 * @param {Date} input.currentTime
 * @param {Date} [input.occurredAt] For `status_unknown`, the last successful poll.
 * @param {AlertState | null} [input.alertState] As for `createAlertMessage`.
 * @returns {PushMessage}
 */
export function createNoticeMessage(input) {
  const { kind, alertSettings, currentTime, occurredAt = currentTime } = input;
  const [title, text] = NOTICE_TEXTS[kind];
  // The test alert takes the path of an outage, so it shows whether Focus lets one through.
  const isTest = kind === 'test';
  return {
    title,
    body: formatBody(text, { ...input, occurredAt, reportedIds: new Set() }),
    data: { kind },
    silent: !isTest && isWithinQuietHours(alertSettings, currentTime),
    isUrgent: isTest,
  };
}

// Groups by kind and site. News comes before reminders, urgent before other kinds, and a site
// before single machines.
function groupAlerts(alerts) {
  const groups = new Map();
  for (const alert of [...alerts].sort(compareImportance)) {
    const { siteId, isReminder } = alert.details;
    const key = `${alert.kind}/${siteId}/${isReminder}`;
    if (groups.has(key)) groups.get(key).push(alert);
    else groups.set(key, [alert]);
  }
  return [...groups.values()];
}

function compareImportance(first, second) {
  const comparePriority = (hasPriority) => hasPriority(second) - hasPriority(first);
  return (
    comparePriority(isUrgent) ||
    comparePriority(({ details }) => !details.isReminder) ||
    EVENT_KINDS.indexOf(first.kind) - EVENT_KINDS.indexOf(second.kind) ||
    comparePriority(({ details }) => details.siteId !== undefined)
  );
}

function isUrgent(alert) {
  return getGoverningKind(alert).isUrgent === true;
}

function formatBody(text, input) {
  const { occurredAt, alertSettings, currentTime } = input;
  const time = formatEventTime(occurredAt, { timeZone: alertSettings.timeZone, currentTime });
  const offlineNames = listStillOfflineNames(input);
  const stillOffline =
    offlineNames.length > 0 ? `\nStill offline: ${formatNameList(offlineNames)}` : '';
  return `${text} · ${time}${stillOffline}`;
}

// The outages of earlier pushes. A site that is offline is named once.
function listStillOfflineNames({ alertState, reportedIds, alertSettings, currentTime }) {
  const namesByKey = new Map();
  const reportedKeys = new Set();
  for (const [machineId, { name, outage, absence }] of listMachineStates(alertState)) {
    // A machine that has left the list and been acknowledged was probably retired.
    if (!outage?.pushedAt || (absence && outage.acknowledgedAt)) continue;
    if (!isPushAllowed(alertSettings, { kind: outage.kind, machineId }, currentTime)) continue;
    const site = getOfflineSite(outage);
    const key = site ? `site/${site.siteId}` : machineId;
    namesByKey.set(key, site?.siteName ?? getDisplayName(machineId, name, alertSettings));
    if (reportedIds.has(machineId)) reportedKeys.add(key);
  }
  return [...namesByKey].filter(([key]) => !reportedKeys.has(key)).map(([, name]) => name);
}

function getDisplayName(machineId, hostname, { nicknames }) {
  return truncateText(nicknames?.[machineId] || hostname, MAX_NAME_LENGTH);
}

// Counts code points, so a surrogate pair is never split.
function truncateText(text, maxLength) {
  const codePoints = Array.from(text);
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}
