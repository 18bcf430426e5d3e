/**
 * Sends a request through the queue and the backoff of its endpoint. During a backoff it sends
 * nothing and rejects with the error that started it.
 * @template Result
 * @param {import('@/runtime/auth/createSession').Session} session
 * @param {object} options
 * @param {string} options.endpointName A key of the session's `backoffs` and `requestQueues`.
 * @param {AbortSignal} options.signal
 * @param {(error: Error) => boolean} [options.isExpectedError] Selects errors that start no backoff.
 * @param {(keyedRequest: { apiKey: string, signal: AbortSignal }) => Promise<Result>} sendRequest
 * @returns {Promise<Result>}
 */
export function requestMarketplace(
  session,
  { endpointName, signal, isExpectedError },
  sendRequest,
) {
  const backoff = session.backoffs[endpointName];
  // A refusal of one machine or range says nothing about a request for another.
  const isIgnored = (error) => error.kind === 'provider_error' || isExpectedError?.(error);
  return session.requestQueues[endpointName]({
    signal,
    send: () =>
      backoff.recordOutcome(sendRequest({ apiKey: session.apiKey, signal }), signal, isIgnored),
    assertAllowed() {
      session.assertActive();
      if (!backoff.allowsRequest()) throw backoff.getLastError();
    },
  });
}
