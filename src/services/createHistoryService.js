import {isHistoryRangeLocked} from '../engine/freeLimits';
import {HISTORY_RANGES, summarizeHistory} from '../engine/historySummary';

export function createHistoryService({engine, purchases}) {
  /** A range that the tier does not include yields the shortest range. */
  function getSummary(dayCount) {
    if (!HISTORY_RANGES.includes(dayCount)) {
      throw new RangeError(`dayCount must be one of ${HISTORY_RANGES}, received ${dayCount}`);
    }
    const {dayStats, todayStat} = engine.getSnapshot();
    const isLocked = isHistoryRangeLocked(dayCount, purchases.getSnapshot().isPro);
    return summarizeHistory({
      dayStats,
      todayDate: todayStat.date,
      dayCount: isLocked ? HISTORY_RANGES[0] : dayCount,
    });
  }

  return {getSummary, deleteHistory: engine.deleteHistory};
}
