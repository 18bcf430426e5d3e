import { focusManager } from '@tanstack/react-query';
import { MIN_ABSENCE_MS } from '@/domain/fleet/recentActivity';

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
