import {isInGrace} from '../../engine/growth';

const COMMAND_TYPES = new Set([
  'configChange',
  'pauseRequest',
  'resumeRequest',
  'dismissInterruptionRequest',
  'deleteHistoryRequest',
]);

function getPhaseKey({state, deviceState}) {
  return [
    state.usageMode,
    state.todayDate,
    state.pausedUntil === null,
    isInGrace(state),
    deviceState.isActivityResumed,
    deviceState.isServiceRunning,
  ].join();
}

/**
 * A transition is saved and shown at once; other changes are throttled. What happens while the
 * screen stays off follows from the stored state and the time, so it is never a transition.
 */
export function isTransition(eventType, previous, next) {
  if (COMMAND_TYPES.has(eventType)) return true;
  const isScreenStillOff = [previous, next].every(({state}) => state.usageMode === 'screenOff');
  return !isScreenStillOff && getPhaseKey(previous) !== getPhaseKey(next);
}
