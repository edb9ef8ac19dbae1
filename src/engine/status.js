import {isHiddenByAppRules} from './appRules';

/** Returns why the engine records nothing, or null if it is tracking. */
export function getUntrackedReason(deviceState, {settings}) {
  if (!settings.enabled) return 'off';
  if (!deviceState.permissions.overlay) return 'permissionNeeded';
  if (!deviceState.isServiceRunning) return 'serviceStopped';
  return null;
}

/**
 * The usage mode decides how time is counted until the next event.
 *
 * | Mode      | Coverage | Time counts as |
 * | untracked | decays   | nothing        |
 * | screenOff | decays   | a break        |
 * | phoneCall | frozen   | nothing        |
 * | hidden    | frozen   | screen time    |
 * | visible   | grows    | screen time    |
 *
 * A pause freezes coverage in every mode.
 */
export function getUsageMode(deviceState, config) {
  if (getUntrackedReason(deviceState, config) !== null) return 'untracked';
  if (!deviceState.isScreenOn) return 'screenOff';
  if (deviceState.callType === 'phone') return 'phoneCall';
  if (deviceState.callType === 'voip' || isHiddenByAppRules(deviceState, config)) return 'hidden';
  return 'visible';
}

export function isSessionMode(usageMode) {
  return usageMode === 'visible' || usageMode === 'hidden';
}

export function isScreenOnMode(usageMode) {
  return isSessionMode(usageMode) || usageMode === 'phoneCall';
}

export function isTrackingStatus(status) {
  return status !== 'off' && status !== 'permissionNeeded' && status !== 'serviceStopped';
}

export function getStatus(state, deviceState, config) {
  if (state.usageMode === 'untracked') {
    // No reason applies if the engine has not yet processed an event.
    return getUntrackedReason(deviceState, config) ?? 'serviceStopped';
  }
  if (state.usageMode === 'screenOff') return 'screenOff';
  if (state.pausedUntil !== null) return 'paused';
  return state.usageMode === 'visible' ? 'active' : 'hidden';
}
