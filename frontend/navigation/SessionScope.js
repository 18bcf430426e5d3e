import { QueryClientProvider } from '@tanstack/react-query';
import { useSession } from '@/hooks/app/useRuntime';

/**
 * Gives a screen the session's query client. A query stays bound to the client of its first render,
 * so the screen mounts again when the session is replaced.
 * @param {{ children: import('react').ReactNode }} props
 */
function SessionScope({ children }) {
  const session = useSession();
  if (!session) return children;
  return (
    <QueryClientProvider key={session.id} client={session.queryClient}>
      {children}
    </QueryClientProvider>
  );
}

/** The `screenLayout` of each navigator. */
export function renderInSessionScope({ children }) {
  return <SessionScope>{children}</SessionScope>;
}
