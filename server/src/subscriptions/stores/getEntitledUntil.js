const RENEWAL_RECHECK_DELAY_MS = 60 * 60_000;

/**
 * Returns the end of the entitlement of a subscription that the store reports as active. While a
 * renewal is being charged `expiresAtMs` can be in the past; the state takes precedence.
 * @param {number} expiresAtMs
 * @param {Date} currentTime
 * @returns {Date} Always later than `currentTime`.
 */
export function getEntitledUntil(expiresAtMs, currentTime) {
  const currentTimeMs = currentTime.getTime();
  return new Date(
    expiresAtMs > currentTimeMs ? expiresAtMs : currentTimeMs + RENEWAL_RECHECK_DELAY_MS,
  );
}
