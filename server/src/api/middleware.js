/** @import { RequestHandler } from 'express' */
import { MINUTE_MS } from '@rackyield/core';
import { rateLimit } from 'express-rate-limit';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../createLogger.js';
import { hashSecret } from '../secrets/createCipher.js';
import { ApiError } from './ApiError.js';

/**
 * Sets `response.locals.installationHash`. Any well-formed token is an identity: the app generates
 * it, and it grants access only to the registration that was made with it.
 * @type {RequestHandler}
 */
export function authenticateInstallation(request, response, next) {
  const token = /^Bearer ([0-9a-f]{64})$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) {
    response.set('WWW-Authenticate', 'Bearer');
    throw new ApiError('unauthenticated');
  }
  response.locals.installationHash = hashSecret(token.toLowerCase());
  next();
}

/**
 * Limits requests per minute, by client address unless `keyGenerator` is given.
 * @param {number} limit
 * @param {import('express-rate-limit').Options['keyGenerator']} [keyGenerator]
 * @returns {RequestHandler}
 */
export function createRateLimiter(limit, keyGenerator) {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit,
    keyGenerator,
    standardHeaders: true,
    legacyHeaders: false,
    // These checks print a warning when any client sends a forwarding header that is not trusted.
    validate: { xForwardedForHeader: false, forwardedHeader: false, ip: false },
    handler: (request, response, next) => next(new ApiError('rate_limited')),
  });
}

/**
 * Logs one line per request: method, matched route, status and error code. It omits the URL,
 * headers, body and client address, because a client can put a secret in any of them.
 * @param {import('pino').Logger} logger
 * @returns {RequestHandler}
 */
export function createRequestLogger(logger) {
  const describeRequest = (request, response, { responseTime }) => ({
    route: request.route?.path,
    status: response.statusCode,
    errorCode: response.locals.errorCode,
    responseTime,
  });
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: { req: ({ method }) => ({ method }), err: serializeError },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, error, values) =>
      describeRequest(request, response, values),
  });
}
