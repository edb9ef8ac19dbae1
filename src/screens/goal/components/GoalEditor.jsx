import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {GoalRing} from '../../../components/graphics/GoalRing';
import {Slider} from '../../../components/Slider';
import {useEngine} from '../../../context/ServicesContext';
import {useTranslator} from '../../../context/TranslatorContext';
import {getGoalProgress} from '../../../engine/goal';
import {useIsShortLandscape} from '../../../hooks/useIsShortLandscape';

const RING_SIZE = 244;
// The text has to fit inside the ring.
const MAX_FONT_SCALE = 1.1;
const MAX_DISPLAY_TEXT_LENGTH = 7;

export function GoalEditor(sliderProps) {
  const {t, formatDuration, formatMinutes} = useTranslator();
  const {value: goalMin, range} = sliderProps;
  const {goal, usedText} = useEngine(({todayStat: {screenSec}}) => ({
    goal: getGoalProgress({screenSec, goalMin}),
    usedText: formatDuration(screenSec),
  }));
  const isShortLandscape = useIsShortLandscape();
  const goalText = formatMinutes(goalMin);

  return (
    <Card className={`gap-5 p-4 ${isShortLandscape ? 'flex-row items-center' : 'flex-col pt-6'}`}>
      <GoalRing size={RING_SIZE} progress={goal.progress} overflowProgress={goal.overflowProgress}>
        <View accessible className="max-w-44 items-center">
          <AppText
            variant={goalText.length > MAX_DISPLAY_TEXT_LENGTH ? 'headline' : 'display'}
            maxFontSizeMultiplier={1}
            isCounter
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {goalText}
          </AppText>
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-center"
          >
            {t('goal.usedToday', {duration: usedText})}
          </AppText>
          {goal.isExceeded && (
            <AppText variant="badge" maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-center">
              {t('goal.over', {difference: formatMinutes(goal.differenceMin), goal: goalText})}
            </AppText>
          )}
        </View>
      </GoalRing>
      <View className={isShortLandscape ? 'flex-1' : ''}>
        <Slider label={t('goal.title')} valueText={goalText} {...sliderProps} />
        <View aria-hidden className="flex-row justify-between px-14">
          {[range.min, range.max].map(boundMin => (
            <AppText key={boundMin} variant="caption" color="textMuted">
              {formatMinutes(boundMin)}
            </AppText>
          ))}
        </View>
      </View>
    </Card>
  );
}
