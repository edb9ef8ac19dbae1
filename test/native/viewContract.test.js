import {MINUTE_MS} from '../../src/constants/time';
import {createHarness} from '../support/createHarness';
import {listWhenConditions, loadKotlinParser} from './kotlinSource';
import {listViewMismatches} from './kotlinViewSchema';

const ACTION_BY_STATE = {
  running: device => device.advanceTime(MINUTE_MS),
  paused: device => device.tapTile(),
  'no pauses left': device => [1, 2, 3].forEach(() => device.tapTile()),
  'goal exceeded': device => device.advanceTime(20 * MINUTE_MS),
  'permission needed': device => device.setPermission('overlay', false),
};

/** Returns the views as they were sent to the bridge, before the fake device interprets them. */
function renderViews(stateName, settings = {goalMin: 15}) {
  const {device} = createHarness({settings, coverage: 0.3});
  device.unlockScreen();
  ACTION_BY_STATE[stateName](device);
  return device.system.views;
}

beforeAll(loadKotlinParser);

describe.each(Object.keys(ACTION_BY_STATE))('in the state "%s"', stateName => {
  test.each([
    ['notification', 'parseNotificationView'],
    ['tile', 'parseTileView'],
    ['widget', 'parseWidgetView'],
  ])('the %s view matches %s', (surface, parserName) => {
    expect(listViewMismatches(parserName, renderViews(stateName)[surface])).toEqual([]);
  });
});

test('the widget view without a goal matches parseWidgetView', () => {
  const {widget} = renderViews('running', {goalMin: null});

  expect(listViewMismatches('parseWidgetView', widget)).toEqual([]);
});

test.each(['solid', 'soft', 'corona'])('the %s overlay view matches parseOverlayView', style => {
  const {device} = createHarness({settings: {style}, isPro: true, coverage: 0.3});

  device.unlockScreen();

  expect(listViewMismatches('parseOverlayView', device.getOverlayView())).toEqual([]);
});

test('the recovery after a break matches parseOverlayRecovery', () => {
  const {device} = createHarness({coverage: 0.6});
  const playOverlayRecovery = jest.spyOn(device.bridge, 'playOverlayRecovery');

  device.advanceTime(10 * MINUTE_MS);
  device.unlockScreen();

  const [recovery] = playOverlayRecovery.mock.lastCall;
  expect(listViewMismatches('parseOverlayRecovery', recovery)).toEqual([]);
});

test('Kotlin handles exactly the notification action types that JavaScript sends', () => {
  const kotlinTypes = listWhenConditions('service/NotificationBuilder.kt', 'createActionIntent');

  const actions = Object.keys(ACTION_BY_STATE).flatMap(
    stateName => renderViews(stateName).notification.actions,
  );

  expect(new Set(actions.map(({type}) => type))).toEqual(new Set(kotlinTypes));
});
