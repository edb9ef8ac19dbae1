import {SECONDS_PER_MINUTE} from '../constants/time';
import {clamp} from '../utils/clamp';

export function isGoalMet({screenSec, goalMin}) {
  return screenSec <= goalMin * SECONDS_PER_MINUTE;
}

/** Returns `none`, `onTrack`, `met` or `notMet`. */
export function getGoalStatus(dayStat, todayDate) {
  if (dayStat.goalMin === null) return 'none';
  if (!isGoalMet(dayStat)) return 'notMet';
  return dayStat.date === todayDate ? 'onTrack' : 'met';
}

/**
 * Returns null without a goal. `differenceMin` is the whole minutes left or, once exceeded, the
 * excess (at least 1). `progress` and `overflowProgress` are fractions of the goal, from 0 to 1.
 */
export function getGoalProgress({screenSec, goalMin}) {
  if (goalMin === null) return null;
  const screenMin = Math.floor(screenSec / SECONDS_PER_MINUTE);
  const isExceeded = !isGoalMet({screenSec, goalMin});
  const differenceMin = isExceeded ? Math.max(1, screenMin - goalMin) : goalMin - screenMin;
  return {
    isExceeded,
    differenceMin,
    progress: Math.min(1, screenMin / goalMin),
    overflowProgress: isExceeded ? clamp(differenceMin / goalMin, 0, 1) : 0,
  };
}
