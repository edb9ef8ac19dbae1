import {MINUTE_MS} from '../constants/time';
import {decayCoverage} from './decay';
import {growCoverage} from './growth';
import {skipPause} from './pause';

const NEW_SESSION = {coverage: 0, sessionStart: 0, startMs: 0, utcOffsetMs: 0};

/** Returns the minutes of further use, after any pause, until totality. */
export function forecastTotalityMin(state, config) {
  if (state.coverage === 1) return 0;
  const startMs = skipPause(state, state.lastTick);
  const {totalityAtMs} = growCoverage(
    {
      coverage: state.coverage,
      sessionStart: state.sessionStart ?? startMs,
      startMs,
      endMs: Infinity,
      utcOffsetMs: state.lastUtcOffsetMs,
    },
    config,
  );
  return Math.max(1, Math.round((totalityAtMs - startMs) / MINUTE_MS));
}

/**
 * Describes one session from 0 to totality and the break after it, without bedtime boost.
 * Each curve holds `sampleCount + 1` coverage values at equal intervals.
 */
export function forecastPace(pace, sampleCount) {
  const growUntil = endMs => growCoverage({...NEW_SESSION, endMs}, {pace, bedtimeWindow: null});
  const sampleCurve = (durationMs, getCoverage) =>
    Array.from({length: sampleCount + 1}, (_, index) =>
      getCoverage((durationMs * index) / sampleCount),
    );
  const {totalityAtMs} = growUntil(Infinity);
  return {
    totalityMin: Math.round(totalityAtMs / MINUTE_MS),
    clearMin: pace.clearMin,
    growthCurve: sampleCurve(totalityAtMs, endMs => growUntil(endMs).coverage),
    clearingCurve: sampleCurve(pace.clearMin * MINUTE_MS, breakMs =>
      decayCoverage({coverage: 1, breakMs, clearMin: pace.clearMin}),
    ),
  };
}
