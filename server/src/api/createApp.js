/** @import { Services } from '../createServices.js' */
import { fileURLToPath } from 'node:url';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import helmet from 'helmet';
import { ApiError } from './ApiError.js';
import { createErrorHandler } from './createErrorHandler.js';
import { createRouter } from './createRouter.js';
import { authenticateInstallation, createRateLimiter, createRequestLogger } from './middleware.js';

export const API_SPEC_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));
// Fits a registration of 5,000 machines, each with a mute, a site and the longest nickname.
export const MAX_BODY_BYTES = 2 * 1024 * 1024;

/**
 * Creates the HTTP API that openapi.yaml describes.
 * @param {Services} services
 * @returns {import('express').Express}
 */
export function createApp(services) {
  const { apiPool: pool, config, logger } = services;
  const app = express().set('trust proxy', config.trustedProxyCount).set('etag', false);
  app.use(helmet(), (request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health/live', (request, response) => response.json({ status: 'ok' }));
  app.get('/health/ready', async (request, response) => {
    await pool.query('SELECT 1').catch(() => Promise.reject(new ApiError('service_unavailable')));
    response.json({ status: 'ok' });
  });

  // Rate limiting and authentication reject a request before its body is read.
  app.use(createRequestLogger(logger));
  app.use(createRateLimiter(config.requestsPerMinute));
  app.use(authenticateInstallation);
  app.use(express.json({ limit: MAX_BODY_BYTES, inflate: false }));
  app.use(
    OpenApiValidator.middleware({
      apiSpec: API_SPEC_PATH,
      validateSecurity: false,
      fileUploader: false,
      validateResponses: config.validateResponses,
    }),
  );
  app.use(createRouter({ ...services, pool }));
  app.use((request, response, next) => next(new ApiError('not_found')));
  app.use(createErrorHandler(logger));
  return app;
}
