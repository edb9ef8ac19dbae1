import {useWindowDimensions} from 'react-native';

const MIN_WIDTH = 600;
const MAX_HEIGHT = 480;

/** True on a phone that is turned sideways, where stacked layouts become two columns. */
export function useIsShortLandscape() {
  const {width, height} = useWindowDimensions();
  return width >= MIN_WIDTH && height < MAX_HEIGHT;
}
