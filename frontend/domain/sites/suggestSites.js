/** @import { Site } from './sites' */
import { groupByKey } from '@/domain/app/collections';
import { findSiteOfMachine, isSameSiteName, MAX_SITE_NAME_LENGTH } from './sites';

/**
 * @typedef {object} SiteSuggestion
 * @property {string} location As the marketplace reports it.
 * @property {string} name
 * @property {string[]} machineIds The machines at `location` that have no site.
 * @property {Site | null} site The existing site that they probably belong to.
 */

function getRegionName(location) {
  return location.split(',')[0].trim();
}

// Two countries can have a region of the same name; each then keeps its country code.
function deriveSiteName(location, locations) {
  const name = getRegionName(location);
  const isShared = locations.some((other) => other !== location && getRegionName(other) === name);
  return (isShared ? location : name).slice(0, MAX_SITE_NAME_LENGTH);
}

/**
 * Suggests one site for each location that has machines without a site, largest first.
 * @param {Site[]} sites
 * @param {{ id: string, location?: string | null }[]} machines
 * @returns {SiteSuggestion[]}
 */
export function suggestSites(sites, machines) {
  const locatedMachines = machines.filter(({ location }) => location);
  const machinesByLocation = groupByKey(locatedMachines, ({ location }) => location);
  const locations = [...machinesByLocation.keys()];
  return locations
    .map((location) => {
      const ids = machinesByLocation.get(location).map(({ id }) => id);
      const idsBySite = groupByKey(ids, (id) => findSiteOfMachine(sites, id));
      const name = deriveSiteName(location, locations);
      const site =
        sites.find((candidate) => idsBySite.has(candidate)) ??
        sites.find((candidate) => isSameSiteName(candidate.name, name)) ??
        null;
      return { location, name: site?.name ?? name, machineIds: idsBySite.get(null) ?? [], site };
    })
    .filter(({ machineIds }) => machineIds.length > 0)
    .sort((first, second) => second.machineIds.length - first.machineIds.length);
}
