import {useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {useTranslator} from '../../../context/TranslatorContext';
import {findDayStat} from '../../../engine/dayStats';
import {BarChart} from './BarChart';

export function ChartCard({summary}) {
  const {t, formatDate, formatDuration} = useTranslator();
  const {dates, dayStats, todayDate, averageSec, goalDayCount, goalMetDayCount} = summary;
  const [selectedIndex, setSelectedIndex] = useState(dates.length - 1);

  const selectedDate = dates[selectedIndex];
  const selectedDayStat = findDayStat(dayStats, selectedDate);
  const selectedText = [
    selectedDate === todayDate ? t('common.today') : formatDate(selectedDate, 'day'),
    selectedDayStat ? formatDuration(selectedDayStat.screenSec) : t('log.notRecorded'),
  ].join(' · ');

  return (
    <Card className="p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View accessible>
          <AppText variant="caption" color="textMuted">
            {t(averageSec === null ? 'log.todaySoFar' : 'log.average')}
          </AppText>
          <AppText variant="title" isCounter>
            {formatDuration(averageSec ?? dayStats[0].screenSec)}
          </AppText>
        </View>
        {goalDayCount > 0 && (
          <Badge
            icon={goalMetDayCount > 0 ? 'check' : null}
            color={goalMetDayCount > 0 ? 'success' : 'textMuted'}
            label={t('log.goalMet', {metCount: goalMetDayCount, count: goalDayCount})}
          />
        )}
      </View>
      <BarChart
        summary={summary}
        selectedIndex={selectedIndex}
        selectedText={selectedText}
        onSelect={setSelectedIndex}
      />
    </Card>
  );
}
