import { useIsFetching } from '@tanstack/react-query';
import { useState } from 'react';
import { listMachineRows, listSiteRows } from '@/domain/earnings/earningsTable';
import { hasPayoutsOfRange } from '@/domain/payouts/payouts';
import { getPresetRange, validatePeriod } from '@/domain/statement/statementPeriod';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useDemoMode, useStoreValue } from '@/hooks/app/useRuntime';
import { useEarningsReport } from '@/hooks/earnings/useEarnings';
import { useMachineNames } from '@/hooks/fleet/useFleet';
import { usePayouts } from '@/hooks/payouts/usePayouts';
import { useSites } from '@/hooks/sites/useSites';
import { getRangeQuery } from '@/runtime/earnings/earningsQueries';

/**
 * Holds the statement's period. `presetValue` is null for a custom range.
 * @param {import('@/domain/app/dayRange').DayRange} [initialRange] Defaults to this month.
 */
export function useStatementPeriod(initialRange) {
  const currentDay = useCurrentDay();
  const [selection, setSelection] = useState(
    initialRange ? { presetValue: null, customRange: initialRange } : { presetValue: 'thisMonth' },
  );
  const range = selection.customRange ?? getPresetRange(selection.presetValue, currentDay);
  return {
    presetValue: selection.presetValue,
    range,
    periodError: validatePeriod(range),
    selectPreset: (presetValue) => setSelection({ presetValue }),
    selectRange: (customRange) => setSelection({ presetValue: null, customRange }),
  };
}

function usePeriodPayouts(range, currentDay) {
  const { payoutList, ...result } = usePayouts();
  const isUsable = payoutList && hasPayoutsOfRange(payoutList, range, currentDay);
  return { ...result, payoutList: isUsable ? payoutList : null };
}

/**
 * Loads the statement of `range`. It is null until the earnings of exactly that range are known.
 * @param {import('@/domain/app/dayRange').DayRange} range
 * @param {{ isValid: boolean }} options An invalid range is not requested.
 */
export function useStatement(range, { isValid }) {
  const machineNames = useMachineNames();
  const sites = useSites();
  const business = useStoreValue('business', (state) => state);
  const { isDemo } = useDemoMode();
  const { report, error } = useEarningsReport(isValid ? range : null);
  const currentDay = useCurrentDay();
  const payouts = usePeriodPayouts(range, currentDay);
  const { queryKey } = getRangeQuery(range, currentDay);
  const isUpdating = useIsFetching({ queryKey }) > 0;
  /** @type {import('@/domain/statement/statement').Statement | null} */
  const statement = report && {
    report,
    machineRows: listMachineRows(report, machineNames),
    siteRows: listSiteRows(report, sites),
    payoutList: payouts.payoutList,
    business,
    isSample: isDemo,
  };
  return { statement, isUpdating, error, payouts };
}
