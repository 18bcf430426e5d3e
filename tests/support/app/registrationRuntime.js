import { MACHINE_LIST_INTERVAL_MS } from '@rackyield/core';
import { focusManager } from '@tanstack/react-query';
import { loadRuntime } from '@/runtime/app/loadRuntime';
import { connectKey } from '@/runtime/auth/authentication';
import { startForegroundTasks } from '@/runtime/app/startForegroundTasks';
import { buildMachineRow } from '../../../dev/fakes/createFakeMarketplace';
import { API_KEY, createTestServices } from './createTestServices';

let stopTasks = null;

/** Advances the clock and runs the work that becomes due. */
export function runTimers(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns the runtime's current session. */
export function getSession({ stores }) {
  return stores.auth.getState().session;
}

/** Stops the foreground tasks of the last launch. */
export function stopRuntime() {
  stopTasks?.();
  stopTasks = null;
}

/** Starts a new process without a user interface. Only what `services` hold survives. */
export async function launchRuntime(services) {
  stopRuntime();
  const runtime = await loadRuntime(services);
  stopTasks = startForegroundTasks(runtime);
  await runTimers();
  return runtime;
}

/** Launches a runtime on new services and signs in with Premium. */
export async function launchPremiumRuntime() {
  const runtime = await launchRuntime(
    createTestServices({ isPremium: true, machines: [buildMachineRow({ id: 1 })] }),
  );
  await connectKey(runtime, API_KEY);
  await runTimers(MACHINE_LIST_INTERVAL_MS);
  return runtime;
}

/** Saves the offline alert. */
export function saveOfflineAlert(runtime) {
  return getSession(runtime).registration.save((saved) => ({ ...saved, offline: true }));
}

/** Like `launchPremiumRuntime`, with the offline alert saved. */
export async function launchRegisteredRuntime() {
  const runtime = await launchPremiumRuntime();
  await saveOfflineAlert(runtime);
  await runTimers();
  return runtime;
}

/** Moves the app to the background and back. */
export function resumeRuntime() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  return runTimers();
}
