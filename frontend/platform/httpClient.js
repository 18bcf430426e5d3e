import axios from 'axios';
import { fetch } from 'expo/fetch';
import { isHttpsUrl } from './isHttpsUrl';

/**
 * Creates the HTTP client of a release, which uses only HTTPS, since requests carry the key.
 * @param {string | undefined} baseUrl
 * @returns {import('axios').AxiosInstance}
 * @throws {TypeError} If `baseUrl` is not an HTTPS URL.
 */
export function createHttpClient(baseUrl) {
  if (!isHttpsUrl(baseUrl)) {
    throw new TypeError(`baseUrl must be an HTTPS URL, received ${baseUrl}`);
  }
  return createFetchClient(baseUrl);
}

/**
 * Creates an axios instance that follows no redirect. React Native's XMLHttpRequest always follows
 * redirects, so it uses Expo's fetch.
 * @param {string} baseUrl
 * @returns {import('axios').AxiosInstance}
 */
export function createFetchClient(baseUrl) {
  return axios.create({
    baseURL: baseUrl,
    adapter: 'fetch',
    // Null keeps axios from mixing React Native's Request and Response with Expo's fetch.
    env: { fetch, Request: null, Response: null },
    maxRedirects: 0,
    // Earnings responses hold personal fields, which must stay out of the system's HTTP cache.
    headers: { 'Cache-Control': 'no-store' },
  });
}
