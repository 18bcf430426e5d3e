import { useState } from 'react';
import { groupByFilter } from '@/domain/fleet/fleetFilter';
import { searchMachines } from '@/domain/fleet/searchMachines';
import { useProblems } from '@/hooks/attention/useProblems';
import { useStoreValue } from '@/hooks/app/useRuntime';

/**
 * Holds the Fleet screen's search and filter, and applies them. Neither affects the saved order.
 * @param {import('@/domain/fleet/fleet').FleetMachine[]} machines
 */
export function useFleetView(machines) {
  const prefersCompactList = useStoreValue('preferences', (state) => state.isCompactList);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const [query, setQuery] = useState('');
  const [chosenFilter, setFilter] = useState('all');
  const problemMachineIds = new Set(useProblems().map((problem) => problem.machineId));

  // A fleet of one has no controls to leave these modes with.
  const isSearching = isSearchOpen && machines.length > 1;
  const isCompact = prefersCompactList && machines.length > 1;
  const hasFilters = isSearching || isCompact;
  const filter = hasFilters ? chosenFilter : 'all';
  const matches = isSearching ? searchMachines(machines, query) : machines;
  const machinesByFilter = groupByFilter(matches, problemMachineIds);

  function clearFilters() {
    setQuery('');
    setFilter('all');
  }

  function toggleSearch() {
    clearFilters();
    setIsSearchOpen(!isSearching);
    // The field opens with the focus, and the list is sized for typing from its first render.
    setIsFieldFocused(!isSearching);
  }

  return {
    isSearching,
    isTyping: isSearching && isFieldFocused,
    isCompact,
    hasFilters,
    query,
    filter,
    machinesByFilter,
    setIsFieldFocused,
    setQuery,
    setFilter,
    clearFilters,
    toggleSearch,
  };
}
