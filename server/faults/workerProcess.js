/** The real server, with the production marketplace client and both push senders on loopback. */
import { once } from 'node:events';
import { createMarketplaceClient, DAY_MS } from '@rackyield/core';
import { readProcessOptions } from '../benchmark/processes.js';
import { createMarketplaceHttpClient } from '../src/marketplace/createMarketplaceHttpClient.js';
import { createConfig, createLogger, isDatabaseUnavailable, startServer } from '../src/index.js';
import { createApnsSender } from '../src/push/senders/createApnsSender.js';
import { createFcmSender } from '../src/push/senders/createFcmSender.js';

const { config, marketplaceUrl, apnsOptions, fcmOptions } = readProcessOptions();
let clockOffsetMs = 0;
const clock = { now: () => new Date(Date.now() + clockOffsetMs) };
process.on('message', ({ durationMs }) => (clockOffsetMs += durationMs));

const pushSenders = {
  ios: createApnsSender(apnsOptions),
  android: createFcmSender({
    ...fcmOptions,
    getAccessToken: async () => fcmOptions.accessToken,
    clock,
  }),
};
const confirmSubscription = async ({ purchaseToken }) => ({
  status: 'entitled',
  reference: { purchaseToken },
  subscriptionId: purchaseToken,
  entitledUntil: new Date(Date.now() + DAY_MS),
});

process.on('disconnect', () => process.exit(1));
const server = await startServer({
  config: createConfig(config),
  logger: createLogger(),
  clock,
  marketplace: createMarketplaceClient({
    httpClient: createMarketplaceHttpClient(marketplaceUrl),
    clock,
  }),
  pushSenders,
  subscriptionVerifiers: {
    play_store: { verifyProof: confirmSubscription, checkSubscription: confirmSubscription },
  },
}).catch((error) => {
  // The production command also exits here, and its supervisor starts it again.
  if (isDatabaseUnavailable(error)) process.exit(1);
  throw error;
});

const stopSignal = once(process, 'SIGTERM');
process.send({ url: server.url });
await stopSignal;
await server.stop();
await Promise.all(Object.values(pushSenders).map((sender) => sender.close()));
// Without `process.exit`, a handle that the server leaves open keeps the process running.
process.channel.unref();
