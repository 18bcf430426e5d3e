import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import RecoveryScreen from '@/components/app/RecoveryScreen';
import ThemeProvider from '@/components/app/ThemeProvider';
import { RuntimeContext } from '@/hooks/app/RuntimeContext';
import { refreshFleet } from '@/runtime/fleet/fleetQuery';
import { clearQueries } from '@/runtime/app/queryCache';
import { discardKey, restoreSession } from '@/runtime/auth/session';
import { startForegroundTasks } from '@/runtime/app/startForegroundTasks';
import RootNavigator from './RootNavigator';

// A cached response can be what made the screen throw, and would do so again.
function discardCachedResponses(runtime) {
  clearQueries(runtime);
  if (runtime.stores.auth.getState().session) refreshFleet(runtime);
}

/**
 * Shows the app for one runtime, and runs that runtime's foreground tasks while mounted.
 * @param {{ runtime: import('@/runtime/app/loadRuntime').Runtime, linking: object }} props
 */
export default function RuntimeRoot({ runtime, linking }) {
  const themePreference = useStore(runtime.stores.preferences, (state) => state.theme);
  const isKeychainLocked = useStore(runtime.stores.auth, (auth) => auth.isKeychainLocked);
  useEffect(() => startForegroundTasks(runtime), [runtime]);
  useEffect(() => {
    runtime.services.applyNativeTheme(themePreference);
  }, [runtime, themePreference]);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <ThemeProvider preference={themePreference}>
          <ErrorBoundary
            onReset={() => discardCachedResponses(runtime)}
            fallbackRender={({ resetErrorBoundary }) => (
              <RecoveryScreen reason="crash" onRetry={resetErrorBoundary} />
            )}
          >
            {isKeychainLocked ? (
              <RecoveryScreen
                reason="keychain"
                onRetry={() => restoreSession(runtime)}
                onEnterKey={() => discardKey(runtime)}
              />
            ) : (
              <RootNavigator linking={linking} />
            )}
          </ErrorBoundary>
        </ThemeProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
