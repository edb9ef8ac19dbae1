import {MINUTE_MS} from '../../src/constants/time';
import {decayCoverage} from '../../src/engine/decay';
import {EXEMPT_MAPS_RULES, MAPS, startSession, takeBreak} from '../support/sessions';

test.each([
  ['gentle', 20],
  ['balanced', 30],
  ['strict', 45],
  ['custom', 120],
])('%s clears with a time constant of a third of %i min', (pace, clearMin) => {
  const settings = {pace, customClearMin: 120};
  const {device, getSnapshot} = startSession({isPro: true, settings, coverage: 0.8});

  takeBreak(device, 12 * MINUTE_MS);

  expect(getSnapshot().coverage).toBeCloseTo(0.8 * Math.exp(-12 / (clearMin / 3)), 10);
});

test.each([
  [0.0051, 0.0051],
  [0.0049, 0],
])('a result of %d becomes %d', (result, expectedCoverage) => {
  const coverage = decayCoverage({coverage: result * Math.E, breakMs: MINUTE_MS, clearMin: 3});

  expect(coverage).toBeCloseTo(expectedCoverage, 10);
});

test('coverage clears when the screen turns off in an exempt app', () => {
  const {device, getSnapshot} = startSession({
    appRules: EXEMPT_MAPS_RULES,
    packageId: MAPS,
    coverage: 0.6,
  });

  takeBreak(device, 10 * MINUTE_MS);

  expect(getSnapshot().coverage).toBeCloseTo(0.6 / Math.E, 10);
});

test('with the screen off, clearing starts when the pause ends', () => {
  const {device, getSnapshot} = startSession({coverage: 0.6});

  device.tapTile();
  takeBreak(device, 15 * MINUTE_MS);

  expect(getSnapshot().coverage).toBeCloseTo(0.6 / Math.E, 10);
});
