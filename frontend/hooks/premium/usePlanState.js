import { MINUTE_MS } from '@rackyield/core';
import { getPlanState } from '@/domain/premium/planStatus';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useStoreValue } from '@/hooks/app/useRuntime';

/**
 * Returns what is known about the plan. Use it for wording, and `useIsPremium` for access.
 * @returns {import('@/domain/premium/planStatus').PlanState}
 */
export function usePlanState() {
  const currentTime = useCurrentTime(MINUTE_MS);
  return useStoreValue('plan', (plan) => getPlanState(plan, currentTime));
}
