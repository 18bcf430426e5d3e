import { MINUTE_MS } from '@rackyield/core';
import { focusManager } from '@tanstack/react-query';

// A shorter absence continues the visit, so that answering a message does not reset the summary.
const MIN_ABSENCE_MS = 15 * MINUTE_MS;

/**
 * Records when the user last saw current data, and when the previous visit ended. A background
 * refresh or a visit without a connection does not count as seen.
 * @param {import('@/runtime/auth/createSession').Session} session
 * @returns {(() => void)[]} The functions that stop it.
 */
export function startVisitTracking({ stores, services }) {
  function startVisit() {
    const { lastSeenAt } = stores.visits.getState();
    if (!focusManager.isFocused()) return;
    if (lastSeenAt === null) {
      stores.visits.setState({ lastSeenAt: stores.fleet.getState().fetchedAt });
    } else if (services.clock.now() - new Date(lastSeenAt) >= MIN_ABSENCE_MS) {
      stores.visits.setState({ previousVisitEndedAt: lastSeenAt });
    }
  }

  function recordRefresh({ fetchedAt }, previous) {
    const isNew = fetchedAt !== null && fetchedAt !== previous.fetchedAt;
    if (isNew && focusManager.isFocused()) stores.visits.setState({ lastSeenAt: fetchedAt });
  }

  startVisit();
  return [focusManager.subscribe(startVisit), stores.fleet.subscribe(recordRefresh)];
}
