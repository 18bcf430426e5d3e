/** @import { Rule } from './alertState.js' */
import { MINUTE_MS } from '../time.js';

const REARM_DELAY_MS = 30 * MINUTE_MS;
const REARM_DROP_C = 5;

/**
 * Emits `temperature` at or above the threshold, then disarms for 30 minutes or until a reading is
 * at least 5 °C below the threshold.
 * @type {Rule}
 */
export function applyTemperatureRule({ maxTempC }, context) {
  const { state, currentTime, emitEvent } = context;
  const { tempThresholdC } = context.alertSettings;
  if (!Number.isFinite(maxTempC)) return;

  if (state.temperatureEventAt) {
    const elapsedMs = currentTime.getTime() - Date.parse(state.temperatureEventAt);
    if (elapsedMs < REARM_DELAY_MS && maxTempC > tempThresholdC - REARM_DROP_C) return;
    delete state.temperatureEventAt;
  }
  if (maxTempC >= tempThresholdC) {
    state.temperatureEventAt = currentTime.toISOString();
    emitEvent({ kind: 'temperature', details: { tempC: maxTempC, tempThresholdC } });
  }
}
