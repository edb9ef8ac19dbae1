import {MINUTE_MS, SECOND_MS} from '../constants/time';
import {getLocalDate} from '../utils/localTime';
import {recordPartialDay} from './dayStats';
import {getToday} from './engineState';

const MAX_UNREPORTED_GAP_MS = 10 * MINUTE_MS;

/**
 * Returns when the service stopped before this process started, or null if no stop is evident.
 * Nothing is written with the screen off, so a gap alone does not prove a stop: Android may have
 * restarted the service at once, or the phone may have been powered off.
 */
export function inferServiceStoppedAt(state, {isServiceRunning, timestamp}) {
  const wasKilledInUse = state.sessionStart !== null && timestamp.bootCount === state.lastBootCount;
  return state.serviceStoppedAt ?? (wasKilledInUse || !isServiceRunning ? state.lastTick : null);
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
  return {
    ...nextState,
    interruptionSec: Math.floor(gapMs / SECOND_MS),
    dayStats: recordPartialDay(recordPartialDay(state.dayStats, firstDay), today),
  };
}
