import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS} from '../constants/theme';
import {useEasedValue} from '../hooks/useEasedValue';

const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 0.7;

/** The picture of a switch. Its parent is the control and carries the role and state. */
export function SwitchTrack({isOn}) {
  const position = useEasedValue(isOn ? 1 : 0, {durationMs: ANIMATION_DURATION_MS.control});
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: position.get() * THUMB_TRAVEL},
      {scale: OFF_THUMB_SCALE + position.get() * (1 - OFF_THUMB_SCALE)},
    ],
  }));
  const trackClasses = isOn ? 'border-primary bg-primary' : 'border-outline bg-surfaceMuted';
  return (
    <View className={`h-8 w-[52px] flex-row rounded-full border-2 p-0.5 ${trackClasses}`}>
      <Animated.View style={thumbStyle}>
        <View className={`h-6 w-6 rounded-full ${isOn ? 'bg-white' : 'bg-outline'}`} />
      </Animated.View>
    </View>
  );
}
