import {View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {AppText} from './AppText';
import {Slider} from './Slider';

export function SliderRow({label, valueText, hint, ...sliderProps}) {
  // A value that wraps during a drag would move the slider, so large text is always stacked.
  const directionClasses = useIsLargeText() ? 'flex-col' : 'flex-row flex-wrap items-center';
  return (
    <View className="gap-2 p-4">
      <View className={`justify-between gap-x-3 ${directionClasses}`}>
        <AppText variant="label">{label}</AppText>
        <AppText color="textMuted" isCounter numberOfLines={1} adjustsFontSizeToFit>
          {valueText}
        </AppText>
      </View>
      <Slider label={label} valueText={valueText} {...sliderProps} />
      {hint && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
