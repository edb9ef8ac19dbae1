import {SECOND_MS} from '../../src/constants/time';
import {startSession} from '../support/sessions';

test.each([
  ['running', {}, {label: 'Active', isActive: true, opensApp: false}],
  ['hidden', {settings: {appMode: 'only'}}, {label: 'Active', isActive: true, opensApp: false}],
  [
    'out of pauses',
    {engineState: {pausesUsedToday: 3}},
    {label: 'No pauses left', isActive: false, opensApp: false},
  ],
  ['off', {settings: {enabled: false}}, {label: 'Sunspot off', isActive: false, opensApp: true}],
  [
    'refused by Android',
    {system: {isServiceStartRefused: true}},
    {label: 'Sunspot off', isActive: false, opensApp: true},
  ],
  [
    'without the overlay permission',
    {system: {permissions: {overlay: false}}},
    {label: 'Permission needed', isActive: false, opensApp: true},
  ],
])('%s: the stored tile has its label and action', (_name, options, expectedView) => {
  const {device} = startSession(options);

  expect(device.system.views.tile).toMatchObject({...expectedView, pauseEndElapsedMs: null});
});

test('paused: the label counts down', () => {
  const {device} = startSession();
  device.tapTile();

  device.advanceTime(48 * SECOND_MS);

  expect(device.getTileView().label).toBe('Paused 4:12');
});

test('paused: the countdown sends no further view', () => {
  const {device} = startSession();
  device.tapTile();
  const {tileUpdates} = device.counters;

  device.advanceTime(48 * SECOND_MS);

  expect(device.counters.tileUpdates).toBe(tileUpdates);
});

test('without the process, the tile shows off and opens the app', () => {
  const {device} = startSession();
  device.tapTile();

  device.killProcess();

  expect(device.getTileView()).toMatchObject({label: 'Sunspot off', opensApp: true});
});
