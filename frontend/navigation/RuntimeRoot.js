import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import RecoveryScreen from '@/components/app/RecoveryScreen';
import ThemeProvider from '@/components/app/ThemeProvider';
import { RuntimeContext, SessionContext } from '@/hooks/app/RuntimeContext';
import { discardCachedResponses, discardKey, restoreSession } from '@/runtime/auth/authentication';
import { startForegroundTasks } from '@/runtime/app/startForegroundTasks';
import RootNavigator from './RootNavigator';

/**
 * Shows the app for one runtime, and runs that runtime's foreground tasks while mounted.
 * @param {{ runtime: import('@/runtime/app/loadRuntime').Runtime, linking: object }} props
 */
export default function RuntimeRoot({ runtime, linking }) {
  const themePreference = useStore(runtime.stores.preferences, (state) => state.theme);
  const { session, isKeychainLocked } = useStore(runtime.stores.auth);
  useEffect(() => startForegroundTasks(runtime), [runtime]);
  useEffect(() => {
    runtime.services.applyNativeTheme(themePreference);
  }, [runtime, themePreference]);
  return (
    <RuntimeContext value={runtime}>
      <SessionContext value={session}>
        <ThemeProvider preference={themePreference}>
          <ErrorBoundary
            // A cached response can be what made the screen throw, and would do so again.
            onReset={() => discardCachedResponses(runtime)}
            fallbackRender={({ resetErrorBoundary }) => (
              <RecoveryScreen reason="crash" onRetry={resetErrorBoundary} />
            )}
          >
            {isKeychainLocked ? (
              <RecoveryScreen
                reason="keychain"
                onRetry={() => restoreSession(runtime)}
                onEnterKey={() => discardKey(runtime, 'unreadable')}
              />
            ) : (
              <RootNavigator linking={linking} />
            )}
          </ErrorBoundary>
        </ThemeProvider>
      </SessionContext>
    </RuntimeContext>
  );
}
