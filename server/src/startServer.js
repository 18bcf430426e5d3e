/** @import { Dependencies } from './createServices.js' */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6 } from 'node:net';
import { SECOND_MS } from '@rackyield/core';
import express from 'express';
import { createApp } from './api/createApp.js';
import { createServices } from './createServices.js';
import { startScheduledJobs } from './jobs/startScheduledJobs.js';
import { createPoller } from './polling/createPoller.js';
import { createPushWorker } from './push/createPushWorker.js';
import { verifyEncryptionSecrets } from './secrets/verifyEncryptionSecrets.js';

const HTTP_OPTIONS = {
  requestTimeout: 30 * SECOND_MS,
  // Longer than a load balancer's usual 60 s, so that it never reuses a connection that is closing.
  keepAliveTimeout: 65 * SECOND_MS,
};

/**
 * Migrates if `config.migrateOnStart`, then starts the API, the poller, push delivery and the
 * scheduled jobs. Rejects if PostgreSQL is unreachable, a port is in use, or the configuration does
 * not match the database.
 * @param {Dependencies} dependencies
 * @returns {Promise<{ url: string, metricsUrl: string | null, stop: () => Promise<void> }>} `stop`
 *   finishes the requests, polls and deliveries in progress, and can be called more than once.
 */
export async function startServer(dependencies) {
  const services = await createServices(dependencies);
  const { host, port, metricsHost, metricsPort } = services.config;
  let apiListener;
  let metricsListener;
  try {
    await verifyEncryptionSecrets(services);
    apiListener = await startListener(createApp(services), host, port);
    if (metricsPort !== null) {
      metricsListener = await startListener(createMetricsApp(services), metricsHost, metricsPort);
    }
  } catch (error) {
    await apiListener?.close();
    await services.close();
    throw error;
  }
  const stopPoller = createPoller(services).start();
  const stopPushWorker = createPushWorker(services).start();
  const stopScheduledJobs = startScheduledJobs(services);

  async function stopServer() {
    await Promise.all([apiListener.close(), stopPoller(), stopScheduledJobs()]);
    await Promise.all([stopPushWorker(), metricsListener?.close()]);
    await services.close();
  }

  let stopPromise;
  return {
    url: apiListener.url,
    metricsUrl: metricsListener ? `${metricsListener.url}/metrics` : null,
    stop: () => (stopPromise ??= stopServer()),
  };
}

// Metrics have a listener of their own, so the public port can never serve them.
function createMetricsApp({ metrics: { registry, collectProcessMetrics } }) {
  collectProcessMetrics();
  return express().get('/metrics', async (request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
}

async function startListener(app, host, port) {
  const server = createServer(HTTP_OPTIONS, app);
  await once(server.listen(port, host), 'listening');
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${server.address().port}`,
    async close() {
      // `close` ends only the connections that are idle now; a busy one would then stay alive.
      const timer = setInterval(() => server.closeIdleConnections(), 100);
      await once(server.close(), 'close');
      clearInterval(timer);
    },
  };
}
