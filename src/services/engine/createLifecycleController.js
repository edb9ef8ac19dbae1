import {SECOND_MS} from '../../constants/time';
import {isForegroundTrackingNeeded} from '../../engine/appRules';
import {getTickDelayMs} from '../../engine/tickSchedule';
import {createChangeFilter} from '../../utils/createChangeFilter';

/** Android starts the service asynchronously. It counts as stopped only after this long. */
const SERVICE_START_TIMEOUT_MS = 2 * SECOND_MS;

/** Keeps the service, the tick and foreground polling in step with the engine's snapshot. */
export function createLifecycleController(bridge) {
  const setForegroundTracking = createChangeFilter(bridge.setForegroundTracking);
  let wasEnabled = false;
  let wasActivityResumed = false;
  let startRequestElapsedMs = -Infinity;

  function startService({timestamp}) {
    startRequestElapsedMs = timestamp.elapsedMs;
    bridge.startService();
  }

  function syncService(deviceState, {enabled}) {
    const {isServiceRunning, isActivityResumed} = deviceState;
    // Android can refuse a start, so it is attempted once per switch-on and once per resume.
    const isStartDue = !wasEnabled || (isActivityResumed && !wasActivityResumed);
    if (enabled && !isServiceRunning && isStartDue) startService(deviceState);
    if (!enabled && (wasEnabled || isServiceRunning)) bridge.stopService();
    wasEnabled = enabled;
    wasActivityResumed = isActivityResumed;
  }

  function syncLifecycle(snapshot) {
    const {deviceState, config} = snapshot;
    const tickDelayMs = getTickDelayMs(snapshot);
    if (tickDelayMs === null) bridge.cancelTick();
    else bridge.scheduleTick(tickDelayMs);
    setForegroundTracking(isForegroundTrackingNeeded(deviceState, config));
    syncService(deviceState, config.settings);
  }

  function isServiceStarting({isServiceRunning, timestamp}) {
    const waitMs = timestamp.elapsedMs - startRequestElapsedMs;
    return !isServiceRunning && waitMs < SERVICE_START_TIMEOUT_MS;
  }

  return {syncLifecycle, startService, isServiceStarting};
}
