import {useId} from 'react';
import Svg, {Circle} from 'react-native-svg';
import {GRADIENT_STOPS_BY_STYLE} from '../../constants/dotStyles';
import {RadialFill} from './RadialFill';

/** The dot, drawn with the gradient that the overlay uses. */
export function Dot({size, dotStyle}) {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <RadialFill id={gradientId} stops={GRADIENT_STOPS_BY_STYLE[dotStyle]} />
      <Circle cx="50" cy="50" r="50" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
