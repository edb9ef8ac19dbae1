import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useTranslator} from '../../../context/TranslatorContext';
import {isGoalMet} from '../../../engine/goal';
import {HISTORY_RANGES} from '../../../engine/historySummary';
import {useHistorySummary} from '../../../hooks/useHistorySummary';

/** Compares `goalMin` with the completed days of the past week. */
export function GoalHistoryCard({goalMin}) {
  const {t, formatDuration} = useTranslator();
  const {averageSec, completedDays} = useHistorySummary(HISTORY_RANGES[0]);
  if (averageSec === null) {
    return (
      <Card>
        <Row icon="log" title={t('goal.noHistoryTitle')} subtitle={t('goal.noHistoryBody')} />
      </Card>
    );
  }
  const fitCount = completedDays.filter(({screenSec}) => isGoalMet({screenSec, goalMin})).length;
  return (
    <Card>
      <Row
        icon="log"
        title={t('goal.average', {duration: formatDuration(averageSec)})}
        subtitle={goalMin !== null && t('goal.fits', {fitCount, count: completedDays.length})}
      />
    </Card>
  );
}
