import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useIsPremium, useSession } from '@/hooks/app/useRuntime';
import { getPayoutsQueryOptions } from '@/runtime/payouts/payoutsQuery';

/**
 * Returns the account's payouts. They refresh only while the caller's screen is focused.
 * @returns {{ payoutList: import('@/domain/payouts/payouts').PayoutList | null, error: import('@rackyield/core').MarketplaceError | null, isFetching: boolean }}
 */
export function usePayouts() {
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  const { data, error, isFetching } = useQuery({
    ...getPayoutsQueryOptions(useSession()),
    enabled: isPremium && isFocused,
    subscribed: isFocused,
  });
  return { payoutList: (isPremium && data) || null, error, isFetching };
}
