import {Image, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import sunImage from '../../../assets/images/sun.webp';
import {ILLUSTRATION_COLORS} from '../../constants/theme';

/** The solar disc's diameter as a fraction of the image's width. */
const DISC_RATIO = 0.7676;

/** `coverage` is a shared value. At 1 the dot covers exactly the disc. Show `SunCredit` with it. */
export function SunPhotograph({size, coverage, label, dotOpacity = 1}) {
  const discSize = size * DISC_RATIO;
  const dotStyle = useAnimatedStyle(() => ({transform: [{scale: coverage.get()}]}));
  return (
    <View accessible role="img" aria-label={label} className="self-center">
      <Image aria-hidden source={sunImage} style={{width: size, height: size}} />
      <View className="absolute inset-0 items-center justify-center">
        <Animated.View style={dotStyle}>
          <Svg width={discSize} height={discSize} viewBox="0 0 100 100">
            <Circle cx="50" cy="50" r="50" fill={ILLUSTRATION_COLORS.dot} opacity={dotOpacity} />
          </Svg>
        </Animated.View>
      </View>
    </View>
  );
}
