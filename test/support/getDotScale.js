import {screen} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';

/** Returns the current scale, from 0 to 1, of the dot drawn over the sun photograph. */
export function getDotScale() {
  const dot = screen
    .getByRole('img')
    .find(({type, props}) => typeof type === 'string' && 'jestAnimatedStyle' in props);
  return getAnimatedStyle(dot).transform[0].scale;
}
