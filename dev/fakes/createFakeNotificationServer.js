import { parseMachineList } from '@rackyield/core';
import { createMemoryNotificationServer } from '../../frontend/demo/createMemoryNotificationServer.js';
import { NotificationServerError } from '../../frontend/services/NotificationServerError.js';
import { createCallGate } from './createCallGate.js';
import { createRequestValidator } from './createRequestValidator.js';
import { createSampleLog } from './createSampleLog.js';

/**
 * Creates a `NotificationServer` for the app's tests: the in-memory server of Demo Mode, with
 * request validation and controls. The controls that read or seed a registration apply to the latest one.
 * @param {object} dependencies
 * @param {{ now: () => Date }} dependencies.clock
 * @param {{ emitMessage: (message: object) => void }} dependencies.pushGateway
 * @param {ReturnType<import('./createFakeMarketplace.js').createFakeMarketplace>} dependencies.marketplace
 * @param {ReturnType<import('./createFakeBilling.js').createFakeBilling>} dependencies.billing
 */
export function createFakeNotificationServer({ clock, pushGateway, marketplace, billing }) {
  const gate = createCallGate();
  const callLog = [];
  const failures = new Map();
  const uptimeDaysByMachineId = new Map();
  const sampleLog = createSampleLog();
  const validateRequest = createRequestValidator();
  let seededProblems = null;

  const server = createMemoryNotificationServer({
    clock,
    deliverMessage: pushGateway.emitMessage,
    async fetchMachines(apiKey) {
      const code = findKeyErrorCode(marketplace.findAccount(apiKey));
      if (code) throw new NotificationServerError({ code, status: 422 });
      return parseMachineList({ machines: marketplace.getMachineRows(apiKey) }, clock.now());
    },
    async isEntitled() {
      const { isStoreAvailable, entitlement } = billing.getState();
      if (isStoreAvailable) return entitlement.premium;
      throw new NotificationServerError({ code: 'store_unavailable', status: 503 });
    },
    eraseMachines(machineIds) {
      for (const machineId of machineIds) uptimeDaysByMachineId.delete(machineId);
      sampleLog.eraseMachines(machineIds);
    },
    listHistoryRows: sampleLog.listHistoryRows,
    getMonthlyUptime: (month) =>
      [...uptimeDaysByMachineId].map(([machineId, days]) => ({
        machineId,
        days: days.filter(({ date }) => date.startsWith(month)),
      })),
  });
  const findLatestRegistration = () => [...server.registrations.values()].at(-1);

  function requireLatestRegistration() {
    if (server.registrations.size === 0) throw new Error('The fake server has no registration');
    return findLatestRegistration();
  }

  const methods = {
    ...server.client,
    async getProblems(token) {
      const problemList = await server.client.getProblems(token);
      return { ...problemList, problems: seededProblems ?? problemList.problems };
    },
  };

  const interceptMethod = ([methodName, method]) => [
    methodName,
    async (token, argument) => {
      callLog.push({ methodName, token, argument });
      await gate.waitForRelease(methodName);
      const failure = failures.get(methodName) ?? failures.get('all');
      if (failure) throw new NotificationServerError(failure);
      validateRequest(methodName, token, argument);
      return method(token, argument);
    },
  ];

  return {
    ...Object.fromEntries(Object.entries(methods).map(interceptMethod)),

    // One successful poll. Its alerts arrive through `pushGateway.onMessage`.
    reportMachines: server.reportMachines,
    reportMachineRows: (rows) =>
      server.reportMachines(parseMachineList({ machines: rows }, clock.now())),

    setFailure: (methodName, { code, status }) => void failures.set(methodName, { code, status }),
    setUnreachable: (methodName = 'all') => void failures.set(methodName, { code: 'unreachable' }),
    clearFailures: () => failures.clear(),
    holdCalls: (methodName = 'all') => gate.hold(methodName),
    getCalls: (methodName = 'all') =>
      callLog.filter((call) => methodName === 'all' || call.methodName === methodName),

    getStoredRegistration: () => findLatestRegistration()?.request ?? null,
    getRegisteredTokens: () => [...server.registrations.keys()],
    addRegistration: (token, request) => void server.saveRegistration(token, request),
    dropRegistrations: () => [...server.registrations.keys()].forEach(server.endRegistration),
    // `status` has any of `serverTime`, `lastSuccessfulPollAt`, `pollingError` and `deliveryError`.
    setPollStatus: (status) => void Object.assign(requireLatestRegistration().status, status),
    addEvents: (events) => server.appendEvents(requireLatestRegistration(), events),
    // Null restores the problems that the reports produce.
    setProblems(problems) {
      seededProblems = problems;
    },
    // Samples the rows in every 5-minute slot from `startTime` up to `endTime`.
    addHistory: (rows, startTime, endTime) =>
      sampleLog.addPeriod(parseMachineList({ machines: rows }, clock.now()), startTime, endTime),
    setUptime(machineId, days) {
      const noOccupancy = { occupancySamples: 0, rentedSlotSum: 0, knownSlotSum: 0 };
      const completeDays = days.map((day) => ({ ...noOccupancy, ...day }));
      uptimeDaysByMachineId.set(String(machineId), completeDays);
    },
  };
}

// Reads the account directly: a request would count towards the app's rate limit and request log.
function findKeyErrorCode(account) {
  if (!account || account.isRevoked) return 'key_rejected';
  if (account.requiresTwoFactor) return 'key_two_factor_required';
  return account.permissions.includes('machine_read') ? null : 'key_missing_permission';
}
