/**
 * Creates middleware that serves the fake marketplace.
 * @param {ReturnType<import('../fakes/createFakeMarketplace.js').createFakeMarketplace>} marketplace
 * @returns {import('express').RequestHandler}
 */
export function createMarketplaceHandler(marketplace) {
  return async (request, response) => {
    const { method, url, headers } = request;
    const fakeResponse = await marketplace.sendRequest({ method, url, headers });
    if (fakeResponse === null) {
      request.socket.destroy();
      return;
    }
    response.status(fakeResponse.status).set(fakeResponse.headers);
    const { location } = fakeResponse.headers;
    if (location) response.location(request.baseUrl + location);
    response.send(fakeResponse.body);
  };
}
