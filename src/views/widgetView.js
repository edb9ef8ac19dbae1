import {getGoalProgress} from '../engine/goal';
import {getCoveragePct} from '../utils/getCoveragePct';
import {getNextMidnightMs} from '../utils/localTime';

function getCoverageText({status, coveragePct}, {t, formatPercent}) {
  if (status === 'off' || status === 'serviceStopped') return t('widget.off');
  if (status === 'permissionNeeded') return t('status.permissionNeeded');
  return t('widget.coverage', {percent: formatPercent(coveragePct)});
}

function getGoalText(goal, goalMin, {t, formatMinutes}) {
  if (goal === null) return t('widget.noGoal');
  const values = {goal: formatMinutes(goalMin), difference: formatMinutes(goal.differenceMin)};
  return t(goal.isExceeded ? 'goal.over' : 'widget.goal', values);
}

function createWidgetContent({status, screenSec, goalMin, coveragePct}, translator) {
  const goal = getGoalProgress({screenSec, goalMin});
  const texts = {
    title: translator.t('common.today'),
    screenTimeText: translator.formatDuration(screenSec),
    goalText: getGoalText(goal, goalMin, translator),
    coverageText: getCoverageText({status, coveragePct}, translator),
  };
  return {
    ...texts,
    goalProgress: goal?.progress ?? null,
    overflowProgress: goal?.overflowProgress ?? 0,
    coverage: coveragePct / 100,
    contentDescription: Object.values(texts).join(', '),
  };
}

export function createWidgetView({status, coverage, todayStat, config, deviceState}, translator) {
  const {timestamp} = deviceState;
  const content = {
    status,
    screenSec: todayStat.screenSec,
    goalMin: config.settings.goalMin,
    // Coverage keeps decaying while switched off, when nothing would update the widget.
    coveragePct: status === 'off' ? 0 : getCoveragePct(coverage),
  };
  return {
    ...createWidgetContent(content, translator),
    expiresAtMs: getNextMidnightMs(timestamp),
    utcOffsetMs: timestamp.utcOffsetMs,
    expiredView: createWidgetContent({...content, screenSec: 0, coveragePct: 0}, translator),
  };
}
