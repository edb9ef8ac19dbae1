import {DEFAULT_SETTINGS} from '../../src/constants/settings';
import {MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {getDotGeometry} from '../../src/engine/geometry';
import {startSession} from '../support/sessions';

function getGeometry({coverage, driftX = 0, driftY = 0, ...settings}) {
  const display = {widthPx: 1080, heightPx: 2400};
  return getDotGeometry({coverage, driftX, driftY}, {...DEFAULT_SETTINGS, ...settings}, display);
}

test.each([
  [0, 100, 0],
  [0.5, 70, 378],
  [1, 20, 216],
  [1, 100, 1080],
])('coverage %d at size %i has a diameter of %i px', (coverage, maxSizePct, diameterPx) => {
  expect(getGeometry({coverage, maxSizePct}).diameterPx).toBe(diameterPx);
});

test.each([
  ['tl', 180, 400],
  ['tc', 540, 400],
  ['tr', 900, 400],
  ['ml', 180, 1200],
  ['c', 540, 1200],
  ['mr', 900, 1200],
  ['bl', 180, 2000],
  ['bc', 540, 2000],
  ['br', 900, 2000],
])('anchor %s is at %i, %i', (anchor, centerXPx, centerYPx) => {
  expect(getGeometry({coverage: 0.1, anchor})).toMatchObject({centerXPx, centerYPx});
});

test('the centre moves inward to keep a large dot on screen', () => {
  const geometry = getGeometry({coverage: 1, maxSizePct: 100, anchor: 'tl'});

  expect(geometry).toEqual({centerXPx: 540, centerYPx: 540, diameterPx: 1080});
});

describe('drift', () => {
  /** Returns the overlay's centre at each second of 20 min, which is more than one full path. */
  function sampleCenters() {
    const {device} = startSession({isPro: true, coverage: 0.5, settings: {drift: true}});
    return Array.from({length: 1200}, () => {
      device.advanceTime(SECOND_MS);
      return device.getOverlayView();
    });
  }

  const getDistancePx = (first, second) =>
    Math.hypot(first.centerXPx - second.centerXPx, first.centerYPx - second.centerYPx);

  test('reaches 15% of the screen width from the anchor, and no further', () => {
    const anchor = {centerXPx: 540, centerYPx: 1200};

    const maxDistancePx = Math.max(...sampleCenters().map(view => getDistancePx(view, anchor)));

    expect(maxDistancePx).toBeGreaterThan(161);
    expect(maxDistancePx).toBeLessThanOrEqual(162);
  });

  test('moves at no more than 2 px/s', () => {
    const centers = sampleCenters();

    const stepsPx = centers.slice(1).map((view, index) => getDistancePx(view, centers[index]));

    expect(Math.max(...stepsPx)).toBeLessThanOrEqual(2);
  });

  test.each([
    ['a pause', device => device.tapTile()],
    ['a call', device => device.setCallType('voip')],
  ])('stops during %s', (_name, hideDot) => {
    const {device, getSnapshot} = startSession({isPro: true, settings: {drift: true}});
    device.advanceTime(2 * MINUTE_MS);
    hideDot(device);
    const {driftX, driftY} = getSnapshot();

    device.advanceTime(4 * MINUTE_MS);

    expect(getSnapshot()).toMatchObject({driftX, driftY});
  });

  test('a stored offset is ignored while drift is off', () => {
    const geometry = getGeometry({coverage: 0.1, driftX: 0.1, driftY: 0.1, drift: false});

    expect(geometry).toMatchObject({centerXPx: 540, centerYPx: 1200});
  });
});
