import {advanceEngineState} from './advanceEngineState';
import {pruneDayStats, recordGoal, recordUnlock} from './dayStats';
import {getToday} from './engineState';
import {getScreenWidthPx} from './geometry';
import {inferServiceStoppedAt, trackInterruption} from './interruption';
import {endPause, startPause} from './pause';
import {getUntrackedReason, getUsageMode, isScreenOnMode} from './status';
import {enterUsageMode} from './usageTransition';

/** Transitions come from the device state, not the event type, so duplicates change nothing. */
function applyDeviceState(state, deviceState, config) {
  let nextState = advanceEngineState(state, deviceState.timestamp, config);
  nextState = enterUsageMode(nextState, getUsageMode(deviceState, config), config);
  nextState = trackInterruption(nextState, getUntrackedReason(deviceState, config), config);
  nextState = config.settings.enabled ? nextState : endPause(nextState);
  const today = getToday(nextState, config);
  return {
    ...nextState,
    dayStats: pruneDayStats(recordGoal(nextState.dayStats, today), today.date),
    screenWidthPx: getScreenWidthPx(deviceState.display),
  };
}

/** The time without a process is untracked: the phone may or may not have been in use. */
function applyProcessStart(state, deviceState, config) {
  const untrackedState = {
    ...state,
    usageMode: 'untracked',
    sessionStart: null,
    screenOffAt: null,
    serviceStoppedAt: inferServiceStoppedAt(state, deviceState),
  };
  const nextState = applyDeviceState(untrackedState, deviceState, config);
  // Android starts the service after the first unlock of a boot, so that unlock has no event.
  const hasRebooted = deviceState.timestamp.bootCount !== state.lastBootCount;
  if (!hasRebooted || !isScreenOnMode(nextState.usageMode)) return nextState;
  return {...nextState, dayStats: recordUnlock(nextState.dayStats, getToday(nextState, config), 0)};
}

/**
 * Returns the state after `event`, which is `{type, deviceState}`. `config` must have been in force
 * since the previous event; to change it, reduce one event at that time with each config.
 */
export function reduceEngineState(state, {type, deviceState}, config) {
  if (type === 'processStart') return applyProcessStart(state, deviceState, config);

  const nextState = applyDeviceState(state, deviceState, config);
  switch (type) {
    case 'pauseRequest':
      return startPause(nextState, config.settings);
    case 'resumeRequest':
      return endPause(nextState);
    case 'dismissInterruptionRequest':
      return {...nextState, interruptionSec: null};
    case 'deleteHistoryRequest':
      return {...nextState, dayStats: [], interruptionSec: null, lastBreak: null};
    default:
      return nextState;
  }
}
