import { focusManager, onlineManager } from '@tanstack/react-query';
import { createBackoff } from './createBackoff';

/**
 * Runs `runTask` now, at each resume and reconnect, and with backoff after it rejects. Runs never
 * overlap, and timers start none in the background.
 * @param {object} options
 * @param {{ now: () => Date }} options.clock
 * @param {() => Promise<unknown>} options.runTask
 * @param {number} [options.intervalMs] Also repeats the task this long after a success.
 * @returns {{ requestRun: () => void, stop: () => void }} `requestRun` ignores the backoff.
 */
export function startRetryingTask({ clock, runTask, intervalMs }) {
  const backoff = createBackoff(clock);
  let timer;
  let isRunning = false;
  let isRunRequested = false;
  let isStopped = false;

  async function requestRun() {
    isRunRequested = true;
    if (isRunning) return;
    isRunning = true;
    clearTimeout(timer);
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      // The backoff records the failure.
      await backoff.track(runTask()).catch(() => {});
    }
    isRunning = false;
    scheduleRun();
  }

  function scheduleRun() {
    clearTimeout(timer);
    const delayMs = backoff.getRetryDelayMs() ?? intervalMs;
    if (isStopped || delayMs === undefined) return;
    timer = setTimeout(() => focusManager.isFocused() && requestRun(), delayMs);
  }

  function handleAvailability(isAvailable) {
    if (!isAvailable) return;
    if (backoff.allowsRequest()) requestRun();
    else scheduleRun();
  }

  const stopFunctions = [
    focusManager.subscribe(handleAvailability),
    onlineManager.subscribe(handleAvailability),
  ];
  requestRun();
  return {
    requestRun,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      stopFunctions.forEach((stop) => stop());
    },
  };
}
