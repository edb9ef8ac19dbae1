import {getNextOccurrenceMs, getTimeOfDayMs, parseTimeOfDay} from '../utils/localTime';

/** Returns the window in milliseconds since local midnight, or null if the boost never applies. */
export function getBedtimeWindow({bedtimeBoost, bedStart, bedEnd}) {
  if (!bedtimeBoost || bedStart === bedEnd) return null;
  return {startMs: parseTimeOfDay(bedStart), endMs: parseTimeOfDay(bedEnd)};
}

/** The start is inclusive and the end exclusive. The window may cross midnight. */
export function isInBedtime(bedtimeWindow, timestamp) {
  if (bedtimeWindow === null) return false;
  const {startMs, endMs} = bedtimeWindow;
  const timeOfDayMs = getTimeOfDayMs(timestamp);
  return startMs < endMs
    ? timeOfDayMs >= startMs && timeOfDayMs < endMs
    : timeOfDayMs >= startMs || timeOfDayMs < endMs;
}

export function getNextBedtimeBoundMs(bedtimeWindow, timestamp) {
  if (bedtimeWindow === null) return Infinity;
  return Math.min(
    getNextOccurrenceMs(timestamp, bedtimeWindow.startMs),
    getNextOccurrenceMs(timestamp, bedtimeWindow.endMs),
  );
}
