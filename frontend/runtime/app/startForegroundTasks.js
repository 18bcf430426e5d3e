import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { retryFailedWrites } from '@/stores/loadStores';
import { startFleetRefresh } from '@/runtime/fleet/fleetQuery';
import { startVisitTracking } from '@/runtime/fleet/startVisitTracking';
import { startPlanSync } from '@/runtime/premium/planSync';
import { startLapseCheck } from '@/runtime/alerts/lapseCheck';
import { startRegistrationSync } from '@/runtime/alerts/registrationSync';
import {
  discardOrphanedKey,
  restoreSession,
  startKeyRejectionHandling,
} from '@/runtime/auth/authentication';
import { startUptimeImport } from '@/runtime/uptime/uptimeImport';

// Each takes the session, and returns its stop function or a list of them.
const SESSION_TASKS = [
  startKeyRejectionHandling,
  startFleetRefresh,
  startVisitTracking,
  startPlanSync,
  startRegistrationSync,
  startLapseCheck,
  startUptimeImport,
];

/**
 * Starts the work that runs only while the user interface exists. Tasks learn of a resume or a
 * reconnect from react-query's `focusManager` and `onlineManager`.
 * @param {import('./loadRuntime').Runtime} runtime
 * @returns {() => void} Stops every task.
 */
export function startForegroundTasks(runtime) {
  const { services, stores } = runtime;
  let sessionStopFunctions = [];

  function replaceSessionTasks(session) {
    sessionStopFunctions.forEach((stop) => stop());
    sessionStopFunctions = session ? SESSION_TASKS.flatMap((startTask) => startTask(session)) : [];
  }

  function handleAppState(appState) {
    const isActive = appState !== 'background' && appState !== 'inactive';
    focusManager.setFocused(isActive);
    retryFailedWrites(stores);
    if (!isActive) return;
    const checkKeychain = stores.auth.getState().isKeychainLocked
      ? restoreSession
      : discardOrphanedKey;
    // Both leave the state unchanged on failure and run again at the next resume.
    checkKeychain(runtime).catch(() => {});
  }

  function handleConnectivity(isConnected) {
    stores.device.setState({ isConnected });
    onlineManager.setOnline(isConnected);
  }

  handleAppState(AppState.currentState);
  handleConnectivity(true);
  replaceSessionTasks(stores.auth.getState().session);
  const appStateSubscription = AppState.addEventListener('change', handleAppState);
  const stopFunctions = [
    () => appStateSubscription.remove(),
    services.network.onChange(handleConnectivity),
    ...runtime.deregistrations.startSending(),
    stores.auth.subscribe(({ session }) => replaceSessionTasks(session)),
    () => replaceSessionTasks(null),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
