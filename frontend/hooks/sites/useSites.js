import { useIsPremium, useStoreValue } from '@/hooks/app/useRuntime';

const NO_SITES = [];

/**
 * Returns the host's sites. The free plan has none; the saved ones return with Premium.
 * @returns {import('@/domain/sites/sites').Site[]}
 */
export function useSites() {
  const sites = useStoreValue('sites', (state) => state.items);
  return useIsPremium() ? sites : NO_SITES;
}
