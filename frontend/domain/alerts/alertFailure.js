const SERVER_FAULT_MESSAGE = 'The alert server has a problem. Try again in a few minutes.';
const OUTDATED_APP_MESSAGE =
  'The alert server did not accept the request. Update Rackyield and try again.';

// The API's error codes, and those of failures on the phone.
const MESSAGES_BY_CODE = {
  unreachable: 'The alert server could not be reached. Check your connection and try again.',
  push_token_unavailable:
    'This phone could not connect to its notification service. Check your connection and try again.',
  storage_unavailable: 'This phone could not save the change. Free up storage and try again.',
  session_ended: 'Your API key changed in the meantime. Try again.',
  invalid_request: OUTDATED_APP_MESSAGE,
  not_found: OUTDATED_APP_MESSAGE,
  unauthenticated: 'The alert server did not recognise this phone. Sign out and connect again.',
  proof_invalid: 'The store did not confirm your purchase. Use Restore purchases in Settings.',
  subscription_inactive:
    'The store says that your subscription has ended. Check your plan in Settings.',
  not_registered: 'The alert server no longer knows this phone. Press Save to set it up again.',
  push_token_disabled:
    'This phone’s notification service refused the last alert. Press Save to set it up again.',
  payload_too_large: 'Too many machines are muted. Unmute some and try again.',
  key_rejected: 'Vast.ai rejected your API key. Replace it in Settings.',
  key_missing_permission:
    'Your API key may not read machines. Replace it in Settings with one that can.',
  key_two_factor_required:
    'Vast.ai asks for a two-factor code with this API key. Replace it in Settings.',
  rate_limited: 'Too many requests in a short time. Wait a minute and try again.',
  marketplace_unavailable:
    'Vast.ai is not answering, so your key could not be checked. Try again in a few minutes.',
  store_unavailable:
    'The store is not answering, so your subscription could not be checked. Try again in a few minutes.',
  internal_error: SERVER_FAULT_MESSAGE,
  service_unavailable: SERVER_FAULT_MESSAGE,
};

/**
 * Returns the cause of a failed request to the notification server, and what to do about it.
 * @param {{ code?: string, status?: number | null }} error
 * @returns {string}
 */
export function describeAlertFailure({ code, status }) {
  // A proxy answers for a stopped server without the API's error body.
  if (code === 'unreachable' && status >= 500) return SERVER_FAULT_MESSAGE;
  return MESSAGES_BY_CODE[code] ?? SERVER_FAULT_MESSAGE;
}
