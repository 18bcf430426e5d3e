/**
 * @import { Report } from './listReports.js'
 * @import { Delivery } from './startPushEndpoints.js'
 */
import { applyReport, createModel, parseSignature } from './alertModel.js';

/**
 * The result for one key. Each list holds push signatures.
 * @typedef {object} Comparison
 * @property {number} expectedCount
 * @property {number} unsavedReportCount In-doubt reports that the result assumes were not saved.
 * @property {number} repeatCount Repeats with the original's collapse id, which are allowed.
 * @property {string[]} lostPushes
 * @property {string[]} falsePushes
 * @property {string[]} duplicatePushes Repeats with a different collapse id.
 */

// A history is one choice of which in-doubt reports were saved. Equivalent histories are merged.
function listHistories([baseline, ...reports]) {
  let histories = [{ models: createModel(baseline.fleet), signatures: [], unsavedReportCount: 0 }];
  for (const { fleet, isInDoubt } of reports) {
    const candidates = histories.flatMap((history) => {
      const { nextModels, signature } = applyReport(history.models, fleet);
      const signatures = signature ? [...history.signatures, signature] : history.signatures;
      const saved = { ...history, models: nextModels, signatures };
      const unsaved = { ...history, unsavedReportCount: history.unsavedReportCount + 1 };
      return isInDoubt ? [saved, unsaved] : [saved];
    });
    // The Map keeps the last entry per key, which has the fewest unsaved reports.
    candidates.sort((first, second) => second.unsavedReportCount - first.unsavedReportCount);
    const getKey = ({ models, signatures }) => JSON.stringify([models, signatures]);
    histories = [...new Map(candidates.map((history) => [getKey(history), history])).values()];
  }
  return histories;
}

// As on a phone, a push replaces an earlier one with the same collapse id.
function compareDevice(expectedSignatures, deliveries) {
  const displayed = new Map(deliveries.map(({ collapseId, signature }) => [collapseId, signature]));
  const lostPushes = [...expectedSignatures];
  const duplicatePushes = [];
  for (const signature of displayed.values()) {
    if (lostPushes.includes(signature)) lostPushes.splice(lostPushes.indexOf(signature), 1);
    else if (expectedSignatures.includes(signature)) duplicatePushes.push(signature);
  }
  const deliveredSignatures = new Set(deliveries.map(({ signature }) => signature));
  return {
    repeatCount: deliveries.length - displayed.size,
    lostPushes,
    falsePushes: [...deliveredSignatures].filter((value) => !expectedSignatures.includes(value)),
    duplicatePushes,
  };
}

function countMismatches({ lostPushes, falsePushes, duplicatePushes }) {
  return lostPushes.length + falsePushes.length + duplicatePushes.length;
}

/**
 * Compares the pushes of one key's devices with the history that explains them best. All devices
 * must agree with the same history.
 * @param {Report[]} reports The first is the baseline.
 * @param {Delivery[][]} deliveriesByDevice
 * @returns {Comparison}
 */
export function comparePushes(reports, deliveriesByDevice) {
  const parsedDeliveries = deliveriesByDevice.map((deliveries) =>
    deliveries.map((delivery) => ({ ...delivery, signature: parseSignature(delivery) })),
  );
  const comparisons = listHistories(reports).map(({ signatures, unsavedReportCount }) => {
    const devices = parsedDeliveries.map((deliveries) => compareDevice(signatures, deliveries));
    return {
      expectedCount: signatures.length * devices.length,
      unsavedReportCount,
      repeatCount: devices.reduce((sum, { repeatCount }) => sum + repeatCount, 0),
      lostPushes: devices.flatMap(({ lostPushes }) => lostPushes),
      falsePushes: devices.flatMap(({ falsePushes }) => falsePushes),
      duplicatePushes: devices.flatMap(({ duplicatePushes }) => duplicatePushes),
    };
  });
  return comparisons.sort(
    (first, second) =>
      countMismatches(first) - countMismatches(second) ||
      first.unsavedReportCount - second.unsavedReportCount,
  )[0];
}
