import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ILLUSTRATION_COLORS} from '../constants/theme';
import {ThemeScope, useTheme} from '../context/ThemeContext';
import {VerticalGradient} from './graphics/VerticalGradient';

/** The background, the top and side safe areas, and the width limit. `isNight` is always dark. */
export function ScreenFrame({isNight = false, children}) {
  const {scheme, colors} = useTheme();
  const insets = useSafeAreaInsets();
  const [topColor, bottomColor] = isNight
    ? ILLUSTRATION_COLORS.sky.slice(1)
    : [colors.background, colors.backgroundEnd];
  return (
    <ThemeScope scheme={isNight ? 'dark' : scheme} className="flex-1">
      <VerticalGradient topColor={topColor} bottomColor={bottomColor} />
      <View
        className="flex-1"
        style={{paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}}
      >
        <View className="w-full max-w-content flex-1 self-center">{children}</View>
      </View>
    </ThemeScope>
  );
}
