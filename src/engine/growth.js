import {MINUTE_MS} from '../constants/time';
import {getNextBedtimeBoundMs, isInBedtime} from './bedtime';

export const GRACE_MS = MINUTE_MS;

const BEDTIME_MULTIPLIER = 1.5;

// The growth rate is multiplied by 1 + min(sessionMs / RAMP_MS, 1). "Weighted time" is the integral
// of that multiplier from the start of the session, so growth is linear in weighted time.
const RAMP_MS = 30 * MINUTE_MS;
const WEIGHTED_RAMP_MS = 1.5 * RAMP_MS;

function convertToWeightedMs(sessionMs) {
  return sessionMs <= RAMP_MS
    ? sessionMs + sessionMs ** 2 / (2 * RAMP_MS)
    : WEIGHTED_RAMP_MS + 2 * (sessionMs - RAMP_MS);
}

function convertToSessionMs(weightedMs) {
  return weightedMs <= WEIGHTED_RAMP_MS
    ? RAMP_MS * (Math.sqrt(1 + (2 * weightedMs) / RAMP_MS) - 1)
    : RAMP_MS + (weightedMs - WEIGHTED_RAMP_MS) / 2;
}

/**
 * Integrates growth exactly from `startMs` to `endMs` (wall clock), so the result does not depend
 * on how an interval is divided. `totalityAtMs` is when coverage reached 1, or null if it did not.
 */
export function growCoverage({coverage, sessionStart, startMs, endMs, utcOffsetMs}, config) {
  const {pace, bedtimeWindow} = config;
  let nextCoverage = coverage;
  let segmentStartMs = Math.max(startMs, sessionStart + GRACE_MS);

  while (segmentStartMs < endMs) {
    const timestamp = {wallClockMs: segmentStartMs, utcOffsetMs};
    const segmentEndMs = Math.min(endMs, getNextBedtimeBoundMs(bedtimeWindow, timestamp));
    const multiplier = isInBedtime(bedtimeWindow, timestamp) ? BEDTIME_MULTIPLIER : 1;
    const ratePerMs = multiplier / (pace.growMin * MINUTE_MS);
    const weightedStartMs = convertToWeightedMs(segmentStartMs - sessionStart);
    const growth = ratePerMs * (convertToWeightedMs(segmentEndMs - sessionStart) - weightedStartMs);

    if (nextCoverage + growth >= 1) {
      const sessionMs = convertToSessionMs(weightedStartMs + (1 - nextCoverage) / ratePerMs);
      return {coverage: 1, totalityAtMs: sessionStart + Math.round(sessionMs)};
    }
    nextCoverage += growth;
    segmentStartMs = segmentEndMs;
  }
  return {coverage: nextCoverage, totalityAtMs: null};
}

export function isInGrace({sessionStart, lastTick}) {
  return sessionStart !== null && lastTick - sessionStart <= GRACE_MS;
}
