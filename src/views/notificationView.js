import {getCoveragePct} from '../utils/getCoveragePct';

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

export function createNotificationView(input, {t, formatPercent, formatPauseAction}) {
  const channelName = t('notification.channelName');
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
  const pauseAction = {
    type: 'pause',
    label: formatPauseAction({isPaused, remainingPauseCount, pauseLenMin}),
    isEnabled: remainingPauseCount > 0,
  };
  const resumeAction = {type: 'resume', label: t('pause.resume'), isEnabled: true};
  return {
    title: t(isPaused ? 'notification.paused' : 'notification.running', {percent}),
    text: pauseAction.isEnabled
      ? t('pause.leftToday', {count: remainingPauseCount})
      : t('pause.noneLeftUntilMidnight'),
    channelName,
    pauseEndElapsedMs,
    actions: isPaused ? [resumeAction, pauseAction] : [pauseAction],
  };
}
