import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {ILLUSTRATION_COLORS} from '../../constants/theme';
import {RadialFill, spreadStops} from './RadialFill';

const SKY_STOPS = spreadStops(ILLUSTRATION_COLORS.sky);

/** Fills its parent. */
export function SkyGradient() {
  const gradientId = useId();
  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <RadialFill id={gradientId} stops={SKY_STOPS} centerY="36%" radius="85%" />
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
