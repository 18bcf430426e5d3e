/** @import { Site } from './alertSettings.js' */
import { MINUTE_MS } from '../time.js';

// Machines on a battery outlast the others of a power cut by minutes.
const SITE_OUTAGE_SPREAD_MS = 10 * MINUTE_MS;
const MIN_SITE_MACHINE_COUNT = 2;

/**
 * @typedef {object} SiteOutage
 * @property {string} siteId
 * @property {string} siteName
 * @property {string[]} machineIds Excludes a machine that was offline long before the others.
 * @property {string} since The earliest last contact among them.
 */

/**
 * Returns the sites that have no machine online, and of which at least two went offline within 10
 * minutes of the last. A site's machine that is not in `machines` is ignored.
 * @param {Site[]} sites
 * @param {{ id: string, offlineSince: string | null }[]} machines `offlineSince` is the last contact
 *   of an offline machine, and null for any other.
 * @returns {SiteOutage[]}
 */
export function findSiteOutages(sites, machines) {
  const machinesById = new Map(machines.map((machine) => [machine.id, machine]));
  return sites.flatMap((site) => {
    const siteMachines = [...new Set(site.machineIds)].flatMap((id) => machinesById.get(id) ?? []);
    if (!siteMachines.every(({ offlineSince }) => offlineSince)) return [];

    const getStartMs = ({ offlineSince }) => Date.parse(offlineSince);
    const lastStartMs = Math.max(...siteMachines.map(getStartMs));
    const members = siteMachines.filter(
      (machine) => lastStartMs - getStartMs(machine) <= SITE_OUTAGE_SPREAD_MS,
    );
    if (members.length < MIN_SITE_MACHINE_COUNT) return [];
    return {
      siteId: site.id,
      siteName: site.name,
      machineIds: members.map(({ id }) => id),
      since: new Date(Math.min(...members.map(getStartMs))).toISOString(),
    };
  });
}
