/**
 * Delivers each notification tap once. The libraries can report a launch tap twice, and before
 * navigation has subscribed, so the latest undelivered tap is kept for the next listener.
 */
export function createTapDispatcher() {
  const listeners = new Set();
  const dispatchedTapIds = new Set();
  let pendingData = null;

  function deliverPendingTap() {
    if (!pendingData || listeners.size === 0) return;
    const data = pendingData;
    pendingData = null;
    for (const listener of [...listeners]) listener(data);
  }

  return {
    dispatchTap(tapId, data) {
      // Android can report a launch intent that is not an alert.
      if (!data?.kind || dispatchedTapIds.has(tapId)) return;
      dispatchedTapIds.add(tapId);
      pendingData = data;
      deliverPendingTap();
    },

    addListener(listener) {
      listeners.add(listener);
      deliverPendingTap();
      return () => void listeners.delete(listener);
    },
  };
}
