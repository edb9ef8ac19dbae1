import {View} from 'react-native';
import {AppText} from './AppText';
import {Slider} from './Slider';

export function SliderRow({label, valueText, hint, ...sliderProps}) {
  return (
    <View className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="label">{label}</AppText>
        <AppText color="textMuted" isCounter>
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
