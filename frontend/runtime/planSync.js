/** @import { Runtime } from './loadRuntime' */
import { focusManager, onlineManager } from '@tanstack/react-query';

/**
 * Reads the entitlement from the store. A failed query means unknown, so the last one stays.
 * @param {Runtime} runtime
 * @returns {Promise<void>}
 */
export async function refreshEntitlement({ services, stores }) {
  const { session } = stores.auth.getState();
  const entitlement = await services.billing.getEntitlement().catch(() => null);
  if (entitlement && !session.signal.aborted) stores.plan.setState({ entitlement });
}

/**
 * Reads the entitlement now, at each resume and reconnect, and when the store reports a change.
 * @param {Runtime} runtime
 * @returns {() => void} Stops reading.
 */
export function startPlanSync(runtime) {
  const refresh = () => refreshEntitlement(runtime);
  refresh();
  const stopFunctions = [
    focusManager.subscribe((isFocused) => isFocused && refresh()),
    onlineManager.subscribe((isOnline) => isOnline && refresh()),
    runtime.services.billing.onChange(refresh),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
