const queuesByRuntime = new WeakMap();

/**
 * Runs the requests that change one registration in sequence, so that a PUT and a DELETE never
 * overlap and each reads the state that the previous one left.
 * @template Result
 * @param {import('@/runtime/app/loadRuntime').Runtime} runtime
 * @param {string} installationToken
 * @param {() => Promise<Result>} sendRequest
 * @returns {Promise<Result>}
 */
export function enqueueRegistrationRequest(runtime, installationToken, sendRequest) {
  if (!queuesByRuntime.has(runtime)) queuesByRuntime.set(runtime, new Map());
  const lastRequestsByToken = queuesByRuntime.get(runtime);
  const lastRequest = lastRequestsByToken.get(installationToken) ?? Promise.resolve();
  const request = lastRequest.then(sendRequest, sendRequest);
  lastRequestsByToken.set(installationToken, request);
  return request;
}
