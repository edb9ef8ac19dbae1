import {getCoveragePct} from '../utils/getCoveragePct';

/** Returns a day's values as text. `darkestTime` is null if the dot never appeared. */
export function formatDayStat(dayStat, {formatDuration, formatPercent, formatLocalTime}) {
  const {darkestAt: wallClockMs, darkestUtcOffsetMs: utcOffsetMs} = dayStat;
  return {
    unlocks: String(dayStat.unlocks),
    longestBreak: formatDuration(dayStat.longestBreakSec),
    darkestPercent: formatPercent(getCoveragePct(dayStat.darkestCoverage)),
    darkestTime: wallClockMs === null ? null : formatLocalTime({wallClockMs, utcOffsetMs}),
  };
}
