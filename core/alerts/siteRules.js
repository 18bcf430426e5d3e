/** @import { RuleContext } from './ruleContext.js' */
import { getElapsedMs, MINUTE_MS } from '../time.js';
import { confirmOutage } from './availabilityRules.js';
import { findSiteOutages } from './findSiteOutages.js';

const SITE_RECOVERY_TIMEOUT_MS = 5 * MINUTE_MS;

/**
 * Joins the outages of a site that is offline into one incident, and separates them again if only
 * some of its machines have returned after 5 minutes.
 * @param {RuleContext[]} contexts Every machine, after its own rules.
 * @param {Pick<RuleContext, 'alertSettings' | 'events'>} evaluation
 */
export function applySiteRules(contexts, { alertSettings: { sites = [] }, events }) {
  const memberIds = sites.length > 0 ? joinSiteOutages(contexts, sites, events) : new Set();
  const expiredSiteIds = new Set();
  for (const { machineId, state, currentTime } of contexts) {
    if (!state.outage?.site || memberIds.has(machineId)) continue;
    const { site, siteRecoveringSince = currentTime.toISOString() } = state.outage;
    state.outage = { ...state.outage, siteRecoveringSince };
    if (getElapsedMs(siteRecoveringSince, currentTime) >= SITE_RECOVERY_TIMEOUT_MS) {
      expiredSiteIds.add(site.siteId);
    }
  }
  if (expiredSiteIds.size === 0) return;
  for (const { machineId, state } of contexts) {
    for (const field of ['outage', 'recovery']) {
      const isExpired = expiredSiteIds.has(state[field]?.site?.siteId) && !memberIds.has(machineId);
      if (isExpired) state[field] = omitSite(state[field]);
    }
  }
}

// Returns the ids of the machines that are part of a site's outage now.
function joinSiteOutages(contexts, sites, events) {
  const contextsById = new Map(contexts.map((context) => [context.machineId, context]));
  const confirmedIds = new Set(listOfflineEvents(events).map(({ machineId }) => machineId));
  const sitesByMachineId = new Map();
  for (const { siteId, siteName, machineIds } of findSiteOutages(sites, listContacts(contexts))) {
    const members = machineIds.map((machineId) => contextsById.get(machineId));
    const unconfirmed = members.filter(({ state }) => state.offlineReport);
    // Machines lose contact seconds apart. The report that confirms one confirms those that it
    // shows offline for the first time, so the site needs no second push and no further poll.
    if (unconfirmed.length > 0 && !machineIds.some((id) => confirmedIds.has(id))) continue;
    unconfirmed.forEach(confirmOutage);

    const site = { siteId, siteName, siteMachineCount: members.length };
    for (const { machineId, state } of members) {
      state.outage = { ...omitSite(state.outage), site };
      sitesByMachineId.set(machineId, site);
    }
  }
  for (const event of listOfflineEvents(events)) {
    event.details = { ...event.details, ...sitesByMachineId.get(event.machineId) };
  }
  return new Set(sitesByMachineId.keys());
}

// A machine that left the list while it was online says nothing about its site.
function listContacts(contexts) {
  return contexts.flatMap(({ machineId, state: { outage, offlineReport, absence } }) => {
    const offlineSince = outage?.kind === 'offline' ? outage.since : offlineReport?.since;
    return absence && !offlineSince ? [] : { id: machineId, offlineSince: offlineSince ?? null };
  });
}

function listOfflineEvents(events) {
  return events.filter(({ kind }) => kind === 'offline');
}

function omitSite(record) {
  const copy = { ...record };
  delete copy.site;
  delete copy.siteRecoveringSince;
  return copy;
}
