import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRuntime } from './useRuntime';

/**
 * Returns the clock's time, updated every `intervalMs` and at each resume. Use it in a leaf
 * component, because each update renders the caller.
 * @param {number} intervalMs
 * @returns {Date}
 */
export function useCurrentTime(intervalMs) {
  const { clock } = useRuntime().services;
  const [currentTime, setCurrentTime] = useState(() => clock.now());

  useEffect(() => {
    const updateTime = () => focusManager.isFocused() && setCurrentTime(clock.now());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, intervalMs]);

  return currentTime;
}
