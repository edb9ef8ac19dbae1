import {useMemo} from 'react';
import {SECONDS_PER_MINUTE} from '../constants/time';
import {useEngine, useIsPro, useServices} from '../context/ServicesContext';
import {getGoalStatus} from '../engine/goal';
import {getCoveragePct} from '../utils/getCoveragePct';

/** Today's row changes on every tick, but what a screen shows of it changes far less often. */
function selectDisplayedValues({todayStat, dayStats}) {
  return {
    ...todayStat,
    screenSec: Math.floor(todayStat.screenSec / SECONDS_PER_MINUTE),
    darkestCoverage: getCoveragePct(todayStat.darkestCoverage),
    darkestAt: null,
    goalStatus: getGoalStatus(todayStat, todayStat.date),
    recordedDayCount: dayStats.length,
  };
}

export function useHistorySummary(dayCount) {
  const {history} = useServices();
  const displayedValues = useEngine(selectDisplayedValues);
  const isPro = useIsPro();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `getSummary` reads both from services.
  return useMemo(() => history.getSummary(dayCount), [history, dayCount, displayedValues, isPro]);
}
