/** @import { Services } from '../createServices.js' */
import { createNoticeMessage, listOpenOutages, listTrackedProblems } from '@rackyield/core';
import { Router } from 'express';
import { readEventPage } from '../events/eventQueries.js';
import { readFleetHistory } from '../history/readFleetHistory.js';
import { readMachineHistory } from '../history/readMachineHistory.js';
import { createPush, enqueuePushes } from '../push/enqueuePushes.js';
import { acknowledgeOutages } from '../registrations/acknowledgeOutages.js';
import { deleteInstallation } from '../registrations/deleteRegistrations.js';
import {
  findReadableMachines,
  findRegistration,
  readAlertState,
} from '../registrations/registrationQueries.js';
import { saveRegistration } from '../registrations/saveRegistration.js';
import { checkSubscriptionNow } from '../subscriptions/checkDueSubscriptions.js';
import { readMonthlyUptimeJson } from '../uptime/readMonthlyUptimeJson.js';
import { ApiError } from './ApiError.js';
import { createRateLimiter } from './middleware.js';

const TEST_ALERTS_PER_MINUTE = 6;

/**
 * Creates the routes of an authenticated installation. Requests are already validated.
 * @param {Services} services
 * @returns {Router}
 */
export function createRouter(services) {
  const { pool, cipher, clock, config } = services;
  const router = Router();
  const limitRegistrations = createRateLimiter(config.registrationsPerMinute);
  const limitTestAlerts = createRateLimiter(TEST_ALERTS_PER_MINUTE, (request, response) =>
    response.locals.installationHash.toString('hex'),
  );

  async function requireRegistration({ locals }) {
    const registration = await findRegistration(pool, locals.installationHash);
    if (!registration) throw new ApiError('not_registered');
    return registration;
  }

  router.put('/registration', limitRegistrations, async (request, response) => {
    const { installationHash } = response.locals;
    const registration = await saveRegistration(services, installationHash, request.body);
    response.json(toRegistrationBody(registration, clock.now()));
  });

  router.get('/registration', async (request, response) => {
    const registration = await requireRegistration(response);
    // After a lost encryption secret, the 404 makes the app submit its key and token again.
    if (!cipher.hasSecretOf(registration.pushTokenCiphertext)) throw new ApiError('not_registered');
    response.json(toRegistrationBody(registration, clock.now()));
  });

  router.delete('/registration', async (request, response) => {
    const { keepHistory } = request.query;
    await deleteInstallation(services, response.locals.installationHash, { keepHistory });
    response.status(204).end();
  });

  router.post('/subscription-check', limitRegistrations, async (request, response) => {
    const { id } = await requireRegistration(response);
    const status = await checkSubscriptionNow(services, id);
    if (status === 'unconfirmed') throw new ApiError('store_unavailable');
    response.json({ isEntitled: status === 'entitled' });
  });

  router.post('/acknowledgements', async (request, response) => {
    const { id } = await requireRegistration(response);
    await acknowledgeOutages(services, { registrationId: id, machineIds: request.body.machineIds });
    response.status(204).end();
  });

  router.post('/test-alert', limitTestAlerts, async (request, response) => {
    const { id, alertSettings, deliveryError } = await requireRegistration(response);
    if (deliveryError === 'invalid_token') throw new ApiError('push_token_disabled');
    const currentTime = clock.now();
    const alertState = await readAlertState(pool, id);
    const message = createNoticeMessage({ kind: 'test', alertSettings, alertState, currentTime });
    await enqueuePushes(pool, [createPush({ registrationId: id, message, currentTime })]);
    response.status(202).end();
  });

  router.get('/uptime', async (request, response) => {
    const machines = await findReadableMachines(pool, response.locals.installationHash);
    if (!machines) throw new ApiError('not_registered');
    const { month, machineId, includeSlots } = request.query;
    const jsonParts = await readMonthlyUptimeJson(pool, {
      ...machines,
      month,
      machineId,
      includeSlots,
    });
    response.type('json');
    for (const part of jsonParts) response.write(part);
    response.end();
  });

  router.get('/history', async (request, response) => {
    const machines = await findReadableMachines(pool, response.locals.installationHash);
    if (!machines || machines.endedAt) throw new ApiError('not_registered');
    const { machineIds } = machines;
    const { range, machineId } = request.query;
    const readHistory = machineId ? readMachineHistory : readFleetHistory;
    response.json(
      await readHistory(pool, { machineIds, machineId, range, currentTime: clock.now() }),
    );
  });

  router.get('/problems', async (request, response) => {
    const { id, lastSuccessfulPollAt } = await requireRegistration(response);
    const alertState = await readAlertState(pool, id);
    response.json({
      checkedAt: lastSuccessfulPollAt,
      checkedSince: alertState?.checkedSince,
      problems: listTrackedProblems(alertState),
      outages: listOpenOutages(alertState),
    });
  });

  router.get('/events', async (request, response) => {
    const { id } = await requireRegistration(response);
    const { machineId, cursor, limit } = request.query;
    response.json(await readEventPage(pool, { registrationId: id, machineId, cursor, limit }));
  });

  return router;
}

function toRegistrationBody(registration, serverTime) {
  const { alertSettings, lastSuccessfulPollAt, pollingError, deliveryError } = registration;
  return {
    alertSettings,
    serverTime,
    lastSuccessfulPollAt,
    pollingError,
    deliveryError,
    ...(registration.isMarketplaceRejectingKeys && { isMarketplaceRejectingKeys: true }),
  };
}
