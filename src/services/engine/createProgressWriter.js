import throttle from 'lodash.throttle';
import {MINUTE_MS} from '../../constants/time';
import {getStoredEngineState} from '../../engine/engineState';

const WRITE_INTERVAL_MS = MINUTE_MS;

/** Returns a function that saves the engine state and the changed days in one transaction. */
export function createProgressWriter({storage, writer, storedDayStats}) {
  let savedDayStats = storedDayStats;
  let lastWriteElapsedMs = -Infinity;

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

  const writeThrottled = throttle(state => {
    lastWriteElapsedMs = state.lastElapsedMs;
    writer.submitWrite('progress', () => saveProgress(state));
  }, WRITE_INTERVAL_MS);

  return (state, {isImmediate}) => {
    // `cancel` clears the throttle's timer and makes the next call write at once. `flush` and an
    // overdue call also write, but abandon the timer, which Android retains until the next resume.
    const isDue = state.lastElapsedMs - lastWriteElapsedMs >= WRITE_INTERVAL_MS;
    if (isImmediate || isDue) writeThrottled.cancel();
    writeThrottled(state);
  };
}
