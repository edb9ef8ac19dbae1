import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {SECONDS_PER_MINUTE} from '../../../constants/time';
import {useEngine} from '../../../context/ServicesContext';
import {useTranslator} from '../../../context/TranslatorContext';
import {getGoalProgress} from '../../../engine/goal';
import {GoalBar} from './GoalBar';

function selectScreenTime({todayStat, dayStats, config}) {
  const {screenSec} = todayStat;
  const {goalMin} = config.settings;
  return {
    screenMin: Math.floor(screenSec / SECONDS_PER_MINUTE),
    goalMin,
    goal: getGoalProgress({screenSec, goalMin}),
    isFirstDay: dayStats.every(({date}) => date === todayStat.date),
  };
}

export function ScreenTimeCard() {
  const {t, formatMinutes} = useTranslator();
  const navigation = useNavigation();
  const {screenMin, goalMin, goal, isFirstDay} = useEngine(selectScreenTime);
  return (
    <Card className="gap-3 p-4" onPress={() => navigation.navigate('Goal')}>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <AppText variant="title" isCounter>
          {formatMinutes(screenMin)}
        </AppText>
        <AppText variant="caption" color="textMuted" className="grow">
          {t('home.todayLabel')}
        </AppText>
        {goal === null ? (
          <AppText variant="control" color="primary">
            {t('home.setGoal')}
          </AppText>
        ) : (
          <AppText variant="caption" color="textMuted" isCounter>
            {t(goal.isExceeded ? 'goal.over' : 'goal.left', {
              difference: formatMinutes(goal.differenceMin),
              goal: formatMinutes(goalMin),
            })}
          </AppText>
        )}
      </View>
      {goal !== null && <GoalBar goal={goal} />}
      {isFirstDay && screenMin === 0 && (
        <AppText variant="caption" color="textMuted">
          {t('home.firstDay')}
        </AppText>
      )}
    </Card>
  );
}
