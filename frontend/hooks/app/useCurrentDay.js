import { getDayNumber, MINUTE_MS } from '@rackyield/core';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useRuntime } from './useRuntime';

// Checks at the start of each minute, so the day changes at midnight and follows a clock change.
function subscribeToTime(listener) {
  let timer;
  function scheduleCheck() {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    timer = setTimeout(() => {
      scheduleCheck();
      listener();
    }, delayMs);
  }
  scheduleCheck();
  const unsubscribe = focusManager.subscribe(listener);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/**
 * Returns the current UTC day number. It renders the caller only when the day changes.
 * @returns {number}
 */
export function useCurrentDay() {
  const { clock } = useRuntime().services;
  return useSyncExternalStore(subscribeToTime, () => getDayNumber(clock.now()));
}
