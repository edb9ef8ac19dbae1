import {useId} from 'react';
import Svg, {Circle} from 'react-native-svg';
import {ILLUSTRATION_COLORS} from '../../constants/theme';
import {RadialFill, spreadStops} from './RadialFill';

const SUN_STOPS = spreadStops(ILLUSTRATION_COLORS.sun);
// Less than the sun's 50, so that a ring of light remains at totality.
const MAX_DOT_RADIUS = 45;

/** A small drawn sun with the dot at `coverage`. */
export function SunDisc({size, coverage}) {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <RadialFill id={gradientId} stops={SUN_STOPS} />
      <Circle cx="50" cy="50" r="50" fill={`url(#${gradientId})`} />
      <Circle cx="50" cy="50" r={coverage * MAX_DOT_RADIUS} fill={ILLUSTRATION_COLORS.dot} />
    </Svg>
  );
}
