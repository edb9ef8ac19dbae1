import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {useTranslator} from '../../../context/TranslatorContext';

const LABEL_HEIGHT = 15;

/** Slides with `position` (0 to 1), so that the selected bar's marker always ends beneath it. */
export function SelectionLabel({text, position, chartWidth}) {
  return (
    <View aria-hidden className="mt-3 flex-row" style={{width: chartWidth}}>
      <View style={{flexGrow: position}} />
      <View className="-mx-2 rounded-lg bg-surfaceMuted px-2.5 py-1">
        <AppText variant="badge" isCounter numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {text}
        </AppText>
      </View>
      <View style={{flexGrow: 1 - position}} />
    </View>
  );
}

/** Stays in the flow, so that the axis is as wide as its widest label, but takes no height. */
function ValueLabel({valueMin, y, isGoal = false}) {
  const {formatMinutes} = useTranslator();
  return (
    <View
      className="flex-row items-center gap-1"
      style={{top: y - LABEL_HEIGHT / 2, height: LABEL_HEIGHT, marginBottom: -LABEL_HEIGHT}}
    >
      <AppText variant="footnote" color={isGoal ? 'text' : 'textMuted'} maxFontSizeMultiplier={1}>
        {formatMinutes(valueMin)}
      </AppText>
      {isGoal && <Icon name="goal" size={10} />}
    </View>
  );
}

/** Labels the goal line, and the top of the scale unless the two labels would overlap. */
export function ValueAxis({layout: {scaleMin, getY}, goalMin}) {
  const hasGoal = goalMin !== null;
  const hasScaleLabel = !hasGoal || getY(goalMin) - getY(scaleMin) > LABEL_HEIGHT;
  return (
    <View aria-hidden className="pl-1.5">
      {hasScaleLabel && <ValueLabel valueMin={scaleMin} y={getY(scaleMin)} />}
      {hasGoal && <ValueLabel isGoal valueMin={goalMin} y={getY(goalMin)} />}
    </View>
  );
}
