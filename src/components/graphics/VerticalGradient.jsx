import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

/** Fills its parent. */
export function VerticalGradient({topColor, bottomColor, topOpacity = 1, endOffset = 1}) {
  const gradientId = useId();
  return (
    <View className="pointer-events-none absolute inset-0 overflow-hidden">
      <View style={styles.canvas}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={topColor} stopOpacity={topOpacity} />
              <Stop offset={endOffset} stopColor={bottomColor} />
            </LinearGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}

// Android rasterizes an SVG at its layout size, which is about 10 MB for a full screen. A narrow
// strip is drawn instead, and stretched past the parent's width.
const styles = StyleSheet.create({
  canvas: {width: '2%', height: '100%', transformOrigin: 'left', transform: [{scaleX: 64}]},
});
