import { SECOND_MS } from '@rackyield/core';
import { NotificationServerError } from './NotificationServerError.js';

// A registration waits for the server's own requests to the marketplace and the store.
const REQUEST_TIMEOUT_MS = 45 * SECOND_MS;
// Reading the status involves no other service, and its failure is how an outage is found.
const STATUS_TIMEOUT_MS = 8 * SECOND_MS;

/**
 * Creates the client of the API that `server/openapi.yaml` describes.
 * @param {object} dependencies
 * @param {import('axios').AxiosInstance} dependencies.httpClient Its `baseURL` is the server.
 * @returns {import('./interfaces').NotificationServer}
 */
export function createNotificationServerClient({ httpClient }) {
  async function sendRequest(installationToken, request) {
    let response;
    try {
      response = await httpClient.request({
        timeout: REQUEST_TIMEOUT_MS,
        ...request,
        headers: { Authorization: `Bearer ${installationToken}` },
      });
    } catch (error) {
      throw new NotificationServerError({
        code: error.response?.data?.code ?? 'unreachable',
        status: error.response?.status ?? null,
      });
    }
    // A captive portal answers 200 with HTML, which must not pass for a saved change.
    if (response.data && typeof response.data !== 'object') {
      throw new NotificationServerError({ code: 'unreachable', status: response.status });
    }
    return response.data;
  }

  return {
    putRegistration: (token, data) =>
      sendRequest(token, { method: 'put', url: '/registration', data }),
    getRegistration: (token) =>
      sendRequest(token, { url: '/registration', timeout: STATUS_TIMEOUT_MS }).catch((error) => {
        if (error.code === 'not_registered') return null;
        throw error;
      }),
    deleteRegistration: (token, params) =>
      sendRequest(token, { method: 'delete', url: '/registration', params }),
    checkSubscription: (token) =>
      sendRequest(token, { method: 'post', url: '/subscription-check' }),
    acknowledgeIncidents: (token, data) =>
      sendRequest(token, { method: 'post', url: '/acknowledgements', data }),
    sendTestAlert: (token) => sendRequest(token, { method: 'post', url: '/test-alert' }),
    getUptime: (token, params) => sendRequest(token, { url: '/uptime', params }),
    getHistory: (token, params) => sendRequest(token, { url: '/history', params }),
    getProblems: (token) => sendRequest(token, { url: '/problems' }),
    getEvents: (token, params) => sendRequest(token, { url: '/events', params }),
  };
}
