import { useQuery } from '@tanstack/react-query';
import { purchasePremium, refreshEntitlement, restorePurchases } from '@/runtime/premium/planSync';
import { useAction } from '@/hooks/app/useAction';
import { useSession } from '@/hooks/app/useRuntime';

/**
 * Returns the store's formatted monthly price. It is not cached, because it depends on the store
 * account's country.
 * @returns {{ price: string | undefined, isUnavailable: boolean, refetchPrice: () => void }}
 */
export function useStorePrice() {
  const { billing } = useSession().services;
  const { data, isLoadingError, refetch } = useQuery({
    queryKey: ['storePrice'],
    queryFn: () => billing.getPrice(),
    gcTime: 0,
    refetchOnReconnect: true,
  });
  return { price: data, isUnavailable: isLoadingError, refetchPrice: () => refetch() };
}

/** Returns the purchase action. Its `result` is `purchased`, `cancelled`, `pending` or `failed`. */
export function usePurchase() {
  const session = useSession();
  return useAction(() => purchasePremium(session).catch(() => 'failed'));
}

/** Returns the restore action. Its `result` is `restored`, `nothingToRestore` or `restoreFailed`. */
export function useRestore() {
  const session = useSession();
  return useAction(() => restorePurchases(session).catch(() => 'restoreFailed'));
}

/** Returns the action that asks the store for the entitlement again. */
export function usePlanRefresh() {
  const session = useSession();
  return useAction(() => refreshEntitlement(session));
}

/** Returns the action that opens the store's subscription page. */
export function useManageSubscription() {
  const session = useSession();
  return useAction(async () => {
    await session.services.billing.manageSubscription();
    // On iOS the page is a sheet inside the app, so closing it causes no resume.
    refreshEntitlement(session);
  });
}
