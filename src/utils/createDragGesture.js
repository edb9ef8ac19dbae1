import {Gesture} from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 12;

/** A drag that starts horizontally. A vertical swipe is left to the enclosing scroll view. */
export function createDragGesture({testId, onDrag, onRelease}) {
  return Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onUpdate(onDrag)
    .onEnd(onRelease);
}

/** A drag, or a tap that counts as a release at that point. */
export function createDragOrTapGesture({testId, onDrag, onRelease}) {
  const tapGesture = Gesture.Tap()
    .withTestId(`${testId} tap`)
    .runOnJS(true)
    .maxDistance(SCROLL_DISTANCE)
    .onStart(onRelease);
  return Gesture.Race(createDragGesture({testId, onDrag, onRelease}), tapGesture);
}
