import {getLocalDate} from '../utils/localTime';

/** Returns the stored fields of an engine that has never run. Times are epoch milliseconds. */
export function createStoredEngineState(timestamp) {
  return {
    coverage: 0,
    sessionStart: null,
    screenOffAt: null,
    pausedUntil: null,
    pausesUsedToday: 0,
    driftX: 0,
    driftY: 0,
    driftPhase: 0,
    lastTick: timestamp.wallClockMs,
    lastElapsedMs: timestamp.elapsedMs,
    lastBootCount: timestamp.bootCount,
    lastUtcOffsetMs: timestamp.utcOffsetMs,
    // The local date of `lastTick`, to which `pausesUsedToday` belongs.
    todayDate: getLocalDate(timestamp),
    // The start of a gap in which the dot was switched on but the service was not running.
    serviceStoppedAt: null,
    // The length of the last such gap, until the user dismisses its notice.
    interruptionSec: null,
  };
}

/** Adds the day statistics and the fields that do not outlive the process. */
export function createEngineState(storedState, dayStats) {
  return {
    ...storedState,
    dayStats,
    usageMode: 'untracked',
    screenWidthPx: null,
    breakStartCoverage: null,
    // `{breakSec, coverageBefore, coverageAfter}` of the break that the last unlock ended.
    lastBreak: null,
  };
}

export function getStoredEngineState(state) {
  const {dayStats, usageMode, screenWidthPx, breakStartCoverage, lastBreak, ...storedState} = state;
  return storedState;
}

/** Identifies the row that receives today's statistics. */
export function getToday(state, config) {
  return {date: state.todayDate, goalMin: config.settings.goalMin};
}
