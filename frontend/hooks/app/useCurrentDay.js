import { getDayNumber, MINUTE_MS } from '@rackyield/core';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useRuntime } from './useRuntime';

function subscribeToTime(listener) {
  const timer = setInterval(listener, MINUTE_MS);
  const unsubscribe = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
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
