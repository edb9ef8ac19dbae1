import {SECOND_MS} from '../constants/time';

const IDLE_TICK_INTERVAL_MS = 5 * SECOND_MS;
const ANIMATION_TICK_INTERVAL_MS = SECOND_MS;

/** Returns the delay until the next tick, or null if no tick is needed. */
export function getTickDelayMs({status, coverage, pauseEndElapsedMs, deviceState, config}) {
  const {isScreenOn, isServiceRunning, isActivityResumed, timestamp} = deviceState;
  if (!isScreenOn || !(isServiceRunning || isActivityResumed)) return null;

  const isDrifting = config.settings.drift && status === 'active' && coverage > 0;
  const intervalMs =
    isDrifting || isActivityResumed ? ANIMATION_TICK_INTERVAL_MS : IDLE_TICK_INTERVAL_MS;
  return Math.min(intervalMs, (pauseEndElapsedMs ?? Infinity) - timestamp.elapsedMs);
}
