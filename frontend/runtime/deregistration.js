/** Queues the deletion of the registration when a session or Premium ends. */
export function startDeregistrationQueue() {}

/** Sends the queued deletions. */
export function startDeregistrationRetry() {
  return () => {};
}
