import {SUNSPOT_PACKAGE_ID} from '../../dev/fakes/createFakeDevice';
import {MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {startSession, takeBreak, VIDEO} from '../support/sessions';

function subscribeScreen(packageId) {
  const harness = startSession({packageId});
  const listener = jest.fn();
  harness.getServices().subscribeWhileResumed(listener);
  return {...harness, listener};
}

test('screens are not notified while the Activity is not resumed', () => {
  const {device, getServices, listener} = subscribeScreen(VIDEO);

  device.advanceTime(10 * MINUTE_MS);
  device.tapTile();
  takeBreak(device, MINUTE_MS);
  getServices().settings.updateSettings({pace: 'strict'});

  expect(listener).not.toHaveBeenCalled();
});

test('screens are notified once on resume', () => {
  const {device, listener} = subscribeScreen(VIDEO);

  device.openApp(SUNSPOT_PACKAGE_ID);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('screens are notified of each tick while resumed', () => {
  const {device, listener} = subscribeScreen(SUNSPOT_PACKAGE_ID);

  device.advanceTime(10 * SECOND_MS);

  expect(listener).toHaveBeenCalledTimes(10);
});

test('a command is shown at once, even just after another update', () => {
  const {getServices, listener} = subscribeScreen(SUNSPOT_PACKAGE_ID);

  getServices().engine.startPause();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a throttled update that is due after the Activity has paused is dropped', () => {
  const {device, listener} = subscribeScreen(SUNSPOT_PACKAGE_ID);
  device.emitEvent('tick');

  device.openApp(VIDEO);
  device.advanceTime(SECOND_MS);
  jest.advanceTimersByTime(SECOND_MS);

  expect(listener).not.toHaveBeenCalled();
});
