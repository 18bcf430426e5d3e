import express from 'express';

/**
 * Serves a fake notification server at the routes of `server/openapi.yaml`.
 * @param {import('../../frontend/services/interfaces.js').NotificationServer} server
 * @returns {import('express').Router}
 */
export function createFakeServerRouter(server) {
  const createHandler = (successStatus, callServer) => async (request, response) => {
    const token = request.get('authorization')?.replace('Bearer ', '');
    try {
      const result = await callServer(token, request);
      if (result === null) response.status(404).json({ code: 'not_registered', message: '' });
      else response.status(successStatus).json(result);
    } catch (error) {
      if (error.code === 'unreachable') request.socket.destroy();
      else response.status(error.status ?? 500).json({ code: error.code, message: error.message });
    }
  };
  const putRegistration = (token, { body }) => server.putRegistration(token, body);
  const getUptime = (token, { query }) => server.getUptime(token, query);
  const getEvents = (token, { query }) =>
    server.getEvents(token, { ...query, limit: query.limit && Number(query.limit) });

  return express
    .Router()
    .use(express.json({ limit: '2mb' }))
    .put('/registration', createHandler(200, putRegistration))
    .get(
      '/registration',
      createHandler(200, (token) => server.getRegistration(token)),
    )
    .delete(
      '/registration',
      createHandler(204, (token, { query }) =>
        server.deleteRegistration(token, { keepHistory: query.keepHistory === 'true' }),
      ),
    )
    .post(
      '/subscription-check',
      createHandler(200, (token) => server.checkSubscription(token)),
    )
    .post(
      '/acknowledgements',
      createHandler(204, (token, { body }) => server.acknowledgeIncidents(token, body)),
    )
    .post(
      '/test-alert',
      createHandler(202, (token) => server.sendTestAlert(token)),
    )
    .get('/uptime', createHandler(200, getUptime))
    .get(
      '/history',
      createHandler(200, (token, { query }) => server.getHistory(token, query)),
    )
    .get(
      '/problems',
      createHandler(200, (token) => server.getProblems(token)),
    )
    .get('/events', createHandler(200, getEvents));
}
