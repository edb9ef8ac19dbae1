import {MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {EXEMPT_MAPS_RULES, MAPS, startSession, takeBreak, VIDEO} from '../support/sessions';

/** The growth formula summed in steps of 100 ms, independently of the engine's closed form. */
function sumGrowth({growMin = 45, startMin = 1, endMin}) {
  let coverage = 0;
  for (let step = startMin * 600; step < endMin * 600; step += 1) {
    const sessionMin = (step + 0.5) / 600;
    coverage += (0.1 / (growMin * 60)) * (1 + Math.min(sessionMin / 30, 1));
  }
  return coverage;
}

describe('growth', () => {
  test.each([
    {pace: 'gentle', growMin: 90, endMin: 10},
    {pace: 'balanced', growMin: 45, endMin: 10},
    {pace: 'strict', growMin: 20, endMin: 10},
    {pace: 'gentle', growMin: 90, endMin: 45},
    {pace: 'custom', growMin: 240, endMin: 100},
  ])('$pace follows the formula with G = $growMin for $endMin min', ({pace, growMin, endMin}) => {
    const {device, getSnapshot} = startSession({isPro: true, settings: {pace, customGrowMin: 240}});

    device.advanceTime(endMin * MINUTE_MS);

    expect(getSnapshot().coverage).toBeCloseTo(sumGrowth({growMin, endMin}), 8);
  });

  test('hidden time counts toward the session length that speeds growth up', () => {
    const {device, getSnapshot} = startSession({appRules: EXEMPT_MAPS_RULES, packageId: MAPS});

    device.advanceTime(20 * MINUTE_MS);
    device.openApp(VIDEO);
    device.advanceTime(5 * MINUTE_MS);

    expect(getSnapshot().coverage).toBeCloseTo(sumGrowth({startMin: 20, endMin: 25}), 8);
  });

  test('growth starts again at the moment a pause expires, at the rate of the whole session', () => {
    const {device, getSnapshot} = startSession();

    device.tapTile();
    device.advanceTime(8 * MINUTE_MS);

    expect(getSnapshot().coverage).toBeCloseTo(sumGrowth({startMin: 5, endMin: 8}), 8);
  });

  test('a change of pace applies only to the time after it', () => {
    const {device, getServices, getSnapshot} = startSession();

    device.advanceTime(5.125 * MINUTE_MS);
    getServices().settings.updateSettings({pace: 'strict'});
    device.advanceTime(5 * MINUTE_MS);

    const expectedCoverage =
      sumGrowth({endMin: 5.125}) + sumGrowth({growMin: 20, startMin: 5.125, endMin: 10.125});
    expect(getSnapshot().coverage).toBeCloseTo(expectedCoverage, 8);
  });
});

describe('grace', () => {
  test('existing coverage stays visible and unchanged', () => {
    const {device, getSnapshot} = startSession({coverage: 0.5});

    device.advanceTime(MINUTE_MS);

    expect(getSnapshot().coverage).toBe(0.5);
    expect(device.getOverlayView().diameterPx).toBe(378);
  });

  test.each([
    [60_000, 0],
    [60_001, 60],
    [90_000, 90],
  ])('a session of %i ms adds %i s of screen time', (sessionMs, screenSec) => {
    const {device, getSnapshot} = startSession();

    device.advanceTime(sessionMs);
    device.lockScreen();

    expect(getSnapshot().todayStat).toMatchObject({screenSec, unlocks: 1});
  });

  test('each unlock starts a new grace period', () => {
    const {device, getSnapshot} = startSession();
    device.advanceTime(10 * MINUTE_MS);

    takeBreak(device, SECOND_MS);
    device.advanceTime(20 * SECOND_MS);

    expect(getSnapshot().graceRemainingSec).toBe(40);
  });

  test('pressing Start begins a session but is not an unlock', () => {
    const {device, getServices, getSnapshot} = startSession({settings: {enabled: false}});

    getServices().settings.updateSettings({enabled: true});
    device.advanceTime(2 * MINUTE_MS);

    expect(getSnapshot().todayStat).toMatchObject({screenSec: 120, unlocks: 0});
  });
});

describe('bedtime boost', () => {
  const startBedtimeSession = (time, settings) =>
    startSession({
      startTime: `2027-01-11T${time}+01:00`,
      isPro: true,
      settings: {bedtimeBoost: true, ...settings},
    });

  test.each([
    ['22:59:59', '23:00', '06:00', false],
    ['23:00:00', '23:00', '06:00', true],
    ['00:00:00', '23:00', '06:00', true],
    ['05:59:59', '23:00', '06:00', true],
    ['06:00:00', '23:00', '06:00', false],
    ['00:59:59', '01:00', '03:00', false],
    ['01:00:00', '01:00', '03:00', true],
    ['03:00:00', '01:00', '03:00', false],
    ['23:00:00', '23:00', '23:00', false],
  ])('at %s, a window of %s to %s is active: %s', (time, bedStart, bedEnd, isActive) => {
    const {getSnapshot} = startBedtimeSession(time, {bedStart, bedEnd});

    expect(getSnapshot().isBedtimeBoostActive).toBe(isActive);
  });

  test.each([
    ['22:55:00', 1, 1.5],
    ['23:55:00', 1.5, 1.5],
    ['05:55:00', 1.5, 1],
  ])('from %s, 5 min grow at %d times and the next 5 at %d times', (time, first, second) => {
    const {device, getSnapshot} = startBedtimeSession(time);

    device.advanceTime(10 * MINUTE_MS);

    const expectedCoverage =
      first * sumGrowth({endMin: 5}) + second * sumGrowth({startMin: 5, endMin: 10});
    expect(getSnapshot().coverage).toBeCloseTo(expectedCoverage, 8);
  });
});
