import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@rackyield/core';
import { buildApnsError, startApnsServer } from '../test/providers/startApnsServer.js';
import { buildFcmError, startFcmServer } from '../test/providers/startFcmServer.js';

const SENDER_TIMEOUT_MS = 3 * SECOND_MS;
const OUTAGE_DURATION_MS = 4 * SECOND_MS;
// Long enough for a machine to go offline and return while its pushes wait.
const LONG_OUTAGE_DURATION_MS = 25 * SECOND_MS;
// Keeps deliveries in progress for long enough that a killed worker has some.
const RESPONSE_LATENCY_MS = 100;

/**
 * A push that an endpoint accepted.
 * @typedef {{ pushToken: string, collapseId: string, title: string, body: string }} Delivery
 */

// Forwards requests at once and delays responses, so an accepted push can time out at its sender.
async function startDelayingProxy(targetUrl) {
  const url = new URL(targetUrl);
  const targetPort = Number(url.port);
  let heldUntilMs = 0;

  async function* delayChunks(chunks) {
    for await (const chunk of chunks) {
      await sleep(Math.max(RESPONSE_LATENCY_MS, heldUntilMs - Date.now()));
      yield chunk;
    }
  }

  const server = createServer((client) => {
    const upstream = connect(targetPort, url.hostname);
    pipeline(client, upstream, delayChunks, client, () => {
      client.destroy();
      upstream.destroy();
    });
  });
  await once(server.listen(0, url.hostname), 'listening');
  url.port = server.address().port;
  return {
    url: url.origin,
    async holdResponses() {
      heldUntilMs = Date.now() + OUTAGE_DURATION_MS;
      await sleep(OUTAGE_DURATION_MS);
    },
  };
}

function createFaults(serviceName, server, proxy, errorResponses) {
  const responses = { timeout: 'no_response', disconnect: 'disconnect', ...errorResponses };
  const createOutage = (name, response, durationMs) => ({
    name: `${serviceName} ${name}`,
    async injectFault() {
      server.setOutage(response);
      await sleep(durationMs);
      server.setOutage(null);
    },
  });
  const outages = Object.entries(responses).map(([name, response]) =>
    createOutage(name, response, OUTAGE_DURATION_MS),
  );
  const longOutage = createOutage('long outage', responses['HTTP 503'], LONG_OUTAGE_DURATION_MS);
  const name = `${serviceName} timeout after acceptance`;
  return [...outages, longOutage, { name, injectFault: proxy.holdResponses }];
}

/** Starts the APNs and FCM servers, and returns their senders' options and their faults. */
export async function startPushEndpoints() {
  const [apns, fcm] = await Promise.all([startApnsServer(), startFcmServer()]);
  const apnsProxy = await startDelayingProxy(apns.url);
  const fcmProxy = await startDelayingProxy(fcm.url);
  const { environments, ...apnsOptions } = apns.senderOptions;
  return {
    apnsOptions: {
      ...apnsOptions,
      environments: { production: { ...environments.production, url: apnsProxy.url } },
      timeoutMs: SENDER_TIMEOUT_MS,
    },
    fcmOptions: {
      baseUrl: fcmProxy.url,
      projectId: fcm.senderOptions.projectId,
      accessToken: await fcm.senderOptions.getAccessToken(),
      timeoutMs: SENDER_TIMEOUT_MS,
    },
    // Any other APNs 5xx is retried after 15 minutes, which is longer than the run.
    apnsFaults: createFaults('APNs', apns, apnsProxy, {
      'HTTP 429': buildApnsError(429, 'TooManyRequests'),
      'HTTP 503': buildApnsError(503, 'Shutdown'),
    }),
    fcmFaults: createFaults('FCM', fcm, fcmProxy, {
      'HTTP 500': buildFcmError(500, 'INTERNAL'),
      'HTTP 503': buildFcmError(503, 'UNAVAILABLE'),
    }),

    /** @returns {Delivery[]} */
    listDeliveries: () => [
      ...apns.notifications.map(({ pushToken, headers, payload }) => ({
        pushToken,
        collapseId: headers['apns-collapse-id'],
        ...payload.aps.alert,
      })),
      ...fcm.messages.map(({ token, data }) => ({
        pushToken: token,
        collapseId: data.tag,
        title: data.title,
        body: data.message,
      })),
    ],
  };
}
