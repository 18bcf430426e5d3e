import axios, { AxiosError } from 'axios';

/**
 * Creates an axios instance that the fake marketplace answers without a socket.
 * @param {ReturnType<import('./createFakeMarketplace.js').createFakeMarketplace>} fakeMarketplace
 * @returns {import('axios').AxiosInstance}
 */
export function createFakeHttpClient(fakeMarketplace) {
  async function sendRequest(config) {
    const { method, url, headers } = config;
    const fakeResponse = await fakeMarketplace.sendRequest({ method, url, headers });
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
