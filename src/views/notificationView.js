import {getCoveragePct} from '../utils/getCoveragePct';
import {memoizeLast} from '../utils/memoizeLast';

/** Selects only what the notification shows, so an unchanged selection needs no new view. */
export function selectNotificationInput(snapshot) {
  if (snapshot.status === 'permissionNeeded') return {isPermissionNeeded: true};
  return {
    isPermissionNeeded: false,
    coveragePct: getCoveragePct(snapshot.coverage),
    pauseEndElapsedMs: snapshot.pauseEndElapsedMs,
    remainingPauseCount: snapshot.remainingPauseCount,
    pauseLenMin: snapshot.config.settings.pauseLenMin,
  };
}

// Translation is the largest cost of a tick, and a tick usually changes only the title.
const createPauseFields = memoizeLast((isPaused, remainingPauseCount, pauseLenMin, translator) => {
  const {t, formatPauseAction} = translator;
  const pauseAction = {
    type: 'pause',
    label: formatPauseAction({isPaused, remainingPauseCount, pauseLenMin}),
    isEnabled: remainingPauseCount > 0,
  };
  const resumeAction = {type: 'resume', label: t('pause.resume'), isEnabled: true};
  return {
    text: pauseAction.isEnabled
      ? t('pause.leftToday', {count: remainingPauseCount})
      : t('pause.noneLeftUntilMidnight'),
    actions: isPaused ? [resumeAction, pauseAction] : [pauseAction],
  };
});

const getChannelName = memoizeLast(t => t('notification.channelName'));

export function createNotificationView(input, translator) {
  const {t, formatPercent} = translator;
  const channelName = getChannelName(t);
  if (input.isPermissionNeeded) {
    return {
      title: t('status.permissionNeeded'),
      text: t('notification.permissionText'),
      channelName,
      pauseEndElapsedMs: null,
      actions: [{type: 'fix', label: t('common.fix'), isEnabled: true}],
    };
  }

  const {coveragePct, pauseEndElapsedMs, remainingPauseCount, pauseLenMin} = input;
  const isPaused = pauseEndElapsedMs !== null;
  const percent = formatPercent(coveragePct);
  const {text, actions} = createPauseFields(isPaused, remainingPauseCount, pauseLenMin, translator);
  return {
    title: t(isPaused ? 'notification.paused' : 'notification.running', {percent}),
    text,
    channelName,
    pauseEndElapsedMs,
    actions,
  };
}
