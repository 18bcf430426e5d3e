import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { WebSocketServer } from 'ws';
import { createFakeBilling } from '../fakes/createFakeBilling.js';
import { createFakeMarketplace } from '../fakes/createFakeMarketplace.js';
import { createFakePushGateway } from '../fakes/createFakePushGateway.js';
import { createControlRouter } from './createControlRouter.js';
import { createMarketplaceHandler } from './createMarketplaceHandler.js';
import { createProxy } from './createProxy.js';
import { createScenarios } from './scenarios/createScenarios.js';
import { startNotificationServer } from './startNotificationServer.js';

/**
 * Starts everything the dev app talks to, on one port: the marketplace at `/marketplace`, the
 * notification server at `/server`, device events at `/events` and the control page at `/`.
 * @param {object} [options]
 * @param {number} [options.port] 0 selects a free port.
 * @param {string} [options.host]
 * @param {string} [options.databaseUrl] Runs the real server; without it, the fake one.
 * @param {string} [options.marketplaceUrl] Forward to this marketplace instead of the fake.
 * @param {{ now: () => Date }} [options.clock]
 */
export async function startDevBackend({
  port = 0,
  host = '127.0.0.1',
  databaseUrl,
  marketplaceUrl,
  clock = { now: () => new Date() },
} = {}) {
  const fakes = {
    marketplace: createFakeMarketplace({ clock }),
    billing: createFakeBilling({ clock }),
    pushGateway: createFakePushGateway(),
  };
  const app = express().set('etag', false);
  app.use(cors({ exposedHeaders: ['Date', 'Retry-After'], maxAge: 600 }));
  app.use(
    '/marketplace',
    marketplaceUrl ? createProxy(marketplaceUrl) : createMarketplaceHandler(fakes.marketplace),
  );
  const httpServer = app.listen(port, host);
  await once(httpServer, 'listening');
  const url = `http://${host}:${httpServer.address().port}`;
  const socketServer = forwardDeviceEvents(httpServer, fakes);

  const server = await startNotificationServer({
    databaseUrl,
    marketplaceUrl: `${url}/marketplace`,
    fakes,
    clock,
  });
  app.use('/server', server.handleRequest);
  const scenarios = createScenarios({
    marketplace: fakes.marketplace,
    server,
    serverUrl: `${url}/server`,
    clock,
  });
  const backendStatus = { marketplaceUrl, serverErrorMessage: server.errorMessage };
  app.use(createControlRouter({ fakes: { ...fakes, scenarios }, clock, backendStatus }));

  return {
    ...fakes,
    url,
    scenarios,
    notificationServer: server.fake,
    serverErrorMessage: server.errorMessage,
    async stop() {
      // The server waits for its polls, which a held response would block.
      fakes.marketplace.releaseResponses();
      await server.stop?.();
      socketServer.clients.forEach((socket) => socket.terminate());
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

function forwardDeviceEvents(httpServer, { billing, pushGateway }) {
  const socketServer = new WebSocketServer({ server: httpServer, path: '/events' });
  socketServer.on('connection', (socket) => {
    const createSender = (type) => (payload) => socket.send(JSON.stringify({ type, payload }));
    createSender('pushState')(pushGateway.getState());
    socket.on('close', pushGateway.onStateChange(createSender('pushState')));
    socket.on('close', pushGateway.onMessage(createSender('pushMessage')));
    socket.on('close', billing.onChange(createSender('billingChange')));
  });
  return socketServer;
}
