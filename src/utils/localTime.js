// Hermes caches the time zone for the life of the process. Every local value is therefore derived
// in UTC from the offset that the device reports, never from `moment()` or local `Date` getters.
import moment from 'moment';
import {DAY_MS, MINUTE_MS} from '../constants/time';
import {memoizeLast} from './memoizeLast';

const DATE_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';

// Each tick asks for the same date three times, and `moment` is slow without a JIT compiler.
const formatEpochDay = memoizeLast(epochDay => moment.utc(epochDay * DAY_MS).format(DATE_FORMAT));

/** Returns the local date as `YYYY-MM-DD`. */
export function getLocalDate({wallClockMs, utcOffsetMs}) {
  return formatEpochDay(Math.floor((wallClockMs + utcOffsetMs) / DAY_MS));
}

/** Returns the milliseconds since local midnight. */
export function getTimeOfDayMs({wallClockMs, utcOffsetMs}) {
  // `localMs` is negative when a clock resets to 1970 west of Greenwich.
  const localMs = wallClockMs + utcOffsetMs;
  return localMs - Math.floor(localMs / DAY_MS) * DAY_MS;
}

/** Returns the first wall-clock time after `timestamp` whose local time is `timeOfDayMs`. */
export function getNextOccurrenceMs(timestamp, timeOfDayMs) {
  const delayMs = timeOfDayMs - getTimeOfDayMs(timestamp);
  return timestamp.wallClockMs + (delayMs > 0 ? delayMs : delayMs + DAY_MS);
}

export function getNextMidnightMs(timestamp) {
  return getNextOccurrenceMs(timestamp, 0);
}

/** Splits a wall-clock interval into one `{date, startMs, endMs}` for each local date. */
export function splitAtMidnight({startMs, endMs, utcOffsetMs}) {
  const segments = [];
  for (let wallClockMs = startMs; wallClockMs < endMs; wallClockMs = segments.at(-1).endMs) {
    const timestamp = {wallClockMs, utcOffsetMs};
    segments.push({
      date: getLocalDate(timestamp),
      startMs: wallClockMs,
      endMs: Math.min(endMs, getNextMidnightMs(timestamp)),
    });
  }
  return segments;
}

/** Converts `HH:mm` to milliseconds since midnight. */
export function parseTimeOfDay(timeOfDay) {
  return moment.duration(timeOfDay).asMilliseconds();
}

/** Adds `minuteCount` to `HH:mm`, wrapping at midnight. */
export function shiftTimeOfDay(timeOfDay, minuteCount) {
  return moment.utc(parseTimeOfDay(timeOfDay) + minuteCount * MINUTE_MS).format(TIME_FORMAT);
}

/** Returns the UTC midnight of `YYYY-MM-DD` in epoch milliseconds. */
export function parseDate(date) {
  return moment.utc(date).valueOf();
}

/** Returns the `dayCount` dates that end with `lastDate`, oldest first. */
export function listDates(lastDate, dayCount) {
  const lastDateMs = parseDate(lastDate);
  return Array.from({length: dayCount}, (_, index) =>
    getLocalDate({wallClockMs: lastDateMs - (dayCount - 1 - index) * DAY_MS, utcOffsetMs: 0}),
  );
}

export function formatIsoTime(wallClockMs) {
  return moment.utc(wallClockMs).toISOString();
}
