import { MACHINE_LIST_INTERVAL_MS } from '@rackyield/core';
import { loadRuntime } from '@/runtime/app/loadRuntime';
import { refreshEntitlement } from '@/runtime/premium/planSync';
import { connectKey } from '@/runtime/auth/authentication';
import { buildMachineRow } from '../../../dev/fakes/createFakeMarketplace';
import { API_KEY, createTestServices } from './createTestServices';

/** Signs a Premium user with two machines in, without a user interface. */
export async function createSignedInRuntime(options) {
  const machines = ['rig-a', 'rig-b'].map((hostname, index) =>
    buildMachineRow({ id: index + 1, hostname }),
  );
  const services = createTestServices({ isPremium: true, machines, ...options });
  const runtime = await loadRuntime(services);
  const session = await connectKey(runtime, API_KEY);
  await refreshEntitlement(session);
  await jest.advanceTimersByTimeAsync(MACHINE_LIST_INTERVAL_MS);
  services.fakeMarketplace.clearRequests();
  return { services, runtime, session };
}
