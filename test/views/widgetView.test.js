import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {CHAT, EXEMPT_MAPS_RULES, startSession, VIDEO} from '../support/sessions';

const startDay = ({screenMin, goalMin, ...options}) =>
  startSession({
    settings: {goalMin},
    dayStats: [{date: '2027-01-11', screenSec: screenMin * 60, goalMin}],
    ...options,
  });

test('with a goal: shows screen time, progress and coverage', () => {
  const {device} = startDay({screenMin: 90, goalMin: 120, coverage: 0.42});

  expect(device.getWidgetView()).toMatchObject({
    title: 'Today',
    screenTimeText: '1h 30m',
    goalText: 'of 2h goal',
    coverageText: 'Dot at 42%',
    goalProgress: 0.75,
    overflowProgress: 0,
    coverage: 0.42,
    contentDescription: 'Today, 1h 30m, of 2h goal, Dot at 42%',
  });
});

test('without a goal: has no ring', () => {
  const {device} = startDay({screenMin: 90, goalMin: null});

  expect(device.getWidgetView()).toMatchObject({goalText: 'No daily goal', goalProgress: null});
});

test('goal exceeded: states the excess and draws the overflow', () => {
  const {device} = startSession({settings: {goalMin: 60}});

  device.advanceTime(75 * MINUTE_MS);

  expect(device.getWidgetView()).toMatchObject({
    goalText: '15 min over 1h',
    goalProgress: 1,
    overflowProgress: 0.25,
  });
});

test.each([
  ['The dot is off', ({getServices}) => getServices().settings.updateSettings({enabled: false})],
  ['The dot is off', ({device}) => device.stopService()],
  ['Permission needed', ({device}) => device.setPermission('overlay', false)],
])('not tracking (%#): shows "%s" and draws no dot', (coverageText, stopTracking) => {
  const harness = startSession({coverage: 0.8});

  stopTracking(harness);

  expect(harness.device.getWidgetView()).toMatchObject({coverageText, coverage: 0});
});

test('after midnight without a process, shows an empty day', () => {
  const {device} = startDay({screenMin: 90, goalMin: 120, coverage: 0.42});

  device.killProcess();
  device.advanceTime(12 * HOUR_MS);

  expect(device.getWidgetView()).toMatchObject({
    screenTimeText: '0 min',
    goalText: 'of 2h goal',
    goalProgress: 0,
    coverage: 0,
  });
});

test('is refreshed within each minute of use', () => {
  const {device} = startSession();

  const texts = [65, 55, 60].map(durationSec => {
    device.advanceTime(durationSec * SECOND_MS);
    return device.getWidgetView().screenTimeText;
  });

  expect(texts).toEqual(['1 min', '2 min', '3 min']);
});

test('app switches do not refresh it more than once a minute', () => {
  const {device} = startSession({appRules: EXEMPT_MAPS_RULES});
  device.advanceTime(2 * MINUTE_MS);
  const {widgetUpdates} = device.counters;

  for (let switchIndex = 0; switchIndex < 60; switchIndex += 1) {
    device.advanceTime(10 * SECOND_MS);
    device.openApp(switchIndex % 2 === 0 ? CHAT : VIDEO);
  }

  expect(device.counters.widgetUpdates - widgetUpdates).toBe(10);
});
