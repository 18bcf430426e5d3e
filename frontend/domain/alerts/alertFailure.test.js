import { describeAlertFailure } from './alertFailure';

test.each([
  ['invalid_request', 'Update Rackyield'],
  ['unauthenticated', 'did not recognise this phone'],
  ['proof_invalid', 'did not confirm your purchase'],
  ['subscription_inactive', 'subscription has ended'],
  ['not_found', 'Update Rackyield'],
  ['not_registered', 'no longer knows this phone'],
  ['push_token_disabled', 'refused the last alert'],
  ['payload_too_large', 'Too many machines are muted'],
  ['key_rejected', 'rejected your API key'],
  ['key_missing_permission', 'may not read machines'],
  ['key_two_factor_required', 'two-factor'],
  ['rate_limited', 'Too many requests'],
  ['internal_error', 'server has a problem'],
  ['marketplace_unavailable', 'Vast.ai is not answering'],
  ['store_unavailable', 'store is not answering'],
  ['service_unavailable', 'server has a problem'],
  ['unreachable', 'Check your connection'],
  ['code_of_a_later_version', 'server has a problem'],
])('the message for %s says "%s"', (code, expectedText) => {
  expect(describeAlertFailure({ code })).toContain(expectedText);
});

test('a 502 from a proxy is not attributed to the phone’s connection', () => {
  expect(describeAlertFailure({ code: 'unreachable', status: 502 })).toContain('has a problem');
});
