import {HOUR_MS, MINUTE_MS} from '../../src/constants/time';

// Every time zone changes its offset on a quarter hour.
const OFFSET_CACHE_INTERVAL_MS = 15 * MINUTE_MS;

const offsetFormats = {};

function getUtcOffsetMs(wallClockMs, timeZone) {
  offsetFormats[timeZone] ??= new Intl.DateTimeFormat('en', {timeZone, timeZoneName: 'longOffset'});
  const format = offsetFormats[timeZone];
  const [, sign, hours, minutes] = format.format(wallClockMs).match(/GMT([+-])(\d+):(\d+)/) ?? [];
  if (sign === undefined) return 0;
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

/** Android's wall clock, monotonic clock and boot count. Time passes only through `advance`. */
export function createVirtualClock({wallClockMs, timeZone, elapsedMs = HOUR_MS, bootCount = 1}) {
  const state = {wallClockMs, timeZone, elapsedMs, bootCount};
  let offsetCache = {key: null, utcOffsetMs: 0};

  function getTimestamp() {
    const key = state.timeZone + Math.floor(state.wallClockMs / OFFSET_CACHE_INTERVAL_MS);
    if (offsetCache.key !== key) {
      offsetCache = {key, utcOffsetMs: getUtcOffsetMs(state.wallClockMs, state.timeZone)};
    }
    return {
      wallClockMs: state.wallClockMs,
      elapsedMs: state.elapsedMs,
      bootCount: state.bootCount,
      utcOffsetMs: offsetCache.utcOffsetMs,
    };
  }

  return {
    state,
    getTimestamp,
    advance(durationMs) {
      state.wallClockMs += durationMs;
      state.elapsedMs += durationMs;
    },
    reboot(offDurationMs) {
      state.wallClockMs += offDurationMs;
      state.elapsedMs = 0;
      state.bootCount += 1;
    },
  };
}
