import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS} from '../../../constants/theme';
import {useEasedValue} from '../../../hooks/useEasedValue';

function BarSegment({fraction, colorClass}) {
  const length = useEasedValue(fraction, {
    durationMs: ANIMATION_DURATION_MS.chart,
    initialValue: 0,
  });
  const lengthStyle = useAnimatedStyle(() => ({width: `${length.get() * 100}%`}));
  return (
    <Animated.View style={[styles.segment, lengthStyle]}>
      <View className={`h-2.5 rounded-full ${colorClass}`} />
    </Animated.View>
  );
}

/** Once the goal is exceeded, the bar spans the screen time and the excess is its own segment. */
export function GoalBar({goal}) {
  const scale = 1 + goal.overflowProgress;
  return (
    <View
      className={`h-2.5 flex-row gap-0.5 rounded-full ${goal.isExceeded ? 'bg-transparent' : 'bg-surfaceMuted'}`}
    >
      <BarSegment fraction={goal.progress / scale} colorClass="bg-chart" />
      {goal.isExceeded && (
        <BarSegment fraction={goal.overflowProgress / scale} colorClass="bg-overflow" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({segment: {flexShrink: 1, minWidth: 10}});
