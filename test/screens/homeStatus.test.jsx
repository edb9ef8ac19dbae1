import {screen} from '@testing-library/react-native';
import {MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {renderApp} from '../support/renderApp';
import {createPermissionsWithout, createRules} from '../support/uiFixtures';
import {advanceTime, pressButton, pressControl, runAction} from '../support/userActions';

test('when off, Home says so and the switch is off', async () => {
  await renderApp({settings: {enabled: false}});

  expect(screen.getByText('Off')).toBeVisible();
  expect(screen.getByRole('switch', {name: 'Show the dot'})).not.toBeChecked();
});

test('Start runs the dot', async () => {
  const {device} = await renderApp({settings: {enabled: false}});

  await pressButton('Start');

  expect(screen.getByText('Running')).toBeVisible();
  expect(device.getNotificationView().title).toBe('Running · 0%');
});

test('the master switch stops the dot', async () => {
  const {device} = await renderApp();

  await pressControl('switch', 'Show the dot');

  expect(screen.getByText('Off')).toBeVisible();
  expect(device.getNotificationView()).toBeNull();
});

test('TalkBack announces a change of status', async () => {
  await renderApp();

  expect(screen.getByText('Running')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('during grace, Home says when and where the dot will appear', async () => {
  const {device} = await renderApp({settings: {anchor: 'tr'}});

  await advanceTime(device, 15 * SECOND_MS);

  expect(screen.getByText('Appears over other apps in 0:45 · Top right')).toBeVisible();
});

test('during grace with a dot, Home says when it grows again', async () => {
  await renderApp({coverage: 0.3});

  expect(screen.getByText('Quick check · grows again in 1:00')).toBeVisible();
});

test('while running, Home shows the coverage over the credited sun', async () => {
  const {device} = await renderApp();

  await advanceTime(device, 10 * MINUTE_MS);

  expect(screen.getByRole('img', {name: 'The dot is at 24% of its full size'})).toBeVisible();
  expect(screen.getByText('Full in about 21 min · Balanced')).toBeVisible();
  expect(screen.getByText('Sun: NASA/SDO and the AIA science team')).toBeVisible();
});

test('at totality, Home says how long a break clears the dot', async () => {
  await renderApp({coverage: 1});

  expect(screen.getByText('Totality · almost gone after a 30 min break')).toBeVisible();
});

test('a pause leads with its countdown and the held coverage', async () => {
  const {device} = await renderApp({coverage: 0.42});

  await pressButton(/Pause 5 min/);
  await advanceTime(device, 48 * SECOND_MS);

  expect(screen.getByText('Paused')).toBeVisible();
  expect(screen.getByText('4:12')).toBeVisible();
  expect(screen.getByText('Held at 42%')).toBeVisible();
});

test('a second pause extends the first and uses one more', async () => {
  await renderApp();
  await pressButton('Pause 5 min · 3 left');

  await pressButton('Add 5 min · 2 left');

  expect(screen.getByText('10:00')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Add 5 min · 1 left'})).toBeEnabled();
});

test('"Resume now" ends the pause and refunds nothing', async () => {
  await renderApp();
  await pressButton(/Pause 5 min/);

  await pressButton('Resume now');

  expect(screen.getByText('Running')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Pause 5 min · 2 left'})).toBeEnabled();
});

test('with the allowance used up, the pause button is disabled', async () => {
  await renderApp({engineState: {pausesUsedToday: 3}});

  expect(screen.getByRole('button', {name: 'No pauses left'})).toBeDisabled();
});

test('in "only chosen" mode, Home says that the dot is hidden', async () => {
  await renderApp({settings: {appMode: 'only'}, appRules: createRules('chosen', ['Video'])});

  expect(screen.getByText('Hidden')).toBeVisible();
  expect(screen.getByText('The dot shows and grows only in your chosen apps.')).toBeVisible();
});

test('during a call, Home says why the dot is hidden', async () => {
  const {device} = await renderApp();

  await runAction(() => device.setCallType('voip'));

  expect(screen.getByText('The dot stays away during calls.')).toBeVisible();
});

test('without the overlay permission, Fix opens its setting', async () => {
  const {device} = await renderApp({system: {permissions: createPermissionsWithout('overlay')}});

  await pressButton('Fix');

  expect(screen.getByText('Permission needed')).toBeVisible();
  expect(device.system.openedSettings).toBe('overlay');
});

describe('when Android refuses to start the service', () => {
  async function renderRefusedStart() {
    const app = await renderApp({system: {isServiceStartRefused: true}});
    await advanceTime(app.device, 10 * SECOND_MS);
    return app;
  }

  test('Home says that the dot is not running', async () => {
    await renderRefusedStart();

    expect(screen.getByText('Not running')).toBeVisible();
  });

  test('Fix starts it again', async () => {
    const {device} = await renderRefusedStart();
    device.system.isServiceStartRefused = false;

    await pressButton('Fix');

    expect(screen.getByText('Running')).toBeVisible();
  });
});

test.each([
  [true, 'Bedtime boost until 06:00'],
  [false, 'Bedtime boost until 6:00 AM'],
])('with is24HourFormat %s, bedtime shows "%s"', async (is24HourFormat, expectedText) => {
  await renderApp({
    startTime: '2027-01-11T23:30:00+01:00',
    isPro: true,
    settings: {bedtimeBoost: true},
    system: {is24HourFormat},
  });

  expect(screen.getByText(expectedText)).toBeVisible();
});
