import {HOUR_MS, MINUTE_MS} from '../../src/constants/time';
import {listDates, parseDate} from '../../src/utils/localTime';

/** A repeatable value from 0 to 1 for each day index and series. */
function getNoise(dayIndex, seriesIndex) {
  return Math.abs(Math.sin((dayIndex + 1) * 12.9898 + seriesIndex * 78.233) * 43758.5453) % 1;
}

/** Returns `dayCount` recorded days that end with `lastDate`, newest first. */
export function createSampleHistory({lastDate, dayCount, goalMin = 180, utcOffsetMs = HOUR_MS}) {
  return listDates(lastDate, dayCount)
    .reverse()
    .map((date, index) => {
      const usage = getNoise(index, 0);
      const darkestMinute = Math.round(8 * 60 + getNoise(index, 1) * 15 * 60);
      return {
        date,
        screenSec: Math.round(95 + usage * 150) * 60,
        unlocks: Math.round(28 + usage * 35 + getNoise(index, 2) * 14),
        longestBreakSec: Math.round(400 + getNoise(index, 3) * 130) * 60,
        darkestCoverage: Math.min(1, 0.25 + usage * 0.9),
        darkestAt: parseDate(date) + darkestMinute * MINUTE_MS - utcOffsetMs,
        darkestUtcOffsetMs: utcOffsetMs,
        goalMin,
        isPartial: false,
      };
    });
}
