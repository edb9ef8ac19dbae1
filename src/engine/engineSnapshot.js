import {SECOND_MS} from '../constants/time';
import {isInBedtime} from './bedtime';
import {createEmptyDayStat, findDayStat} from './dayStats';
import {GRACE_MS, isInGrace} from './growth';
import {getPauseRemainingMs, getRemainingPauseCount} from './pause';
import {forecastTotalityMin} from './forecast';
import {getStatus} from './status';

/** Returns everything that screens and system views show about the engine. */
export function createEngineSnapshot(state, deviceState, config) {
  const {settings} = config;
  const pauseRemainingMs = getPauseRemainingMs(state);
  const graceRemainingMs = isInGrace(state) ? state.sessionStart + GRACE_MS - state.lastTick : 0;
  return {
    status: getStatus(state, deviceState, config),
    coverage: state.coverage,
    driftX: state.driftX,
    driftY: state.driftY,
    remainingPauseCount: getRemainingPauseCount(state, settings),
    pauseRemainingSec: Math.ceil(pauseRemainingMs / SECOND_MS),
    pauseEndElapsedMs: pauseRemainingMs > 0 ? state.lastElapsedMs + pauseRemainingMs : null,
    graceRemainingSec: Math.ceil(graceRemainingMs / SECOND_MS),
    totalityMin: forecastTotalityMin(state, config),
    isBedtimeBoostActive: isInBedtime(config.bedtimeWindow, deviceState.timestamp),
    lastBreak: state.lastBreak,
    interruptionSec: state.interruptionSec,
    todayStat:
      findDayStat(state.dayStats, state.todayDate) ??
      createEmptyDayStat(state.todayDate, settings.goalMin),
    dayStats: state.dayStats,
    deviceState,
    config,
  };
}
