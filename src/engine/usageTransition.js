import {SECOND_MS} from '../constants/time';
import {recordCoverage, recordUnlock} from './dayStats';
import {getToday} from './engineState';
import {isScreenOnMode, isSessionMode} from './status';

function endBreak(state, config) {
  const breakSec = Math.floor((state.lastTick - state.screenOffAt) / SECOND_MS);
  return {
    ...state,
    dayStats: recordUnlock(state.dayStats, getToday(state, config), breakSec),
    lastBreak: {breakSec, coverageBefore: state.breakStartCoverage, coverageAfter: state.coverage},
  };
}

function recordCurrentCoverage(state, config) {
  const dayStats = recordCoverage(state.dayStats, getToday(state, config), {
    coverage: state.coverage,
    wallClockMs: state.lastTick,
    utcOffsetMs: state.lastUtcOffsetMs,
  });
  return {...state, dayStats};
}

/** Starts and ends sessions and breaks at `state.lastTick`. */
export function enterUsageMode(state, usageMode, config) {
  if (usageMode === state.usageMode) return state;
  const isBreak = usageMode === 'screenOff';
  const nextState = {
    ...state,
    usageMode,
    sessionStart: isSessionMode(usageMode) ? (state.sessionStart ?? state.lastTick) : null,
  };
  if (!isScreenOnMode(usageMode)) {
    return {
      ...nextState,
      screenOffAt: isBreak ? state.lastTick : null,
      breakStartCoverage: isBreak ? state.coverage : null,
      lastBreak: null,
    };
  }
  const unlockedState = state.usageMode === 'screenOff' ? endBreak(nextState, config) : nextState;
  return recordCurrentCoverage({...unlockedState, screenOffAt: null}, config);
}
