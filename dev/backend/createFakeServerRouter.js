import express from 'express';

/** The HTTP method, path, `NotificationServer` method and success status of each operation. */
const ROUTES = [
  ['put', '/registration', 'putRegistration', 200],
  ['get', '/registration', 'getRegistration', 200],
  ['delete', '/registration', 'deleteRegistration', 204],
  ['post', '/subscription-check', 'checkSubscription', 200],
  ['post', '/acknowledgements', 'acknowledgeIncidents', 204],
  ['post', '/test-alert', 'sendTestAlert', 202],
  ['get', '/uptime', 'getUptime', 200],
  ['get', '/history', 'getHistory', 200],
  ['get', '/problems', 'getProblems', 200],
  ['get', '/events', 'getEvents', 200],
];
const NON_TEXT_PARAMETERS = ['limit', 'keepHistory', 'includeSlots'];

/**
 * Serves a fake notification server at the routes of `server/openapi.yaml`.
 * @param {import('../../frontend/services/interfaces.js').NotificationServer} server
 * @returns {import('express').Router}
 */
export function createFakeServerRouter(server) {
  const router = express.Router().use(express.json({ limit: '2mb' }));
  for (const [httpMethod, path, methodName, successStatus] of ROUTES) {
    router[httpMethod](path, async (request, response) => {
      const token = request.get('authorization')?.replace('Bearer ', '');
      try {
        const result = await server[methodName](token, request.body ?? parseQuery(request.query));
        if (result === null) response.status(404).json({ code: 'not_registered', message: '' });
        else response.status(successStatus).json(result);
      } catch (error) {
        if (error.code === 'unreachable') request.socket.destroy();
        else
          response.status(error.status ?? 500).json({ code: error.code, message: error.message });
      }
    });
  }
  return router;
}

function parseQuery(query) {
  const parseValue = (name, text) => (NON_TEXT_PARAMETERS.includes(name) ? JSON.parse(text) : text);
  return Object.fromEntries(
    Object.entries(query).map(([name, text]) => [name, parseValue(name, text)]),
  );
}
