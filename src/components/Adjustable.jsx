import {View} from 'react-native';

const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** A view that TalkBack adjusts by swiping. `onStep` receives 1 or -1. */
export function Adjustable({label, valueText, onStep, ...props}) {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      // The gesture detector needs a native view, which Android would otherwise optimise away.
      collapsable={false}
      {...props}
    />
  );
}
