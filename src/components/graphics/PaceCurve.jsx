import {View} from 'react-native';
import Svg, {Line, Polygon, Polyline} from 'react-native-svg';
import {ILLUSTRATION_COLORS} from '../../constants/theme';
import {useTheme} from '../../context/ThemeContext';
import {useTranslator} from '../../context/TranslatorContext';
import {useLayoutWidth} from '../../hooks/useLayoutWidth';
import {AppText} from '../AppText';

const HEIGHT = 68;
const STROKE_WIDTH = 2.5;
const BASELINE_Y = HEIGHT - STROKE_WIDTH;

function Curve({values, startX, endX, color}) {
  const points = values
    .map((coverage, index) => {
      const x = startX + ((endX - startX) * index) / (values.length - 1);
      return `${x},${BASELINE_Y - coverage * (BASELINE_Y - STROKE_WIDTH)}`;
    })
    .join(' ');
  return (
    <>
      <Polygon
        points={`${startX},${BASELINE_Y} ${points} ${endX},${BASELINE_Y}`}
        fill={color}
        opacity={0.16}
      />
      <Polyline
        points={points}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

function CurveLabel({label, duration, className}) {
  return (
    <View className={`shrink ${className}`}>
      <AppText variant="badge" maxFontSizeMultiplier={1}>
        {duration}
      </AppText>
      <AppText variant="footnote" color="textMuted" maxFontSizeMultiplier={1}>
        {label}
      </AppText>
    </View>
  );
}

/** Coverage over one session and one break, on a shared time axis. The text beside it says the same. */
export function PaceCurve({forecast}) {
  const {t, formatMinutes} = useTranslator();
  const {colors} = useTheme();
  const [width, onLayout] = useLayoutWidth();
  const {totalityMin, clearMin, growthCurve, clearingCurve} = forecast;
  const endX = width - STROKE_WIDTH;
  const peakX = STROKE_WIDTH + ((endX - STROKE_WIDTH) * totalityMin) / (totalityMin + clearMin);

  return (
    <View aria-hidden className="mt-2.5 gap-1" onLayout={onLayout}>
      <Svg width="100%" height={HEIGHT}>
        <Line x1={0} x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.border} />
        <Curve
          values={clearingCurve}
          startX={peakX}
          endX={endX}
          color={ILLUSTRATION_COLORS.clearing}
        />
        <Curve values={growthCurve} startX={STROKE_WIDTH} endX={peakX} color={colors.chart} />
      </Svg>
      <View className="flex-row justify-between gap-2">
        <CurveLabel
          label={t('pace.inUse')}
          duration={formatMinutes(totalityMin)}
          className="items-start"
        />
        <CurveLabel
          label={t('pace.putDown')}
          duration={formatMinutes(clearMin)}
          className="items-end"
        />
      </View>
    </View>
  );
}
