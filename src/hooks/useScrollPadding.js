import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER} from '../constants/theme';

/** Returns the content style that lets a list's end scroll clear of the tab bar or system bar. */
export function useScrollPadding() {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return {paddingHorizontal: GUTTER, paddingBottom: (tabBarHeight ?? insets.bottom) + GUTTER};
}
