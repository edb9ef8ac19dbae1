import {MINUTES_PER_HOUR, SECONDS_PER_MINUTE} from '../../constants/time';

const MIN_SCALE_MIN = MINUTES_PER_HOUR;
const TOP_PADDING = 10;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 36;

/**
 * Lays out one bar for each of `dates`. A date that was not recorded has a null `dayStat` and takes
 * `currentGoalMin`; a recorded day keeps its own goal, so the goal line steps where it changed.
 */
export function createChartLayout({dates, dayStats, currentGoalMin, width, height}) {
  const dayStatsByDate = new Map(dayStats.map(dayStat => [dayStat.date, dayStat]));
  const days = dates.map(date => {
    const dayStat = dayStatsByDate.get(date) ?? null;
    return {
      date,
      dayStat,
      screenMin: (dayStat?.screenSec ?? 0) / SECONDS_PER_MINUTE,
      goalMin: dayStat === null ? currentGoalMin : dayStat.goalMin,
    };
  });
  const maxMin = Math.max(
    MIN_SCALE_MIN,
    ...days.map(day => Math.max(day.screenMin, day.goalMin ?? 0)),
  );
  const scaleMin = Math.ceil(maxMin / MINUTES_PER_HOUR) * MINUTES_PER_HOUR;
  const getY = valueMin => height - ((height - TOP_PADDING) * valueMin) / scaleMin;
  const slotWidth = width / dates.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);

  const bars = days.map(({date, dayStat, screenMin, goalMin}, index) => {
    const y = Math.min(getY(screenMin), height - MIN_BAR_HEIGHT);
    return {
      date,
      dayStat,
      x: (index + 0.5) * slotWidth - barWidth / 2,
      y,
      height: height - y,
      goalMin,
    };
  });
  const goalPath = bars
    .map(({goalMin}, index) => {
      if (goalMin === null) return '';
      const isContinued = bars[index - 1]?.goalMin === goalMin;
      const moveCommand = isContinued ? '' : `M${index * slotWidth} ${getY(goalMin)}`;
      return `${moveCommand}H${(index + 1) * slotWidth}`;
    })
    .join('');

  return {bars, barWidth, slotWidth, scaleMin, goalPath, getY};
}
