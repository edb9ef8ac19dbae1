import {useEffect} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';

/** Returns a shared value that eases to `targetValue`. With reduced motion it jumps there. */
export function useEasedValue(targetValue, {durationMs, initialValue = targetValue}) {
  const sharedValue = useSharedValue(initialValue);
  useEffect(() => {
    sharedValue.set(
      withTiming(targetValue, {duration: durationMs, easing: Easing.out(Easing.cubic)}),
    );
  }, [sharedValue, targetValue, durationMs]);
  return sharedValue;
}
