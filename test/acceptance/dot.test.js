import {MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {EXEMPT_MAPS_RULES, MAPS, startSession, VIDEO} from '../support/sessions';

test('check 2: a 50 s session counts as an unlock and nothing else', () => {
  const {device, getSnapshot} = startSession();

  device.advanceTime(50 * SECOND_MS);
  device.lockScreen();

  expect(getSnapshot()).toMatchObject({coverage: 0, todayStat: {unlocks: 1, screenSec: 0}});
});

test('check 3: 10 min in a non-exempt app shows the dot at the anchor with coverage 0.22 to 0.26', () => {
  const {device, getSnapshot} = startSession();

  device.advanceTime(10 * MINUTE_MS);

  expect(getSnapshot().coverage).toBeGreaterThanOrEqual(0.22);
  expect(getSnapshot().coverage).toBeLessThanOrEqual(0.26);
  expect(device.getOverlayView()).toMatchObject({centerXPx: 540, centerYPx: 1200, diameterPx: 179});
});

test('check 4: a 10 min break takes coverage from 0.6 to 0.22', () => {
  const {device, getSnapshot} = startSession({coverage: 0.6});

  device.lockScreen();
  device.advanceTime(10 * MINUTE_MS);
  device.unlockScreen();

  expect(getSnapshot().coverage).toBeCloseTo(0.22, 2);
});

test('check 5: an exempt app hides the dot and holds coverage at 0.3', () => {
  const {device, getSnapshot} = startSession({
    coverage: 0.3,
    appRules: EXEMPT_MAPS_RULES,
  });

  device.openApp(MAPS);
  device.advanceTime(5 * MINUTE_MS);
  const viewInMaps = device.getOverlayView();
  device.openApp(VIDEO);

  expect(viewInMaps).toBeNull();
  expect(getSnapshot()).toMatchObject({status: 'active', coverage: 0.3});
});

test('check 7: the tile starts the third pause and then shows "No pauses left"', () => {
  const {device, getSnapshot} = startSession({engineState: {pausesUsedToday: 2}});

  device.tapTile();
  const firstLabel = device.getTileView().label;
  device.advanceTime(5 * MINUTE_MS);
  device.tapTile();

  expect(firstLabel).toBe('Paused 5:00');
  expect(device.getTileView().label).toBe('No pauses left');
  expect(getSnapshot().status).toBe('active');
});

test('check 8: with tap blocking off, the overlay passes touches through', () => {
  const {device} = startSession({coverage: 0.8, settings: {tapBlocking: false}});

  expect(device.getOverlayView()).toMatchObject({isTapBlocking: false, alpha: 0.8});
});

test('check 9: at totality the dot stays full size and the phone stays usable', () => {
  const {device, getSnapshot} = startSession();

  device.advanceTime(90 * MINUTE_MS);

  expect(getSnapshot()).toMatchObject({status: 'active', coverage: 1});
  expect(device.getOverlayView()).toMatchObject({diameterPx: 756, isTapBlocking: false});
});
