import {SECOND_MS} from '../../constants/time';
import {isForegroundTrackingNeeded} from '../../engine/appRules';
import {getTickDelayMs} from '../../engine/tickSchedule';
import {createChangeFilter} from '../../utils/createChangeFilter';

/** Android starts the service asynchronously. It counts as stopped only after this long. */
const SERVICE_START_TIMEOUT_MS = 2 * SECOND_MS;

/** Keeps the service, the tick and foreground polling in step with the engine's snapshot. */
export function createLifecycleController(bridge) {
  const setForegroundTracking = createChangeFilter(bridge.setForegroundTracking);
  // Null until the first snapshot.
  let wasEnabled = null;
  let wasActivityResumed = false;
  let startRequestElapsedMs = -Infinity;

  function startService({timestamp}) {
    startRequestElapsedMs = timestamp.elapsedMs;
    bridge.startService();
  }

  function syncService(deviceState, {enabled}) {
    const {isServiceRunning, isActivityResumed} = deviceState;
    // A stop is asynchronous too, so a service that still runs at switch-on may be about to stop.
    const isSwitchingOn = wasEnabled === false;
    // Android can refuse a start, so it is otherwise attempted once per process and per resume.
    const isRetryDue = wasEnabled === null || (isActivityResumed && !wasActivityResumed);
    if (enabled && (isSwitchingOn || (isRetryDue && !isServiceRunning))) startService(deviceState);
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
