/** @import { Delivery } from './startPushEndpoints.js' */

const PHRASE_BY_KIND = {
  offline: 'went offline',
  online: '(?:is|are) back online',
  temperature: 'reached|are running hot',
  error: 'reports? an error',
  deverified: '(?:was|were) deverified',
  stopped: 'stopped',
  rented: 'rented',
};
const NOTICE_KIND_BY_TITLE = {
  'Machine status is unknown': 'status_unknown',
  'Checking your machines again': 'status_recovered',
};

/**
 * One statement of a push.
 * @typedef {object} Claim
 * @property {string} kind The title, if the push has no known kind.
 * @property {string} collapseId
 * @property {number} [machineId] Absent from a notice.
 * @property {number | null} [revision] Null if the push counts the machine and does not name it.
 */

/**
 * Reads what a push tells its user.
 * @param {Delivery} delivery
 * @param {number[]} machineIds The key's machines.
 * @returns {Claim[]}
 */
export function parseClaims({ title, body, collapseId }, machineIds) {
  const text = `${title}. ${body}`;
  const claims = Object.entries(PHRASE_BY_KIND).flatMap(([kind, phrase]) =>
    machineIds.flatMap((machineId) => {
      const subject = `(?:rig-${machineId}-\\d+|${machineIds.length} machines)`;
      if (!new RegExp(`${subject} (?:${phrase})`).test(text)) return [];
      const revision = new RegExp(`rig-${machineId}-(\\d+)`).exec(text)?.[1];
      return [{ kind, collapseId, machineId, revision: revision ? Number(revision) : null }];
    }),
  );
  return claims.length > 0 ? claims : [{ kind: NOTICE_KIND_BY_TITLE[title] ?? title, collapseId }];
}
