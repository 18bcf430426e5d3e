import { MINUTE_MS } from '@rackyield/core';
import { useMarketplaceQuery } from '@/hooks/app/useMarketplaceQuery';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Returns a machine's contracts. Nothing is requested for a machine without rentals.
 * @param {import('@/domain/fleet/fleet').LiveMachine} machine
 * @returns {import('@/hooks/app/useMarketplaceQuery').MarketplaceQuery<import('@rackyield/core').ContractList> & { isExpected: boolean }}
 */
export function useContracts({ id, gpus, residentRentalCount, lastRentalEndsAt, absentSince }) {
  const rentalTypes = gpus.map(({ rentalType }) => rentalType);
  const isExpected = !absentSince && (residentRentalCount !== 0 || rentalTypes.some(Boolean));
  const query = useMarketplaceQuery({
    // A change of rentals changes the key, so an ended contract is never shown beside newer GPUs.
    queryKey: ['contracts', id, rentalTypes, residentRentalCount, lastRentalEndsAt],
    sendRequest: (marketplace, keyedRequest) =>
      marketplace.fetchContracts({ ...keyedRequest, machineId: id }),
    isEnabled: isExpected,
    refreshIntervalMs: REFRESH_INTERVAL_MS,
    gcTime: REFRESH_INTERVAL_MS,
  });
  return { ...query, isExpected };
}
