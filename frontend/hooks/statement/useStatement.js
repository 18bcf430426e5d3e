import { useIsFetching } from '@tanstack/react-query';
import { useState } from 'react';
import { isSameRange } from '@/domain/app/dayRange';
import { buildEarningsTable } from '@/domain/earnings/earnings';
import { getPresetRange, validatePeriod } from '@/domain/statement/statementPeriod';
import { getRangeQuery } from '@/runtime/earnings/earningsQueries';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useEarningsQuery } from '@/hooks/earnings/useEarnings';
import { useMachineNames } from '@/hooks/fleet/useFleet';
import { useDemoMode } from '@/hooks/app/useRuntime';

/**
 * Holds the statement's period and loads its earnings. `presetValue` is null for a custom range;
 * `statement` is null unless the data covers exactly `range`.
 */
export function useStatement() {
  const currentDay = useCurrentDay();
  const machineNames = useMachineNames();
  const { isDemo } = useDemoMode();
  const [selection, setSelection] = useState({ presetValue: 'thisMonth', customRange: null });
  const range = selection.customRange ?? getPresetRange(selection.presetValue, currentDay);
  const periodError = validatePeriod(range);
  const rangeQuery = getRangeQuery(range, currentDay);
  const { data, error } = useEarningsQuery(rangeQuery, { isEnabled: !periodError });
  const isUpdating = useIsFetching({ queryKey: rangeQuery.queryKey }) > 0;
  /** @type {import('@/domain/statement/statement').Statement | null} */
  const statement = isSameRange(data, range)
    ? {
        ...buildEarningsTable(data, machineNames),
        range,
        fetchedAt: data.fetchedAt,
        isSample: isDemo,
      }
    : null;
  return {
    presetValue: selection.presetValue,
    range,
    periodError,
    statement,
    isUpdating,
    error,
    selectPreset: (presetValue) => setSelection({ presetValue, customRange: null }),
    selectRange: (customRange) => setSelection({ presetValue: null, customRange }),
  };
}
