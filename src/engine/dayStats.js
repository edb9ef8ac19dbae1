// `dayStats` is an immutable array, newest first. A row that does not change keeps its identity,
// which is how the progress writer finds the rows to save.

const RETAINED_DAY_COUNT = 90;

export function createEmptyDayStat(date, goalMin) {
  return {
    date,
    screenSec: 0,
    unlocks: 0,
    longestBreakSec: 0,
    darkestCoverage: 0,
    darkestAt: null,
    darkestUtcOffsetMs: null,
    goalMin,
    isPartial: false,
  };
}

export function findDayStat(dayStats, date) {
  return dayStats.find(dayStat => dayStat.date === date);
}

/** Retention counts rows rather than comparing dates, so a wrong clock cannot erase history. */
export function pruneDayStats(dayStats, todayDate) {
  if (dayStats.length <= RETAINED_DAY_COUNT) return dayStats;
  return dayStats.filter(({date}, index) => index < RETAINED_DAY_COUNT || date === todayDate);
}

function insertDayStat(dayStats, dayStat) {
  return [...dayStats, dayStat].sort((first, second) => (first.date < second.date ? 1 : -1));
}

/** Merges `getChanges(row)` into the row of `date`. A missing row is created with `goalMin`. */
function updateDayStat(dayStats, {date, goalMin}, getChanges) {
  const index = dayStats.findIndex(dayStat => dayStat.date === date);
  const dayStat = dayStats[index] ?? createEmptyDayStat(date, goalMin);
  const nextDayStat = {...dayStat, ...getChanges(dayStat)};
  if (index === -1) return insertDayStat(dayStats, nextDayStat);
  const nextDayStats = [...dayStats];
  nextDayStats[index] = nextDayStat;
  return nextDayStats;
}

export function recordScreenTime(dayStats, day, screenSec) {
  if (screenSec === 0) return dayStats;
  return updateDayStat(dayStats, day, dayStat => ({screenSec: dayStat.screenSec + screenSec}));
}

export function recordUnlock(dayStats, day, breakSec) {
  return updateDayStat(dayStats, day, dayStat => ({
    unlocks: dayStat.unlocks + 1,
    longestBreakSec: Math.max(dayStat.longestBreakSec, breakSec),
  }));
}

/** Keeps the first time at which the day's maximum coverage was reached. */
export function recordCoverage(dayStats, day, {coverage, wallClockMs, utcOffsetMs}) {
  if (coverage <= (findDayStat(dayStats, day.date)?.darkestCoverage ?? 0)) return dayStats;
  return updateDayStat(dayStats, day, () => ({
    darkestCoverage: coverage,
    darkestAt: wallClockMs,
    darkestUtcOffsetMs: utcOffsetMs,
  }));
}

export function recordPartialDay(dayStats, day) {
  return updateDayStat(dayStats, day, () => ({isPartial: true}));
}

export function recordGoal(dayStats, day) {
  const dayStat = findDayStat(dayStats, day.date);
  if (dayStat === undefined || dayStat.goalMin === day.goalMin) return dayStats;
  return updateDayStat(dayStats, day, () => ({goalMin: day.goalMin}));
}
