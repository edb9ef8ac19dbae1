import {MINUTE_MS} from '../../src/constants/time';
import {startSession} from '../support/sessions';

test('running: shows the coverage and offers a pause', () => {
  const {device} = startSession({coverage: 0.42});

  expect(device.getNotificationView()).toEqual({
    title: 'Running · 42%',
    text: '3 pauses left today',
    channelName: 'Status and pause',
    pauseEndElapsedMs: null,
    actions: [{type: 'pause', label: 'Pause 5 min', isEnabled: true}],
  });
});

test('paused: counts down, and offers to resume or extend', () => {
  const {device} = startSession({coverage: 0.42, engineState: {pausesUsedToday: 1}});

  device.tapNotificationAction('pause');

  expect(device.getNotificationView()).toMatchObject({
    title: 'Paused · 42%',
    text: '1 pause left today',
    pauseEndElapsedMs: device.clockState.elapsedMs + 5 * MINUTE_MS,
    actions: [
      {type: 'resume', label: 'Resume now', isEnabled: true},
      {type: 'pause', label: 'Add 5 min', isEnabled: true},
    ],
  });
});

test('no pauses left: disables the action', () => {
  const {device} = startSession({engineState: {pausesUsedToday: 3}});

  expect(device.getNotificationView()).toMatchObject({
    text: 'No pauses left until midnight',
    actions: [{type: 'pause', label: 'No pauses left', isEnabled: false}],
  });
});

test('overlay revoked: shows "Permission needed" with a fix action and no countdown', () => {
  const {device} = startSession();
  device.tapTile();

  device.setPermission('overlay', false);

  expect(device.getNotificationView()).toMatchObject({
    title: 'Permission needed',
    pauseEndElapsedMs: null,
    actions: [{type: 'fix', label: 'Fix', isEnabled: true}],
  });
});

test('the action follows a change of the pause length', () => {
  const {device, getServices} = startSession({isPro: true});

  getServices().settings.updateSettings({pauseLenMin: 30});

  expect(device.getNotificationView().actions[0].label).toBe('Pause 30 min');
});

test('switching off removes it', () => {
  const {device, getServices} = startSession();

  getServices().settings.updateSettings({enabled: false});

  expect(device.getNotificationView()).toBeNull();
});

test('it is not sent again while nothing on it changes', () => {
  const {device} = startSession({coverage: 1});
  const {notificationUpdates} = device.counters;

  device.advanceTime(10 * MINUTE_MS);

  expect(device.counters.notificationUpdates).toBe(notificationUpdates);
});
