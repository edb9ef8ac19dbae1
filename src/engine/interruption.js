import {MINUTE_MS, SECOND_MS} from '../constants/time';
import {getLocalDate} from '../utils/localTime';
import {findDayStat, recordPartialDay} from './dayStats';
import {getToday} from './engineState';

const MAX_UNREPORTED_GAP_MS = 10 * MINUTE_MS;

/**
 * Returns when the service stopped before this process started, or null if no stop is evident.
 * Nothing is written with the screen off, so a gap alone does not prove a stop: Android may have
 * restarted the service at once, or the phone may have been powered off.
 */
export function inferServiceStoppedAt(state, {isServiceRunning, timestamp}) {
  if (state.serviceStoppedAt !== null) return state.serviceStoppedAt;
  if (timestamp.bootCount === state.lastBootCount) {
    const wasKilledInUse = state.sessionStart !== null;
    return wasKilledInUse || !isServiceRunning ? state.lastTick : null;
  }
  // The phone may have been off until the boot, so the gap starts no earlier.
  const bootTimeMs = timestamp.wallClockMs - timestamp.elapsedMs;
  return isServiceRunning ? null : Math.max(state.lastTick, bootTimeMs);
}

/** Opens the gap while the service is stopped, and reports a long one when tracking resumes. */
export function trackInterruption(state, untrackedReason, config) {
  if (untrackedReason === 'serviceStopped') {
    return {...state, serviceStoppedAt: state.serviceStoppedAt ?? state.lastTick};
  }
  if (state.serviceStoppedAt === null) return state;

  const gapMs = state.lastTick - state.serviceStoppedAt;
  const nextState = {...state, serviceStoppedAt: null};
  if (untrackedReason === 'off' || gapMs <= MAX_UNREPORTED_GAP_MS) return nextState;

  const today = getToday(state, config);
  const firstDay = {
    ...today,
    date: getLocalDate({wallClockMs: state.serviceStoppedAt, utcOffsetMs: state.lastUtcOffsetMs}),
  };
  // A new row for a past date would enter the daily average as a day without use.
  const isFirstDayRecorded = findDayStat(state.dayStats, firstDay.date) !== undefined;
  const dayStats = isFirstDayRecorded ? recordPartialDay(state.dayStats, firstDay) : state.dayStats;
  return {
    ...nextState,
    interruptionSec: Math.floor(gapMs / SECOND_MS),
    dayStats: recordPartialDay(dayStats, today),
  };
}
