import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {flushPromises} from './flushPromises';

/** Runs `action`, then every render and promise callback that follows from it. */
export async function runAction(action) {
  await act(async () => {
    action();
  });
  await act(flushPromises);
}

/** Returns the open modal, or undefined. Android sends it every touch and the back gesture. */
export function findOpenModal() {
  return screen.UNSAFE_root.findAll(({type}) => type === 'Modal')[0];
}

export function pressControl(role, name) {
  const control = within(findOpenModal() ?? screen.root).getByRole(role, {name});
  return runAction(() => fireEvent.press(control));
}

export const pressButton = name => pressControl('button', name);
export const openTab = name => pressControl('tab', name);

export async function pressButtons(names) {
  for (const name of names) await pressButton(name);
}

/** Opens the Settings tab, then the row named `rowName`. */
export async function openSetting(rowName) {
  await openTab('Settings');
  await pressButton(rowName);
}

export function typeSearchQuery(query) {
  return runAction(() => fireEvent.changeText(screen.getByRole('searchbox'), query));
}

/** Advances the device's clock, which delivers the engine's ticks. */
export function advanceTime(device, durationMs) {
  return runAction(() => device.advanceTime(durationMs));
}

/** Advances JavaScript's timers, which run animations and timeouts. */
export function advanceTimers(durationMs) {
  return runAction(() => jest.advanceTimersByTime(durationMs));
}

export function performBackGesture() {
  const modal = findOpenModal();
  return runAction(() =>
    modal ? fireEvent(modal, 'requestClose') : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

/** Sends TalkBack's `increment` or `decrement` to the adjustable control named `name`. */
export function adjustControl(name, actionName) {
  const control = screen.getByRole('adjustable', {name});
  return runAction(() => fireEvent(control, 'accessibilityAction', {nativeEvent: {actionName}}));
}

/** Jest has no layout pass, so a test supplies the size that Android would report. */
export function reportLayout(element, layout) {
  return runAction(() => fireEvent(element, 'layout', {nativeEvent: {layout}, persist() {}}));
}

/** Drags through `points` (`{x, y}` within the view) and releases at the last one. */
export function dragThrough(gestureTestId, points) {
  const events = [
    {state: State.BEGAN, ...points[0]},
    {state: State.ACTIVE, ...points[0]},
    ...points.map(point => ({state: State.ACTIVE, ...point})),
    {state: State.END, ...points.at(-1)},
  ];
  return runAction(() => fireGestureHandler(getByGestureTestId(gestureTestId), events));
}

export function tapAt(gestureTestId, point) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map(state => ({state, ...point}));
  return runAction(() => fireGestureHandler(getByGestureTestId(`${gestureTestId} tap`), events));
}
