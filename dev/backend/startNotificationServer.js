import { createFakeServerRouter } from './createFakeServerRouter.js';

/**
 * @typedef {object} RunningServer
 * @property {import('express').RequestHandler} handleRequest
 * @property {ReturnType<import('./scenarios/createServerControls.js').createServerControls>} [controls]
 * @property {() => Promise<void>} [stop]
 * @property {object} [fake] The fake server, with its controls.
 * @property {string} [errorMessage] Why the real server is not running, and what to do.
 */

/**
 * Starts the real notification server, or the fake one without `databaseUrl`. If the real one
 * cannot start, the result drops every connection. Each is imported on demand, so the backend
 * also runs without the server's packages.
 * @param {Parameters<import('./startRealServer.js').startRealServer>[0]} options
 * @returns {Promise<RunningServer>}
 */
export async function startNotificationServer(options) {
  const { databaseUrl, fakes, clock } = options;
  if (!databaseUrl) {
    const fakeModule = await import('../fakes/createFakeNotificationServer.js');
    const fake = fakeModule.createFakeNotificationServer({ clock, ...fakes });
    return { fake, handleRequest: createFakeServerRouter(fake) };
  }
  try {
    const { startRealServer } = await import('./startRealServer.js');
    return await startRealServer(options);
  } catch (error) {
    return {
      errorMessage: `The notification server is not running, so alerts are off. ${describeRemedy(error)}`,
      handleRequest: (request) => request.socket.destroy(),
    };
  }
}

function describeRemedy(error) {
  if (error.code === 'ERR_MODULE_NOT_FOUND') {
    return 'Its packages are missing: run `npm ci --prefix server`, then start again.';
  }
  return (
    `It failed with "${error.message || error.code}". Start PostgreSQL, or set DATABASE_URL to ` +
    'postgres://user:password@host:port/database, then start again.'
  );
}
