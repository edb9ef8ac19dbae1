import {MINUTE_MS} from '../../src/constants/time';
import {forecastPace} from '../../src/engine/forecast';
import {getPace} from '../../src/engine/pace';
import {startSession} from '../support/sessions';

const forecastPreset = pace => forecastPace(getPace({pace}), 10);

test.each([
  ['gentle', 53],
  ['balanced', 31],
  ['strict', 16],
])('%s reaches totality in about %i min', (pace, totalityMin) => {
  expect(forecastPreset(pace).totalityMin).toBe(totalityMin);
});

test('the growth curve runs from 0 to totality', () => {
  const {growthCurve} = forecastPreset('balanced');

  expect(growthCurve[0]).toBe(0);
  expect(growthCurve[10]).toBeCloseTo(1, 5);
});

test('the clearing curve leaves 5% after the clear time', () => {
  const {clearingCurve} = forecastPreset('balanced');

  expect(clearingCurve[0]).toBe(1);
  expect(clearingCurve[10]).toBeCloseTo(0.05, 2);
});

test.each([
  ['from 40%', {coverage: 0.4}],
  [
    'across the start of bedtime',
    {startTime: '2027-01-11T22:50:00+01:00', isPro: true, settings: {bedtimeBoost: true}},
  ],
])('the forecast %s agrees with the engine to the nearest minute', (_name, options) => {
  const {device, getSnapshot} = startSession(options);
  const startMs = device.clockState.wallClockMs;
  const {totalityMin} = getSnapshot();

  device.advanceTime(40 * MINUTE_MS);

  expect(Math.round((getSnapshot().todayStat.darkestAt - startMs) / MINUTE_MS)).toBe(totalityMin);
});

test('the forecast during a pause counts from the end of the pause', () => {
  const {device, getSnapshot} = startSession();
  device.tapTile();
  const {totalityMin} = getSnapshot();

  device.advanceTime(5 * MINUTE_MS);

  expect(getSnapshot().totalityMin).toBe(totalityMin);
});

test('the forecast is 0 at totality', () => {
  expect(startSession({coverage: 1}).getSnapshot().totalityMin).toBe(0);
});
