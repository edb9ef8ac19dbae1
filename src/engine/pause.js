import {MINUTE_MS} from '../constants/time';

export function getRemainingPauseCount(state, {pausesPerDay}) {
  return Math.max(0, pausesPerDay - state.pausesUsedToday);
}

export function getPauseRemainingMs({pausedUntil, lastTick}) {
  return pausedUntil === null ? 0 : pausedUntil - lastTick;
}

/** Returns the first time at or after `startMs` that no pause covers. */
export function skipPause({pausedUntil}, startMs) {
  return Math.max(startMs, pausedUntil ?? startMs);
}

/** Starts or extends a pause. Returns `state` if the engine is not tracking or none is left. */
export function startPause(state, settings) {
  if (state.usageMode === 'untracked' || getRemainingPauseCount(state, settings) === 0) {
    return state;
  }
  return {
    ...state,
    pausedUntil: skipPause(state, state.lastTick) + settings.pauseLenMin * MINUTE_MS,
    pausesUsedToday: state.pausesUsedToday + 1,
  };
}

export function endPause(state) {
  return {...state, pausedUntil: null};
}
