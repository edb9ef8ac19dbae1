import throttle from 'lodash.throttle';
import {MINUTE_MS} from '../../constants/time';
import {getStoredEngineState} from '../../engine/engineState';

const WRITE_INTERVAL_MS = MINUTE_MS;

/** Returns a function that saves the engine state and the changed days in one transaction. */
export function createProgressWriter({storage, writer, storedDayStats}) {
  let savedDayStats = storedDayStats;

  function saveProgress(state) {
    const savedRows = new Set(savedDayStats);
    const dates = new Set(state.dayStats.map(({date}) => date));
    storage.saveProgress({
      engineState: getStoredEngineState(state),
      dayStats: state.dayStats.filter(dayStat => !savedRows.has(dayStat)),
      deletedDates: savedDayStats.map(({date}) => date).filter(date => !dates.has(date)),
    });
    savedDayStats = state.dayStats;
  }

  // Timers do not fire in the background, so only the leading calls and `flush` can be relied on.
  const writeThrottled = throttle(
    state => writer.submitWrite('progress', () => saveProgress(state)),
    WRITE_INTERVAL_MS,
  );

  return (state, {isImmediate}) => {
    writeThrottled(state);
    if (isImmediate) writeThrottled.flush();
  };
}
