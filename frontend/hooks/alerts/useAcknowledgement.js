import { useFocusEffect } from '@react-navigation/native';
import { useMutationState } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSession } from '@/hooks/app/useRuntime';
import { useServerProblems } from '@/hooks/attention/useServerProblems';
import {
  ACKNOWLEDGEMENT_MUTATION_KEY,
  acknowledgeOutages,
} from '@/runtime/alerts/acknowledgeOutages';
import { PROBLEMS_QUERY_KEY } from '@/runtime/attention/problemsQuery';

const hasMachine = (machineIds, machineId) => machineIds?.includes(machineId) ?? true;

function useRequests() {
  return useMutationState({ filters: { mutationKey: ACKNOWLEDGEMENT_MUTATION_KEY } });
}

function useOutages(machineIds) {
  const outages = useServerProblems().problemList?.outages ?? [];
  return outages.filter(({ machineId }) => hasMachine(machineIds, machineId));
}

/**
 * Returns whether the outage of the machines is acknowledged, or null if the server has none open.
 * @param {string[]} machineIds
 * @returns {{ acknowledgedAt: string | null, isPending: boolean } | null}
 */
export function useAcknowledgement(machineIds) {
  const outages = useOutages(machineIds);
  const pendingRequests = useRequests().filter(({ status }) => status === 'pending');
  if (outages.length === 0) return null;
  const openOutage = outages.find(({ acknowledgedAt }) => acknowledgedAt === null);
  return {
    acknowledgedAt: openOutage ? null : outages[0].acknowledgedAt,
    isPending: pendingRequests.some(({ variables }) =>
      hasMachine(variables, openOutage?.machineId),
    ),
  };
}

/**
 * Returns the last acknowledgement if it failed, until a later response shows that it is obsolete.
 * @returns {{ error: Error, machineIds: string[] | null } | null}
 */
export function useFailedAcknowledgement() {
  const { isRegistered, query } = useServerProblems();
  const { error, variables: machineIds, submittedAt } = useRequests().at(-1) ?? {};
  const hasOpenOutage = useOutages(machineIds).some(({ acknowledgedAt }) => !acknowledgedAt);
  const isObsolete = !isRegistered || (query.dataUpdatedAt > submittedAt && !hasOpenOutage);
  return error && !isObsolete ? { error, machineIds } : null;
}

/**
 * Acknowledges the machine's outage whenever the user opens the caller's screen. An outage that
 * starts while it is open is not acknowledged, because the phone may be unattended.
 * @param {string} machineId
 */
export function useAcknowledgeOnOpen(machineId) {
  const session = useSession();
  useFocusEffect(
    useCallback(() => {
      const { queryClient, stores } = session;
      const outages = queryClient.getQueryData(PROBLEMS_QUERY_KEY)?.outages ?? [];
      const outage = outages.find((other) => other.machineId === machineId);
      const machine = stores.fleet.getState().machines?.find(({ id }) => id === machineId);
      // The cached outages can be older than the machine list.
      const isOpen = outage ? outage.acknowledgedAt === null : machine?.status === 'offline';
      if (isOpen && stores.alerts.getState().isRegistered) acknowledgeOutages(session, [machineId]);
    }, [session, machineId]),
  );
}
