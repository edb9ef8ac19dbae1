import {StyleSheet, View} from 'react-native';
import Svg, {Line, Polygon, Polyline} from 'react-native-svg';
import {ILLUSTRATION_COLORS} from '../../constants/theme';
import {useTheme} from '../../context/ThemeContext';
import {useTranslator} from '../../context/TranslatorContext';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {AppText} from '../AppText';

const STROKE_WIDTH = 2.5;

function Curve({values, startX, endX, baselineY, color}) {
  const points = values
    .map((coverage, index) => {
      const x = startX + ((endX - startX) * index) / (values.length - 1);
      return `${x},${baselineY - coverage * (baselineY - STROKE_WIDTH)}`;
    })
    .join(' ');
  return (
    <>
      <Polygon
        points={`${startX},${baselineY} ${points} ${endX},${baselineY}`}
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

/** Coverage over one session and one break, in the height that its parent leaves free. */
export function PaceCurve({forecast}) {
  const {t, formatMinutes} = useTranslator();
  const {colors} = useTheme();
  const [{width, height}, onLayout] = useLayoutSize();
  const {totalityMin, clearMin, growthCurve, clearingCurve} = forecast;
  const baselineY = height - STROKE_WIDTH;
  const endX = width - STROKE_WIDTH;
  const peakX = STROKE_WIDTH + ((endX - STROKE_WIDTH) * totalityMin) / (totalityMin + clearMin);

  return (
    <View aria-hidden className="mt-2.5 flex-1 gap-1">
      <View className="flex-1" onLayout={onLayout}>
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={colors.border} />
          <Curve
            values={clearingCurve}
            startX={peakX}
            endX={endX}
            baselineY={baselineY}
            color={ILLUSTRATION_COLORS.clearing}
          />
          <Curve
            values={growthCurve}
            startX={STROKE_WIDTH}
            endX={peakX}
            baselineY={baselineY}
            color={colors.chart}
          />
        </Svg>
      </View>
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
