import { once } from 'node:events';
import { createServer } from 'node:http';
import { createSecureServer } from 'node:http2';
import { text } from 'node:stream/consumers';

export const APP_ID = 'com.rackyield.app';
export const PRODUCT_ID = 'rackyield_premium_monthly';
export const SYSTEM_CLOCK = { now: () => new Date() };

/**
 * @typedef {{ method: string, path: string, headers: Record<string, string>, body: string }} Request
 * @typedef {{ status: number, headers?: object, body?: object | string } | 'no_response' | 'disconnect'} Response
 */

/**
 * Starts a server on an ephemeral loopback port. `enqueueResponse` overrides the handler for one
 * request, and `setOutage` for every request until it is called with null.
 * @param {(request: Request) => Promise<Response> | Response} handleRequest
 * @param {{ cert: string, key: string }} [tlsCredentials] Selects HTTP/2 over TLS.
 */
export async function startLoopbackServer(handleRequest, tlsCredentials) {
  const requests = [];
  const queuedResponses = [];
  const sockets = [];
  let outageResponse = null;

  function destroySockets() {
    for (const socket of sockets) socket.destroy();
  }

  async function respond(incoming, outgoing) {
    const { method, url: path, headers } = incoming;
    const request = { method, path, headers, body: await text(incoming) };
    requests.push(request);
    const response = queuedResponses.shift() ?? outageResponse ?? (await handleRequest(request));
    if (response === 'no_response') return;
    if (response === 'disconnect') return destroySockets();
    outgoing.writeHead(response.status, response.headers);
    outgoing.end(typeof response.body === 'object' ? JSON.stringify(response.body) : response.body);
  }

  const server = tlsCredentials
    ? createSecureServer(tlsCredentials, respond)
    : createServer(respond);
  server.on('connection', (socket) => sockets.push(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `${tlsCredentials ? 'https' : 'http'}://127.0.0.1:${server.address().port}`,
    requests,
    getConnectionCount: () => sockets.length,
    /** @param {Response} response */
    enqueueResponse: (response) => void queuedResponses.push(response),
    /** @param {Response | null} response */
    setOutage(response) {
      outageResponse = response;
    },
    async close() {
      destroySockets();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

/**
 * Returns the credential of a request's `Authorization: Bearer` header.
 * @param {Request} request
 */
export function readBearerToken({ headers }) {
  return /^bearer (.+)$/i.exec(headers.authorization)?.[1];
}
