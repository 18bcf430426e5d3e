import axios, { AxiosError } from 'axios';

/**
 * Creates an axios instance that the fake marketplace answers without a socket.
 * @param {ReturnType<import('./createFakeMarketplace.js').createFakeMarketplace>} fakeMarketplace
 * @returns {import('axios').AxiosInstance}
 */
export function createFakeHttpClient(fakeMarketplace) {
  // A response that is held for longer than the request's `timeout` fails as it does in axios.
  function waitForResponse(config) {
    const { method, url, headers, timeout } = config;
    return new Promise((resolve, reject) => {
      const error = new AxiosError(`timeout of ${timeout}ms exceeded`, AxiosError.ETIMEDOUT);
      const timer = setTimeout(reject, timeout, error);
      fakeMarketplace
        .sendRequest({ method, url, headers })
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }

  async function sendRequest(config) {
    const fakeResponse = await waitForResponse(config);
    if (fakeResponse === null)
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { status, body } = fakeResponse;
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, headers: fakeResponse.headers, data, config };
    if (config.validateStatus(status)) return response;
    const message = `Request failed with status code ${status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
  return axios.create({ adapter: sendRequest });
}
