import {MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {startSession} from '../support/sessions';

test('a new date is saved at its first tick', () => {
  const {device, storage} = startSession({startTime: '2027-01-11T23:58:30+01:00'});

  device.advanceTime(95 * SECOND_MS);

  expect(storage.getEngineState().todayDate).toBe('2027-01-12');
});

test('the end of a pause is saved at once', () => {
  const {device, storage} = startSession();
  device.tapTile();

  device.advanceTime(5 * MINUTE_MS);

  expect(storage.getEngineState().pausedUntil).toBeNull();
});

test('"Resume now" on the lock screen is saved at once', () => {
  const {device, storage} = startSession();
  device.tapTile();
  device.lockScreen();

  device.tapNotificationAction('resume');

  expect(storage.getEngineState().pausedUntil).toBeNull();
});
