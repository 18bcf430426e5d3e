/** @import { Runtime } from '@/runtime/app/loadRuntime' */
import { enqueueRegistrationRequest } from './registrationQueue';
import { startRetryingTask } from '@/runtime/app/startRetryingTask';

/**
 * Queues the deletion of the registration, if one was ever submitted. The saved settings stay, so
 * that alerts resume after a new sign-in or subscription.
 * @param {Runtime} runtime
 */
export function queueDeregistration({ stores }) {
  const token = stores.alerts.getState().submittedInstallationToken;
  if (token === null) return;
  stores.deregistrations.setState(({ pendingTokens }) => ({
    pendingTokens: [...new Set([...pendingTokens, token])],
  }));
  stores.alerts.setState({
    isRegistered: false,
    registeredInputs: null,
    submittedInstallationToken: null,
  });
}

/**
 * Removes `installationToken` from the deletion queue.
 * @param {Runtime} runtime
 * @param {string} installationToken
 */
export function dequeueDeregistration({ stores }, installationToken) {
  const { pendingTokens } = stores.deregistrations.getState();
  if (!pendingTokens.includes(installationToken)) return;
  stores.deregistrations.setState({
    pendingTokens: pendingTokens.filter((token) => token !== installationToken),
  });
}

/**
 * Queues the deletion of the registration when its session or Premium ends. A locked keychain and
 * an unknown entitlement end neither.
 * @param {Runtime} runtime
 */
export function startDeregistrationQueue(runtime) {
  const { auth, plan, alerts } = runtime.stores;

  function queueIfEnded() {
    const { session, isKeychainLocked } = auth.getState();
    const { submittedInstallationToken } = alerts.getState();
    const hasSessionEnded =
      !isKeychainLocked && session?.installationToken !== submittedInstallationToken;
    const hasPremiumEnded = plan.getState().entitlement?.premium === false;
    if (hasSessionEnded || hasPremiumEnded) queueDeregistration(runtime);
  }

  queueIfEnded();
  auth.subscribe(queueIfEnded);
  plan.subscribe(queueIfEnded);
}

/**
 * Sends the queued deletions until each succeeds, whether or not a user is signed in.
 * @param {Runtime} runtime
 * @returns {() => void} Stops sending.
 */
export function startDeregistrationRetry(runtime) {
  const { services, stores } = runtime;
  const getPendingTokens = () => stores.deregistrations.getState().pendingTokens;

  function deleteRegistration(token) {
    return enqueueRegistrationRequest(runtime, token, async () => {
      // A PUT ahead in the queue cancels the deletion.
      if (!getPendingTokens().includes(token)) return;
      await services.notificationServer.deleteRegistration(token);
      dequeueDeregistration(runtime, token);
    });
  }

  const task = startRetryingTask({
    clock: services.clock,
    runTask: () => Promise.all(getPendingTokens().map(deleteRegistration)),
  });
  const unsubscribe = stores.deregistrations.subscribe(({ pendingTokens }, previous) => {
    if (pendingTokens.length > previous.pendingTokens.length) task.requestRun();
  });
  return () => {
    unsubscribe();
    task.stop();
  };
}
