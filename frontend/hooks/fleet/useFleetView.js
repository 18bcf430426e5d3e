import { MINUTE_MS } from '@rackyield/core';
import { useState } from 'react';
import { formatPercent } from '@/domain/app/formatNumber';
import { formatModelAndId } from '@/domain/fleet/fleet';
import { groupByFilter } from '@/domain/fleet/fleetFilter';
import { searchMachines } from '@/domain/fleet/searchMachines';
import { sortMachines } from '@/domain/fleet/sortMachines';
import { formatFreeFrom, getFreeFrom } from '@/domain/machine/freeFrom';
import { groupMachinesBySite } from '@/domain/sites/sites';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useStoreValue } from '@/hooks/app/useRuntime';
import { useProblems } from '@/hooks/attention/useProblems';
import { useSites } from '@/hooks/sites/useSites';

/** @typedef {ReturnType<typeof useFleetView>} FleetView */

const getMachineIds = (problems) => new Set(problems.map((problem) => problem.machineId));

/**
 * Applies the Fleet screen's search, filter, sorting and grouping. None affects the saved order.
 * @param {import('@/domain/fleet/fleet').FleetMachine[]} machines
 */
export function useFleetView(machines) {
  const preferences = useStoreValue('preferences', (state) => state);
  const sites = useSites();
  const problems = useProblems();
  const currentTime = useCurrentTime(MINUTE_MS);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [query, setQuery] = useState('');
  const [chosenFilter, setFilter] = useState('all');

  // A fleet of one has no controls to leave these modes with.
  const hasControls = machines.length > 1;
  // A locked machine has no readings, so "Offline 0" or a sorted list would be false.
  const hasAllReadings = machines.every((machine) => !machine.isLocked);
  const isSearching = hasControls && isSearchOpen;
  const isCompact = hasControls && preferences.isCompactList;
  const isGrouped = hasControls && preferences.isGroupedBySite && sites.length > 0;
  const sorting = hasControls && hasAllReadings ? preferences.fleetSorting : 'order';
  const filter = isSearching && hasAllReadings ? chosenFilter : 'all';

  const sortedMachines = sortMachines(machines, sorting, currentTime);
  const machinesByFilter = groupByFilter(
    searchMachines(sortedMachines, isSearching ? query : ''),
    getMachineIds(problems),
  );
  // Groups would separate the best search result from the top of the list.
  const groups =
    isGrouped && !isSearching
      ? groupMachinesBySite(sites, sortedMachines)
      : [{ site: null, name: null, machines: machinesByFilter[filter] }];

  // The value that explains a machine's position, where its card or row does not show it.
  function getNote(machine) {
    if (isSearching) return formatModelAndId(machine);
    if (sorting === 'freeFrom')
      return formatFreeFrom(getFreeFrom(machine, currentTime), currentTime);
    const showsReliability = sorting === 'reliability' && isCompact;
    return showsReliability ? `Reliability ${formatPercent(machine.reliability)}` : undefined;
  }

  function clearFilters() {
    setQuery('');
    setFilter('all');
  }

  function toggleSearch() {
    clearFilters();
    setIsSearchOpen(!isSearching);
  }

  return {
    hasControls,
    hasAllReadings,
    isSearching,
    isCompact,
    isGrouped,
    sorting,
    query,
    filter,
    machinesByFilter,
    groups,
    showsRows: isSearching || isCompact,
    showsSavedOrder: !isSearching && !isGrouped && sorting === 'order',
    reliabilityDropIds: getMachineIds(problems.filter(({ kind }) => kind === 'reliability_drop')),
    getNote,
    setQuery,
    setFilter,
    clearFilters,
    toggleSearch,
  };
}
