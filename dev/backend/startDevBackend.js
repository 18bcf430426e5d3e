import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { WebSocketServer } from 'ws';
import { createFakeBilling } from '../fakes/createFakeBilling.js';
import { createFakeMarketplace } from '../fakes/createFakeMarketplace.js';
import { createFakePushGateway } from '../fakes/createFakePushGateway.js';
import { createControlRouter } from './createControlRouter.js';
import { createFakeServerRouter } from './createFakeServerRouter.js';
import { createMarketplaceHandler } from './createMarketplaceHandler.js';
import { createProxy } from './createProxy.js';

/**
 * Starts everything the dev app talks to, on one port: the marketplace at `/marketplace`, the
 * notification server at `/server`, device events at `/events` and the control page at `/`.
 * @param {object} [options]
 * @param {number} [options.port] 0 selects a free port.
 * @param {string} [options.host]
 * @param {string} [options.marketplaceUrl] Forward to this marketplace instead of the fake.
 * @param {{ now: () => Date }} [options.clock]
 */
export async function startDevBackend({
  port = 0,
  host = '127.0.0.1',
  marketplaceUrl,
  clock = { now: () => new Date() },
} = {}) {
  const fakes = {
    marketplace: createFakeMarketplace({ clock }),
    billing: createFakeBilling({ clock }),
    pushGateway: createFakePushGateway(),
  };
  const app = express().set('etag', false);
  app.use(cors({ exposedHeaders: ['Retry-After'], maxAge: 600 }));
  app.use(
    '/marketplace',
    marketplaceUrl ? createProxy(marketplaceUrl) : createMarketplaceHandler(fakes.marketplace),
  );
  const httpServer = app.listen(port, host);
  await once(httpServer, 'listening');
  const url = `http://${host}:${httpServer.address().port}`;
  const socketServer = forwardDeviceEvents(httpServer, fakes);

  const server = await startFakeServer({ clock, pushGateway: fakes.pushGateway });
  app.use('/server', server.handleRequest);
  const scenarios = { startProblem: fakes.marketplace.startProblem };
  const backendStatus = { marketplaceUrl, serverErrorMessage: server.error?.message };
  app.use(createControlRouter({ fakes: { ...fakes, scenarios }, clock, backendStatus }));

  return {
    ...fakes,
    url,
    notificationServer: server.fake,
    async stop() {
      socketServer.clients.forEach((socket) => socket.terminate());
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

async function startFakeServer(dependencies) {
  const { createFakeNotificationServer } = await import('../fakes/createFakeNotificationServer.js');
  const fake = createFakeNotificationServer(dependencies);
  return { fake, handleRequest: createFakeServerRouter(fake) };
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
