const DAY_MINUTES = 24 * 60;
export const QUIET_HOURS_STEP_MINUTES = 30;

function addMinutes(timeOfDay, minuteCount) {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  const totalMinutes = (hours * 60 + minutes + minuteCount + DAY_MINUTES) % DAY_MINUTES;
  return [Math.floor(totalMinutes / 60), totalMinutes % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

/**
 * Moves one boundary of the quiet hours by a step, wrapping at midnight. It skips the other
 * boundary, because equal times are an empty interval.
 * @param {{ enabled: boolean, start: string, end: string }} quietHours
 * @param {'start' | 'end'} boundary
 * @param {1 | -1} direction
 * @returns {{ enabled: boolean, start: string, end: string }}
 */
export function stepQuietHours(quietHours, boundary, direction) {
  const time = addMinutes(quietHours[boundary], direction * QUIET_HOURS_STEP_MINUTES);
  const next = { ...quietHours, [boundary]: time };
  return next.start === next.end ? stepQuietHours(next, boundary, direction) : next;
}
