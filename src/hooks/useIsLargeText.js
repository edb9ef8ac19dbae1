import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Side-by-side layouts stack when the system font is this large. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
