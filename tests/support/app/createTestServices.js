import { randomBytes } from 'node:crypto';
import { createMarketplaceClient } from '@rackyield/core';
import { createMemoryKeychain } from '@/services/createMemoryKeychain';
import { createMemoryStorage } from '@/services/createMemoryStorage';
import { createFakeBilling } from '../../../dev/fakes/createFakeBilling';
import { createFakeDocuments } from '../../../dev/fakes/createFakeDocuments';
import { createFakeHttpClient } from '../../../dev/fakes/createFakeHttpClient';
import { createFakeLocalNotifier } from '../../../dev/fakes/createFakeLocalNotifier';
import { createFakeMarketplace } from '../../../dev/fakes/createFakeMarketplace';
import { createFakeNetwork } from '../../../dev/fakes/createFakeNetwork';
import { createFakeNotificationServer } from '../../../dev/fakes/createFakeNotificationServer';
import { createFakePushGateway } from '../../../dev/fakes/createFakePushGateway';
import { createFakeWidgets } from '../../../dev/fakes/createFakeWidgets';
import { TextDatePicker } from '../../../dev/fakes/TextDatePicker';

export const API_KEY = 'test-own-account';

/**
 * Creates one phone's services from fakes, and replaces Jest's timers and clock with fake ones. The
 * real marketplace client talks to `fakeMarketplace`, where `API_KEY` has the given account.
 * @param {{ currentTime?: string, isPremium?: boolean, machines?: object[] }} [options] Further
 *   options go to the fake marketplace's `addAccount`.
 */
export function createTestServices({
  currentTime = '2026-11-18T14:02:00Z',
  isPremium = false,
  ...account
} = {}) {
  jest.useFakeTimers({ now: new Date(currentTime) });
  const clock = { now: () => new Date() };
  const fakeMarketplace = createFakeMarketplace({ clock });
  fakeMarketplace.addAccount({ apiKey: API_KEY, ...account });
  const billing = createFakeBilling({ clock });
  if (isPremium) billing.grantPremium();
  const pushGateway = createFakePushGateway();
  return {
    fakeMarketplace,
    clock,
    storage: createMemoryStorage(),
    keychain: createMemoryKeychain(),
    network: createFakeNetwork(),
    marketplace: createMarketplaceClient({
      httpClient: createFakeHttpClient(fakeMarketplace),
      clock,
    }),
    notificationServer: createFakeNotificationServer({
      clock,
      pushGateway,
      marketplace: fakeMarketplace,
      billing,
    }),
    createInstallationToken: () => randomBytes(32).toString('hex'),
    billing,
    pushGateway,
    localNotifier: createFakeLocalNotifier(),
    documents: createFakeDocuments(),
    widgets: createFakeWidgets(),
    applyNativeTheme: jest.fn(),
    DatePicker: TextDatePicker,
  };
}
