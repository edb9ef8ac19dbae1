import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {ILLUSTRATION_COLORS} from '../../constants/theme';
import {RadialFill} from './RadialFill';
import {SunDisc} from './SunDisc';

const DISC_RATIO = 0.68;
const [, GLOW_COLOR] = ILLUSTRATION_COLORS.sun;
const GLOW_STOPS = [
  {offset: 0.64, color: GLOW_COLOR, opacity: 0.75},
  {offset: 0.76, color: GLOW_COLOR, opacity: 0.24},
  {offset: 0.88, color: GLOW_COLOR, opacity: 0.06},
  {offset: 1, color: GLOW_COLOR, opacity: 0},
];

/** A drawn sun with its corona, for the night sky. `size` includes the corona. */
export function GlowingSun({size, coverage}) {
  const gradientId = useId();
  return (
    <View>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <RadialFill id={gradientId} stops={GLOW_STOPS} />
        <Circle cx="50" cy="50" r="50" fill={`url(#${gradientId})`} />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <SunDisc size={size * DISC_RATIO} coverage={coverage} />
      </View>
    </View>
  );
}
