import {View} from 'react-native';
import Svg, {G, Rect} from 'react-native-svg';
import {ILLUSTRATION_COLORS} from '../../constants/theme';

const SCREEN_ASPECT_RATIO = 9 / 19;
const FRAME_WIDTH = 3;

export function getPhoneDisplay(height) {
  const heightPx = height - 2 * FRAME_WIDTH;
  return {widthPx: Math.round(heightPx * SCREEN_ASPECT_RATIO), heightPx};
}

function FeedContent() {
  return ILLUSTRATION_COLORS.phoneCards.map((color, index) => (
    <G key={color} transform={`translate(9 ${12 + index * 58})`}>
      <Rect width="72" height="36" rx="6" fill={color} />
      <Rect y="41" width="54" height="4" rx="2" fill={ILLUSTRATION_COLORS.phoneText} />
    </G>
  ));
}

/**
 * A drawn phone. `content` is SVG in a 90 × 190 box. `children` are views above it, positioned
 * within `getPhoneDisplay(height)`.
 */
export function PhoneFrame({height, content = <FeedContent />, children}) {
  const {widthPx, heightPx} = getPhoneDisplay(height);
  const {phoneFrame, phoneScreen} = ILLUSTRATION_COLORS;
  const borderRadius = widthPx / 6;
  return (
    <View
      style={{
        padding: FRAME_WIDTH,
        borderRadius: borderRadius + FRAME_WIDTH,
        backgroundColor: phoneFrame,
      }}
    >
      <View className="overflow-hidden" style={{borderRadius, backgroundColor: phoneScreen}}>
        <Svg width={widthPx} height={heightPx} viewBox="0 0 90 190">
          {content}
        </Svg>
        {children}
      </View>
    </View>
  );
}
