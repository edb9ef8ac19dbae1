import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {OVERLAY_ALPHA} from '../../constants/dotStyles';
import {ANIMATION_DURATION_MS} from '../../constants/theme';
import {DRIFT_PERIOD, getDriftOffset} from '../../engine/drift';
import {getDotGeometry} from '../../engine/geometry';
import {useEasedValue} from '../../hooks/useEasedValue';
import {Dot} from './Dot';
import {getPhoneDisplay, PhoneFrame} from './PhoneFrame';

const DRIFT_LOOP_DURATION_MS = 12000;
const KEYFRAME_COUNT = 48;
const KEYFRAME_PHASES = Array.from(
  {length: KEYFRAME_COUNT + 1},
  (_, index) => (index / KEYFRAME_COUNT) * DRIFT_PERIOD,
);
const EASING_OPTIONS = {durationMs: 2 * ANIMATION_DURATION_MS.control};

function useDriftPhase(isDrifting) {
  const phase = useSharedValue(0);
  useEffect(() => {
    if (!isDrifting) return undefined;
    const options = {duration: DRIFT_LOOP_DURATION_MS, easing: Easing.linear};
    phase.set(withRepeat(withTiming(DRIFT_PERIOD, options), -1));
    return () => phase.set(0);
  }, [phase, isDrifting]);
  return phase;
}

/** The dot at totality on a drawn phone, with the overlay's own geometry, style and opacity. */
export function PhonePreview({height, settings}) {
  const display = getPhoneDisplay(height);
  const size = display.widthPx;
  const keyframes = KEYFRAME_PHASES.map(phase =>
    getDotGeometry({coverage: 1, ...getDriftOffset(phase)}, settings, display),
  );
  const [anchored] = keyframes;
  const driftXs = keyframes.map(({centerXPx}) => centerXPx - anchored.centerXPx);
  const driftYs = keyframes.map(({centerYPx}) => centerYPx - anchored.centerYPx);

  const phase = useDriftPhase(settings.drift);
  const left = useEasedValue(anchored.centerXPx - size / 2, EASING_OPTIONS);
  const top = useEasedValue(anchored.centerYPx - size / 2, EASING_OPTIONS);
  const scale = useEasedValue(anchored.diameterPx / size, EASING_OPTIONS);
  const dotStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: left.get() + interpolate(phase.get(), KEYFRAME_PHASES, driftXs)},
      {translateY: top.get() + interpolate(phase.get(), KEYFRAME_PHASES, driftYs)},
      {scale: scale.get()},
    ],
  }));

  return (
    <PhoneFrame height={height}>
      <Animated.View style={[styles.dot, dotStyle]}>
        <Dot size={size} dotStyle={settings.style} />
      </Animated.View>
    </PhoneFrame>
  );
}

const styles = StyleSheet.create({
  dot: {position: 'absolute', left: 0, top: 0, opacity: OVERLAY_ALPHA},
});
