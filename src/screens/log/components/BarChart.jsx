import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Line, Path, Rect} from 'react-native-svg';
import {Adjustable} from '../../../components/Adjustable';
import {ANIMATION_DURATION_MS} from '../../../constants/theme';
import {useSettings} from '../../../context/ServicesContext';
import {useTheme} from '../../../context/ThemeContext';
import {useTranslator} from '../../../context/TranslatorContext';
import {useEasedValue} from '../../../hooks/useEasedValue';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {clamp} from '../../../utils/clamp';
import {createDragOrTapGesture} from '../../../utils/createDragGesture';
import {createChartLayout} from '../chartLayout';
import {SelectionLabel, ValueAxis} from './ChartLabels';
import {DateAxis} from './DateAxis';

const HEIGHT = 150;
const MAX_BAR_RADIUS = 8;

function Bars({layout}) {
  const {colors} = useTheme();
  const growth = useEasedValue(1, {durationMs: ANIMATION_DURATION_MS.chart, initialValue: 0});
  const growthStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (HEIGHT * (1 - growth.get())) / 2}, {scaleY: growth.get()}],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, growthStyle]}>
      <Svg width="100%" height={HEIGHT}>
        {layout.bars.map(({date, dayStat, x, y, height}) => (
          <Rect
            key={date}
            x={x}
            y={y}
            width={layout.barWidth}
            height={height}
            rx={Math.min(MAX_BAR_RADIUS, layout.barWidth / 2, height / 2)}
            fill={dayStat === null ? colors.border : colors.chart}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

/** A tap or drag selects the nearest bar, so bars too thin to touch are still selectable. */
export function BarChart({summary, selectedIndex, selectedText, onSelect}) {
  const {t} = useTranslator();
  const {colors} = useTheme();
  const {goalMin} = useSettings();
  const [{width}, onLayout] = useLayoutSize();
  const {dates, dayStats} = summary;
  const layout = createChartLayout({
    dates,
    dayStats,
    currentGoalMin: goalMin,
    width,
    height: HEIGHT,
  });

  const selectIndex = index => onSelect(clamp(index, 0, dates.length - 1));
  const selectBarAt = ({x}) => selectIndex(Math.floor(x / layout.slotWidth));
  const gesture = createDragOrTapGesture({
    testId: 'barChart',
    onDrag: selectBarAt,
    onRelease: selectBarAt,
  });
  const selectedX = (selectedIndex + 0.5) * layout.slotWidth;
  const scaleY = layout.getY(layout.scaleMin);

  return (
    <>
      <SelectionLabel
        text={selectedText}
        position={(selectedIndex + 0.5) / dates.length}
        chartWidth={width}
      />
      <View className="flex-row">
        <View className="flex-1 gap-1.5">
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <Adjustable
              label={t('log.chart')}
              valueText={selectedText}
              onStep={direction => selectIndex(selectedIndex + direction)}
              onLayout={onLayout}
            >
              <Svg width="100%" height={HEIGHT}>
                <Line x1={0} x2={width} y1={scaleY} y2={scaleY} stroke={colors.border} />
                <Line
                  x1={selectedX}
                  x2={selectedX}
                  y1={0}
                  y2={HEIGHT - 2}
                  stroke={colors.text}
                  strokeWidth={1.5}
                />
              </Svg>
              <Bars layout={layout} />
              <View className="absolute inset-0">
                <Svg width="100%" height={HEIGHT}>
                  <Path
                    d={layout.goalPath}
                    fill="none"
                    stroke={colors.text}
                    strokeOpacity={0.7}
                    strokeDasharray={[4, 3]}
                  />
                </Svg>
              </View>
            </Adjustable>
          </GestureDetector>
          <DateAxis dates={dates} selectedIndex={selectedIndex} />
        </View>
        <ValueAxis layout={layout} goalMin={goalMin} />
      </View>
    </>
  );
}
