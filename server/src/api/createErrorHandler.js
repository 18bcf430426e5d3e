import { isDatabaseUnavailable } from '../database/pool.js';
import { ApiError } from './ApiError.js';

const MAX_MESSAGE_LENGTH = 300;

/**
 * Creates the middleware that answers every failure with the API's `Error` body.
 * @param {import('pino').Logger} logger
 * @returns {import('express').ErrorRequestHandler}
 */
export function createErrorHandler(logger) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message } = toApiError(error);
    if (status >= 500 && !(error instanceof ApiError)) {
      logger.error({ err: error }, 'Request failed');
    }
    response.locals.errorCode = code;
    response.status(status).json({ code, message });
  };
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  const { status, type, limit, errors } = error;
  if (type === 'entity.too.large') {
    return new ApiError('payload_too_large', `The request body exceeds ${limit} bytes`);
  }
  // The JSON parser's own message quotes the body, which holds the key.
  if (type === 'entity.parse.failed') {
    return new ApiError('invalid_request', 'The request body is not a JSON object');
  }
  if (status === 404 || status === 405) return new ApiError('not_found');
  if (status >= 400 && status < 500) {
    // The validator's message names the property and the constraint, and not the value.
    const message = errors && status === 400 ? error.message : undefined;
    return new ApiError('invalid_request', message?.slice(0, MAX_MESSAGE_LENGTH));
  }
  return new ApiError(isDatabaseUnavailable(error) ? 'service_unavailable' : 'internal_error');
}
