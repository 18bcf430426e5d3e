import { SECOND_MS } from '@rackyield/core';

/** @typedef {{ status: number, headers: Record<string, string>, body: unknown }} FakeResponse */

/**
 * Builds a response whose body is JSON, or text if it is a string.
 * @param {number} status
 * @param {unknown} body
 * @param {Record<string, string>} [headers]
 * @returns {FakeResponse}
 */
export function buildResponse(status, body, headers) {
  const contentType = typeof body === 'string' ? 'text/html' : 'application/json';
  return { status, headers: { 'content-type': contentType, ...headers }, body };
}

/**
 * Builds a response with the marketplace's error object.
 * @param {number} status
 * @param {string} message
 * @param {string} [errorCode]
 * @returns {FakeResponse}
 */
export function buildErrorResponse(status, message, errorCode) {
  return buildResponse(status, { success: false, error: errorCode, msg: message });
}

/**
 * Builds the response to a valid key that lacks `requirement`.
 * @param {string} requirement For example "billing_read permission group".
 * @returns {FakeResponse}
 */
export function buildPermissionResponse(requirement) {
  return buildErrorResponse(
    401,
    `Authorization Error. Your key lacks the ${requirement} which is required for this action.`,
  );
}

/**
 * Builds the response to a request that comes `remainingMs` too soon after the account's last one.
 * @param {number} remainingMs
 * @returns {FakeResponse}
 */
export function buildRateLimitResponse(remainingMs) {
  const retryAfter = Math.ceil(remainingMs / SECOND_MS);
  const body = { detail: 'API requests too frequent', retry_after: retryAfter };
  return buildResponse(429, body, { 'retry-after': `${retryAfter}` });
}

/** The failures that `setFailure` accepts. Null stands for a dropped connection. */
export const FAILURE_RESPONSES = {
  unknownKey: buildErrorResponse(404, 'Invalid user key', 'auth_error'),
  deletedKey: buildErrorResponse(401, 'Invalid user key', 'auth_error'),
  sessionExpired: buildErrorResponse(404, 'Session expired. Please log in again.'),
  loginRequired: buildErrorResponse(403, 'This action requires login.', 'auth_error'),
  missingRouteAccess: buildPermissionResponse('api.machines route access'),
  twoFactorRequired: buildErrorResponse(
    401,
    'Authorization Error. Your key lacks proper privileges to perform this action as it requires you to have logged in using Two Factor Authentication',
  ),
  unauthorized: buildResponse(401, '<html><body>401 Unauthorized</body></html>'),
  forbidden: buildResponse(403, '<html><body>403 Forbidden</body></html>'),
  gone: buildErrorResponse(410, 'This endpoint is deprecated.', 'deprecated_endpoint'),
  rateLimited: buildResponse(429, { detail: 'API requests too frequent endpoint threshold=2.0' }),
  rateLimitedWithRetryAfter: buildResponse(429, 'API requests too frequent', {
    'content-type': 'text/plain',
    'retry-after': '90',
  }),
  rateLimitedWithRetryDate: buildResponse(429, 'API requests too frequent', {
    date: 'Fri, 15 Jan 2027 08:00:00 GMT',
    'retry-after': 'Fri, 15 Jan 2027 08:01:30 GMT',
  }),
  serverError: buildErrorResponse(500, 'Internal server error', 'server_error'),
  badGateway: buildResponse(502, '<html><body>502 Bad Gateway</body></html>'),
  htmlPage: buildResponse(200, '<!doctype html><html><body>Down for maintenance</body></html>'),
  unsuccessfulBody: buildErrorResponse(200, 'Request failed', 'invalid_args'),
  connectionDropped: null,
};
