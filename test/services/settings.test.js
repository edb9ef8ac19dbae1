import {DEFAULT_SETTINGS} from '../../src/constants/settings';
import {restartProcess} from '../support/sessions';
import {createHarness} from '../support/createHarness';

// The bounds are literals, so that a change to `SETTING_RANGES` fails here.
const RANGES = [
  ['customGrowMin', 10, 240, 1],
  ['customClearMin', 5, 120, 1],
  ['maxSizePct', 20, 100, 1],
  ['goalMin', 15, 720, 15],
  ['pausesPerDay', 1, 20, 1],
  ['pauseLenMin', 1, 30, 1],
];

const VALID_VALUES = [
  ...RANGES.flatMap(([name, min, max]) => [
    [name, min],
    [name, max],
  ]),
  ['goalMin', null],
  ['bedStart', '00:00'],
  ['bedEnd', '23:59'],
];

const INVALID_VALUES = [
  ...RANGES.flatMap(([name, min, max, step]) => [
    [name, min - step],
    [name, max + step],
    [name, min + 0.5],
  ]),
  ['goalMin', 20],
  ['goalMin', undefined],
  ['maxSizePct', NaN],
  ['maxSizePct', '70'],
  ['maxSizePct', null],
  ['bedStart', '24:00'],
  ['bedStart', '7:00'],
  ['bedEnd', '06:60'],
  ['pace', 'fast'],
  ['anchor', 'mc'],
  ['style', 'square'],
  ['appMode', 'chosen'],
  ['theme', 'sepia'],
  ['language', 'xx'],
  ['enabled', 1],
  ['unknownSetting', true],
];

test('a fresh install has the default settings', () => {
  const {getServices} = createHarness({isFreshInstall: true});

  expect(getServices().settings.getSnapshot()).toMatchObject({
    enabled: false,
    pace: 'balanced',
    customGrowMin: 45,
    customClearMin: 30,
    maxSizePct: 70,
    anchor: 'c',
    style: 'solid',
    drift: false,
    tapBlocking: false,
    bedtimeBoost: false,
    bedStart: '23:00',
    bedEnd: '06:00',
    appMode: 'exempt',
    goalMin: null,
    theme: 'system',
    language: 'system',
  });
});

test.each(VALID_VALUES)('%s accepts %p and keeps it after a restart', (name, value) => {
  const {device, getServices} = createHarness({isPro: true, settings: {goalMin: 60}});

  getServices().settings.updateSettings({[name]: value});
  restartProcess(device);

  expect(getServices().settings.getSnapshot()[name]).toBe(value);
});

test.each(INVALID_VALUES)('%s rejects %p by name and value, and stores nothing', (name, value) => {
  const {getServices, storage} = createHarness({isFreshInstall: true});
  const {updateSettings, getSnapshot} = getServices().settings;

  const updateWithInvalidValue = () => updateSettings({tapBlocking: true, [name]: value});

  expect(updateWithInvalidValue).toThrow(`Invalid ${name}: ${value}.`);
  expect(storage.getSettings()).toBeNull();
  expect(getSnapshot()).toEqual(DEFAULT_SETTINGS);
});
