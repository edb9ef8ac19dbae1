import {getGoalProgress} from '../engine/goal';
import {isTrackingStatus} from '../engine/status';
import {getCoveragePct} from '../utils/getCoveragePct';
import {getNextMidnightMs} from '../utils/localTime';
import {memoizeLast} from '../utils/memoizeLast';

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

// Translation is the largest cost of a tick, and this content seldom changes.
const createEmptyDayContent = memoizeLast((status, goalMin, translator) =>
  createWidgetContent({status, screenSec: 0, goalMin, coveragePct: 0}, translator),
);

export function createWidgetView({status, coverage, todayStat, config, deviceState}, translator) {
  const {timestamp} = deviceState;
  const {goalMin} = config.settings;
  // Coverage keeps decaying while the engine is not tracking, when nothing may update the widget.
  const coveragePct = isTrackingStatus(status) ? getCoveragePct(coverage) : 0;
  const content = {status, screenSec: todayStat.screenSec, goalMin, coveragePct};
  return {
    ...createWidgetContent(content, translator),
    expiresAtMs: getNextMidnightMs(timestamp),
    utcOffsetMs: timestamp.utcOffsetMs,
    expiredView: createEmptyDayContent(status, goalMin, translator),
  };
}
