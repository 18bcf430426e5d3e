/** @import { FleetMachine } from './fleet' */
import { countFreeGpus } from '@rackyield/core';

/** @typedef {'all' | 'attention' | 'free' | 'offline'} FleetFilter */

// Unicode does not decompose these letters into a base letter and an accent.
const BASE_LETTERS = { ß: 'ss', æ: 'ae', ø: 'o', œ: 'oe', đ: 'd', ı: 'i', ł: 'l' };
// Normalising is most of the cost of a search, and a machine object is immutable.
const searchTextsByMachine = new WeakMap();

function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæøœđıł]/g, (letter) => BASE_LETTERS[letter]);
}

// Without separators, "rtx4090" finds "RTX 4090" and "atlas 01" finds "atlas-01".
function removeSeparators(text) {
  return text.replace(/[\s#._\u2010-\u2015-]/g, '');
}

function getSearchText(machine) {
  if (!searchTextsByMachine.has(machine)) {
    const fields = [machine.name, machine.hostname, machine.id, machine.gpuName ?? ''];
    const text = fields.map((field) => removeSeparators(normalizeText(field))).join('\n');
    searchTextsByMachine.set(machine, text);
  }
  return searchTextsByMachine.get(machine);
}

/**
 * Returns the machines whose name, nickname, id or GPU model contain every word of `query`,
 * ignoring case, accents and separators.
 * @param {FleetMachine[]} machines
 * @param {string} query
 * @returns {FleetMachine[]}
 */
export function searchMachines(machines, query) {
  const words = normalizeText(query).split(/\s+/).map(removeSeparators).filter(Boolean);
  // An empty query also visits every machine, so their texts are cached before the first keystroke.
  return machines.filter((machine) => {
    const searchText = getSearchText(machine);
    return words.every((word) => searchText.includes(word));
  });
}

/**
 * Returns the machines under each filter, in their given order.
 * @param {FleetMachine[]} machines
 * @param {Set<string>} problemMachineIds
 * @returns {Record<FleetFilter, FleetMachine[]>}
 */
export function groupByFilter(machines, problemMachineIds) {
  const hasFreeGpu = (machine) =>
    !machine.isLocked && machine.status !== 'offline' && countFreeGpus(machine) > 0;
  return {
    all: machines,
    attention: machines.filter((machine) => problemMachineIds.has(machine.id)),
    free: machines.filter(hasFreeGpu),
    offline: machines.filter((machine) => machine.status === 'offline'),
  };
}
