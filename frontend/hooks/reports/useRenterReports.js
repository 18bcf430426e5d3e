import { MINUTE_MS } from '@rackyield/core';
import { useEffect, useState } from 'react';
import { useMarketplaceQuery } from '@/hooks/app/useMarketplaceQuery';
import { useUnreadReports } from '@/hooks/attention/useUnreadReports';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Returns a machine's renter reports, and marks them as read once they have loaded.
 * @param {string} machineId
 * @returns {import('@/hooks/app/useMarketplaceQuery').MarketplaceQuery<import('@rackyield/core').RenterReport[]> & { newCount: number }}
 *   `newCount` is how many were unread when the screen opened.
 */
export function useRenterReports(machineId) {
  const { unreadCount, reportedAt, markAsRead } = useUnreadReports(machineId);
  const [newCount] = useState(unreadCount);
  const query = useMarketplaceQuery({
    // A further report changes the key, so only a list that contains it marks it as read.
    queryKey: ['renterReports', machineId, reportedAt],
    sendRequest: (marketplace, keyedRequest) =>
      marketplace.fetchRenterReports({ ...keyedRequest, machineId }),
    refreshIntervalMs: REFRESH_INTERVAL_MS,
    refetchOnMount: 'always',
    gcTime: REFRESH_INTERVAL_MS,
  });
  const isLoaded = query.response !== undefined;
  useEffect(() => {
    if (isLoaded) markAsRead();
  }, [isLoaded, markAsRead]);
  return { ...query, newCount };
}
