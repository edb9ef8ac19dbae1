import {View} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {ANIMATION_DURATION_MS} from '../../constants/theme';
import {useTheme} from '../../context/ThemeContext';
import {useEasedValue} from '../../hooks/useEasedValue';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING = {cx: 50, cy: 50, r: 45.5, strokeWidth: 8, fill: 'none'};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

function Arc({progress, color}) {
  const length = useEasedValue(progress, {
    durationMs: ANIMATION_DURATION_MS.chart,
    initialValue: 0,
  });
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - length.get()),
  }));
  return (
    <AnimatedCircle
      {...RING}
      animatedProps={animatedProps}
      stroke={color}
      strokeLinecap="round"
      strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
      transform="rotate(-90 50 50)"
    />
  );
}

/** Both fractions are 0 to 1. Time over the goal is a second arc on the full ring. */
export function GoalRing({size, progress, overflowProgress, children}) {
  const {colors} = useTheme();
  return (
    <View className="self-center">
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...RING} stroke={colors.surfaceMuted} />
        {progress > 0 && <Arc progress={progress} color={colors.chart} />}
        {overflowProgress > 0 && <Arc progress={overflowProgress} color={colors.overflow} />}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
