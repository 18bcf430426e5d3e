import { groupByKey } from '@/domain/app/collections';
import { formatCount } from '@/domain/app/formatNumber';
import { formatUnitPrice } from './currencies';

/**
 * A location that the host operates machines at. A machine belongs to at most one site.
 * @typedef {object} Site
 * @property {string} id
 * @property {string} name Unique, ignoring case.
 * @property {string[]} machineIds Includes machines that the marketplace no longer lists.
 * @property {string | null} electricityPrice Per kWh in `currency`. Null uses the default price.
 * @property {string} currency ISO 4217 code.
 * @property {string} usdPerUnit USD for one unit of `currency`.
 */

export const MAX_SITE_COUNT = 50;
export const MAX_SITE_NAME_LENGTH = 40;

/** The heading of the machines that belong to no site. */
export const NO_SITE_NAME = 'No site';

/**
 * Returns the site that a machine belongs to, or null.
 * @param {Site[]} sites
 * @param {string} machineId
 * @returns {Site | null}
 */
export function findSiteOfMachine(sites, machineId) {
  return sites.find((site) => site.machineIds.includes(machineId)) ?? null;
}

/**
 * Groups machines, or rows that refer to machines, in the order of `sites`. Machines without a
 * site form the last group, whose `site` is null. Empty groups are omitted, and each group keeps
 * the order of `machines`.
 * @template Item
 * @param {Site[]} sites
 * @param {Item[]} machines
 * @param {(item: Item) => string} [getMachineId] Defaults to the `id` property.
 * @returns {{ site: Site | null, name: string, machines: Item[] }[]}
 */
export function groupMachinesBySite(sites, machines, getMachineId = ({ id }) => id) {
  const groups = groupByKey(machines, (item) => findSiteOfMachine(sites, getMachineId(item)));
  return [...sites, null]
    .filter((site) => groups.has(site))
    .map((site) => ({ site, name: site?.name ?? NO_SITE_NAME, machines: groups.get(site) }));
}

/**
 * Returns `sites` with `site` added or replaced. Its machines are removed from every other site.
 * @param {Site[]} sites
 * @param {Site} site
 * @returns {Site[]}
 */
export function upsertSite(sites, site) {
  const movedIds = new Set(site.machineIds);
  const nextSites = sites.map((other) =>
    other.id === site.id
      ? site
      : { ...other, machineIds: other.machineIds.filter((id) => !movedIds.has(id)) },
  );
  return nextSites.includes(site) ? nextSites : [...nextSites, site];
}

/**
 * Reports whether two site names differ only in case.
 * @param {string} firstName
 * @param {string} secondName
 * @returns {boolean}
 */
export function isSameSiteName(firstName, secondName) {
  return firstName.toLowerCase() === secondName.toLowerCase();
}

/**
 * Returns "3 machines · 20 GPUs" for those of `machines` that are in `machineIds`.
 * @param {string[]} machineIds
 * @param {{ id: string, gpuCount: number | null }[]} machines
 * @returns {string}
 */
export function formatSiteSize(machineIds, machines) {
  const ids = new Set(machineIds);
  const members = machines.filter(({ id }) => ids.has(id));
  if (members.length === 0) return 'No machines';
  const gpuCount = members.reduce((count, machine) => count + (machine.gpuCount ?? 0), 0);
  return `${formatCount(members.length, 'machine')} · ${formatCount(gpuCount, 'GPU')}`;
}

/**
 * Returns "€0.28 a kWh", or says that the site has no price of its own.
 * @param {Site} site
 * @returns {string}
 */
export function formatSitePrice({ electricityPrice, currency }) {
  if (electricityPrice === null) return 'Default electricity price';
  return `${formatUnitPrice(electricityPrice, currency)} a kWh`;
}
