/**
 * @import { AlertSettings } from './alertSettings.js'
 * @import { MachineEvent } from './alertState.js'
 */
import { isWithinQuietHours } from './alertSettings.js';
import { describeEvent, EVENT_TEXTS } from './describeEvent.js';
import { formatEventTime } from './formatTime.js';

/**
 * @typedef {object} PushMessage
 * @property {string} title
 * @property {string} body
 * @property {{ kind: string, machineId?: string }} data A tap opens `machineId`, or Fleet without it.
 * @property {boolean} silent
 */

/** @typedef {keyof typeof NOTICE_TEXTS} NoticeKind */

// These limits keep any message under the 4096 bytes that APNs and FCM accept.
const MAX_NAME_LENGTH = 40;
const MAX_BODY_LENGTH = 300;
const MAX_LISTED_NAME_COUNT = 3;
const ALWAYS_AUDIBLE_KINDS = ['offline', 'temperature', 'test'];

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
 * @returns {PushMessage}
 */
export function createAlertMessage({ alerts, alertSettings, currentTime }) {
  const [firstGroup, ...otherGroups] = Object.keys(EVENT_TEXTS)
    .map((kind) => alerts.filter((alert) => alert.kind === kind))
    .filter((group) => group.length > 0);
  const { title, detail } = describeGroup(firstGroup);
  const sentences = [detail, ...otherGroups.map((group) => describeGroup(group).title)];

  const { kind, machineId, occurredAt } = firstGroup[0];
  const isOneMachine = alerts.every((alert) => alert.machineId === machineId);
  return createMessage({
    title,
    text: truncateText(sentences.join('. '), MAX_BODY_LENGTH),
    data: isOneMachine ? { kind, machineId } : { kind },
    occurredAt: new Date(occurredAt),
    alertSettings,
    currentTime,
  });
}

/**
 * Creates a push about the alert service itself.
 * @param {object} input
 * @param {NoticeKind} input.kind
 * @param {AlertSettings} input.alertSettings
 * @param {Date} input.currentTime
 * @param {Date} [input.occurredAt] For `status_unknown`, the last successful poll.
 * @returns {PushMessage}
 */
export function createNoticeMessage({
  kind,
  alertSettings,
  currentTime,
  occurredAt = currentTime,
}) {
  const [title, text] = NOTICE_TEXTS[kind];
  return createMessage({ title, text, data: { kind }, occurredAt, alertSettings, currentTime });
}

function createMessage({ title, text, data, occurredAt, alertSettings, currentTime }) {
  const time = formatEventTime(occurredAt, { timeZone: alertSettings.timeZone, currentTime });
  // `data.kind` is the most urgent kind, so no other alert in the message is always audible.
  const silent =
    !ALWAYS_AUDIBLE_KINDS.includes(data.kind) && isWithinQuietHours(alertSettings, currentTime);
  return { title, body: `${text} · ${time}`, data, silent };
}

function describeGroup(alerts) {
  const names = alerts
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({ machineName }) => truncateText(machineName, MAX_NAME_LENGTH));
  if (alerts.length === 1) return describeEvent({ ...alerts[0], machineName: names[0] });
  const unlistedCount = alerts.length - names.length;
  return {
    title: `${alerts.length} machines ${EVENT_TEXTS[alerts[0].kind].plural}`,
    detail: `${names.join(', ')}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}`,
  };
}

// Counts code points, so a surrogate pair is never split.
function truncateText(text, maxLength) {
  const codePoints = Array.from(text);
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}
