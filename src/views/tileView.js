/** Kotlin replaces this with the remaining time once a second while the tile is visible. */
const REMAINING_TIME_PLACEHOLDER = '{remaining}';

const LABEL_KEYS = {
  off: 'tile.off',
  permissionNeeded: 'status.permissionNeeded',
  paused: 'status.paused',
  noPausesLeft: 'pause.noneLeft',
  active: 'tile.active',
};

function getTileState({status, pauseEndElapsedMs, remainingPauseCount}) {
  if (status === 'off' || status === 'serviceStopped') return 'off';
  if (status === 'permissionNeeded') return 'permissionNeeded';
  if (pauseEndElapsedMs !== null) return 'paused';
  return remainingPauseCount === 0 ? 'noPausesLeft' : 'active';
}

export function selectTileInput(snapshot) {
  const tileState = getTileState(snapshot);
  return {tileState, pauseEndElapsedMs: tileState === 'paused' ? snapshot.pauseEndElapsedMs : null};
}

export function createTileView({tileState, pauseEndElapsedMs}, {t}) {
  return {
    label: t(LABEL_KEYS[tileState]),
    isActive: tileState === 'active',
    opensApp: tileState === 'off' || tileState === 'permissionNeeded',
    pauseEndElapsedMs,
    countdownTemplate: t('tile.countdown', {time: REMAINING_TIME_PLACEHOLDER}),
    stoppedLabel: t(LABEL_KEYS.off),
  };
}
