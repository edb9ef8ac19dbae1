import {SECOND_MS} from '../constants/time';
import {getLocalDate, getNextMidnightMs, splitAtMidnight} from '../utils/localTime';
import {recordCoverage, recordScreenTime} from './dayStats';
import {decayCoverage} from './decay';
import {advanceDrift} from './drift';
import {GRACE_MS, growCoverage, isInGrace} from './growth';
import {skipPause} from './pause';
import {isScreenOnMode} from './status';

/** The monotonic clock measures an interval, except across a reboot, which resets that clock. */
function getDurationMs(state, {wallClockMs, elapsedMs, bootCount}) {
  const isSameBoot = bootCount === state.lastBootCount && elapsedMs >= state.lastElapsedMs;
  return isSameBoot ? elapsedMs - state.lastElapsedMs : Math.max(0, wallClockMs - state.lastTick);
}

function applyDecay(state, endMs, {pace}) {
  const breakMs = endMs - skipPause(state, state.lastTick);
  const coverage = decayCoverage({coverage: state.coverage, breakMs, clearMin: pace.clearMin});
  return {...state, coverage};
}

function applyGrowth(state, endMs, config) {
  const {sessionStart, lastUtcOffsetMs: utcOffsetMs} = state;
  let {coverage, dayStats} = state;
  for (const segment of splitAtMidnight({startMs: state.lastTick, endMs, utcOffsetMs})) {
    const startMs = state.usageMode === 'visible' ? skipPause(state, segment.startMs) : Infinity;
    const result = growCoverage(
      {coverage, sessionStart, startMs, endMs: segment.endMs, utcOffsetMs},
      config,
    );
    // Midnight itself belongs to the next date.
    const dayEndMs = getNextMidnightMs({wallClockMs: segment.startMs, utcOffsetMs}) - 1;
    const growthEndMs = Math.min(result.totalityAtMs ?? segment.endMs, dayEndMs);
    const wallClockMs = result.coverage > coverage ? growthEndMs : segment.startMs;
    const day = {date: segment.date, goalMin: config.settings.goalMin};
    coverage = result.coverage;
    dayStats = recordCoverage(dayStats, day, {coverage, wallClockMs, utcOffsetMs});
  }
  return {...state, coverage, dayStats};
}

/** A session adds nothing during grace. Once it outlasts grace, it counts from its start. */
function applyScreenTime(state, endMs, {settings}) {
  const {sessionStart, lastUtcOffsetMs: utcOffsetMs} = state;
  if (sessionStart === null || endMs - sessionStart <= GRACE_MS) return state;
  // Whole seconds of the session are counted, so no rounding error accumulates over ticks.
  const getSessionSec = wallClockMs => Math.floor((wallClockMs - sessionStart) / SECOND_MS);
  const startMs = isInGrace(state) ? sessionStart : state.lastTick;
  let {dayStats} = state;
  for (const segment of splitAtMidnight({startMs, endMs, utcOffsetMs})) {
    const screenSec = getSessionSec(segment.endMs) - getSessionSec(segment.startMs);
    const day = {date: segment.date, goalMin: settings.goalMin};
    dayStats = recordScreenTime(dayStats, day, screenSec);
  }
  return {...state, dayStats};
}

function applyDrift(state, endMs, {settings}) {
  if (!settings.drift || state.usageMode !== 'visible') return state;
  const {driftPhase, screenWidthPx} = state;
  const durationMs = Math.max(0, endMs - skipPause(state, state.lastTick));
  return {...state, ...advanceDrift({driftPhase, durationMs, screenWidthPx})};
}

/** Moves the stored times by any clock adjustment, so that no session, break or pause changes. */
function applyTimestamp(state, endMs, timestamp) {
  const adjustTime = timeMs => (timeMs === null ? null : timeMs + timestamp.wallClockMs - endMs);
  const todayDate = getLocalDate(timestamp);
  return {
    ...state,
    sessionStart: adjustTime(state.sessionStart),
    screenOffAt: adjustTime(state.screenOffAt),
    serviceStoppedAt: adjustTime(state.serviceStoppedAt),
    pausedUntil: skipPause(state, endMs) > endMs ? adjustTime(state.pausedUntil) : null,
    pausesUsedToday: todayDate === state.todayDate ? state.pausesUsedToday : 0,
    todayDate,
    lastTick: timestamp.wallClockMs,
    lastElapsedMs: timestamp.elapsedMs,
    lastBootCount: timestamp.bootCount,
    lastUtcOffsetMs: timestamp.utcOffsetMs,
  };
}

/** Accounts for the interval from the previous event to `timestamp` in the previous usage mode. */
export function advanceEngineState(state, timestamp, config) {
  const endMs = state.lastTick + getDurationMs(state, timestamp);
  const steps = isScreenOnMode(state.usageMode)
    ? [applyGrowth, applyScreenTime, applyDrift]
    : [applyDecay];
  const nextState = steps.reduce((result, applyStep) => applyStep(result, endMs, config), state);
  return applyTimestamp(nextState, endMs, timestamp);
}
