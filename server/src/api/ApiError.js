/** The HTTP status and default message of each `Error.code` in openapi.yaml. */
const ERROR_DEFINITIONS = {
  invalid_request: [400, 'The request is malformed'],
  unauthenticated: [401, 'Authorization must be "Bearer" and 64 hexadecimal digits'],
  proof_invalid: [403, 'The store does not recognize proofOfPurchase'],
  subscription_inactive: [403, 'The subscription in proofOfPurchase has ended'],
  not_found: [404, 'No operation has this method and path'],
  not_registered: [404, 'The installation has no registration'],
  push_token_disabled: [409, 'The push service refused pushToken; register again'],
  payload_too_large: [413, 'The request body is too large'],
  key_rejected: [422, 'The marketplace rejected apiKey'],
  key_missing_permission: [422, 'apiKey lacks the machine_read permission'],
  key_two_factor_required: [422, 'apiKey requires two-factor authentication'],
  rate_limited: [429, 'Too many requests; wait for Retry-After seconds'],
  internal_error: [500, 'The server failed to process the request'],
  marketplace_unavailable: [503, 'The marketplace did not answer the check of apiKey'],
  store_unavailable: [503, 'The store did not answer the check of proofOfPurchase'],
  service_unavailable: [503, 'The database is unavailable'],
};

/** A failure that is sent to the client. */
export class ApiError extends Error {
  /**
   * @param {keyof typeof ERROR_DEFINITIONS} code
   * @param {string} [message] Must not quote a request value.
   */
  constructor(code, message) {
    const [status, defaultMessage] = ERROR_DEFINITIONS[code];
    super(message ?? defaultMessage);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}
