import { createProxyMiddleware } from 'http-proxy-middleware';

/**
 * Creates middleware that forwards requests to `targetUrl`. If the target does not answer, it
 * drops the connection, so that the app sees a network failure and not a gateway's status.
 * @param {string} targetUrl
 * @returns {import('express').RequestHandler}
 */
export function createProxy(targetUrl) {
  return createProxyMiddleware({
    target: targetUrl,
    changeOrigin: true,
    on: {
      // The target's own CORS headers would replace those that let the preview read the response.
      proxyRes: ({ headers }) =>
        Object.keys(headers)
          .filter((name) => name.startsWith('access-control-'))
          .forEach((name) => delete headers[name]),
      error: (error, request) => request.socket.destroy(),
    },
  });
}
