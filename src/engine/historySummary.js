import {listDates} from '../utils/localTime';
import {isGoalMet} from './goal';

export const HISTORY_RANGES = [7, 30, 90];

/**
 * Summarizes today and the preceding `dayCount - 1` dates. `dates` is oldest first; `dayStats`
 * holds the recorded days, newest first. The average and the goal counts use completed days only.
 */
export function summarizeHistory({dayStats, todayDate, dayCount}) {
  const dates = listDates(todayDate, dayCount);
  const recordedDays = dayStats.filter(({date}) => date >= dates[0] && date <= todayDate);
  const completedDays = recordedDays.filter(({date}) => date !== todayDate);
  const daysWithGoal = completedDays.filter(({goalMin}) => goalMin !== null);
  const totalSec = completedDays.reduce((sum, {screenSec}) => sum + screenSec, 0);
  return {
    todayDate,
    dates,
    dayStats: recordedDays,
    completedDays,
    averageSec: completedDays.length === 0 ? null : Math.round(totalSec / completedDays.length),
    goalDayCount: daysWithGoal.length,
    goalMetDayCount: daysWithGoal.filter(isGoalMet).length,
  };
}
