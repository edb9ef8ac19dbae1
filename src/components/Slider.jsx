import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useLayoutSize} from '../hooks/useLayoutSize';
import {clamp} from '../utils/clamp';
import {createDragOrTapGesture} from '../utils/createDragGesture';
import {Adjustable} from './Adjustable';
import {Stepper} from './Stepper';

const THUMB_SIZE = 28;

/** Calls `onDrag` while the finger moves, and `onChange` once for the value to keep. */
export function Slider({label, value, valueText, range, onDrag, onChange}) {
  const {min, max, step} = range;
  const [{width}, onLayout] = useLayoutSize();
  const travel = Math.max(1, width - THUMB_SIZE);
  const thumbOffset = ((value - min) / (max - min)) * travel;

  function getValueAt({x}) {
    const exactValue = min + ((x - THUMB_SIZE / 2) / travel) * (max - min);
    return clamp(Math.round(exactValue / step) * step, min, max);
  }

  const stepValue = direction => onChange(clamp(value + direction * step, min, max));
  const gesture = createDragOrTapGesture({
    testId: label,
    onDrag: event => onDrag(getValueAt(event)),
    onRelease: event => onChange(getValueAt(event)),
  });

  return (
    <Stepper label={label} isAtMin={value === min} isAtMax={value === max} onStep={stepValue}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Adjustable
          label={label}
          valueText={valueText}
          onStep={stepValue}
          onLayout={onLayout}
          className="h-12 justify-center"
        >
          <View className="h-2 rounded-full bg-surfaceMuted">
            <View
              className="h-2 rounded-full bg-primary"
              style={{width: thumbOffset + THUMB_SIZE / 2}}
            />
          </View>
          <View
            className="absolute rounded-full border-4 border-primary bg-surface"
            style={{left: thumbOffset, width: THUMB_SIZE, height: THUMB_SIZE}}
          />
        </Adjustable>
      </GestureDetector>
    </Stepper>
  );
}
