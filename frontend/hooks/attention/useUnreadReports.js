import { useCallback } from 'react';
import { useRuntime, useStoreValue } from '@/hooks/app/useRuntime';
import { useServerProblems } from './useServerProblems';

/**
 * Returns how many of the machine's newest renter reports the user has not read, and the function
 * that ends its `reported` problem until the next report.
 * @param {string} machineId
 * @returns {{ unreadCount: number, reportedAt?: string, markAsRead: () => void }}
 */
export function useUnreadReports(machineId) {
  const { readReports } = useRuntime().stores;
  const readSince = useStoreValue('readReports', ({ byMachineId }) => byMachineId[machineId]);
  const problem = useServerProblems().problemList?.problems.find(
    (other) => other.machineId === machineId && other.kind === 'reported',
  );
  const since = problem?.since;
  const markAsRead = useCallback(() => {
    if (!since) return;
    readReports.setState(({ byMachineId }) => ({
      byMachineId: { ...byMachineId, [machineId]: since },
    }));
  }, [readReports, machineId, since]);
  return {
    unreadCount: since === readSince ? 0 : (problem?.details.addedReportCount ?? 0),
    reportedAt: since,
    markAsRead,
  };
}
