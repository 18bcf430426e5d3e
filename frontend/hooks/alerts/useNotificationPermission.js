import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useSession } from '@/hooks/app/useRuntime';

const PERMISSION_KEY = ['notificationPermission'];

/**
 * Returns the notification permission, read again at each resume, and the function that shows the
 * system prompt if it can still be shown.
 * @returns {{ permission: 'granted' | 'denied' | 'undetermined' | undefined, requestPermission: () => Promise<string | undefined> }}
 *   `permission` is undefined until it is read, and while the prompt is open.
 */
export function useNotificationPermission() {
  const { services, queryClient } = useSession();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => services.pushGateway.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  const { mutateAsync } = useMutation({
    mutationKey: PERMISSION_KEY,
    mutationFn: () => services.pushGateway.requestPermission(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
  });
  const isPromptOpen = useIsMutating({ mutationKey: PERMISSION_KEY }) > 0;

  async function requestPermission() {
    if (permission === 'granted' || permission === 'denied' || isPromptOpen) return permission;
    // A failed request leaves the permission missing, which the banner reports.
    return mutateAsync().catch(() => permission);
  }

  return { permission: isPromptOpen ? undefined : permission, requestPermission };
}
