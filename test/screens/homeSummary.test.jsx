import {screen} from '@testing-library/react-native';
import {MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {renderApp} from '../support/renderApp';
import {takeBreak} from '../support/sessions';
import {createPermissionsWithout, createRules, TODAY_DATE} from '../support/uiFixtures';
import {pressButton, runAction} from '../support/userActions';

const TODAY_STAT = {
  date: TODAY_DATE,
  screenSec: 92 * 60,
  unlocks: 37,
  longestBreakSec: 130 * 60,
  darkestCoverage: 0.64,
  darkestAt: Date.parse('2027-01-11T09:05:00+01:00'),
};

describe("today's summary", () => {
  test('shows screen time, unlocks, the longest break and the darkest moment', async () => {
    await renderApp({dayStats: [TODAY_STAT]});

    expect(screen.getByText('1h 32m')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Unlocks, 38'})).toBeVisible();
    expect(screen.getByRole('button', {name: 'Longest break, 2h 10m'})).toBeVisible();
    expect(screen.getByRole('button', {name: 'Darkest, 64%, 09:05'})).toBeVisible();
  });

  test('follows the 12-hour setting', async () => {
    await renderApp({dayStats: [TODAY_STAT], system: {is24HourFormat: false}});

    expect(screen.getByText('9:05 AM')).toBeVisible();
  });

  test('explains the first day', async () => {
    await renderApp();

    expect(screen.getByText(/Your first day starts here/)).toBeVisible();
  });

  test.each([
    [null, 'Set a goal'],
    [180, '1h 28m left of 3h'],
    [60, '32 min over 1h'],
  ])('with goalMin %s says "%s"', async (goalMin, expectedText) => {
    await renderApp({dayStats: [TODAY_STAT], settings: {goalMin}});

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('the recovery notice', () => {
  test('says what a break cleared', async () => {
    const {device} = await renderApp({coverage: 0.6});

    await runAction(() => takeBreak(device, 12 * MINUTE_MS));

    expect(screen.getByText('Your 12 min break cleared 70% of the dot')).toBeVisible();
  });

  test.each([
    ['a break shorter than a minute', 0.6, 59 * SECOND_MS],
    ['a break with no dot', 0, 12 * MINUTE_MS],
  ])('is absent after %s', async (_, coverage, breakMs) => {
    const {device} = await renderApp({coverage});

    await runAction(() => takeBreak(device, breakMs));

    expect(screen.queryByText(/break cleared/)).toBeNull();
  });
});

describe('after Android stopped the service', () => {
  const renderInterruptedApp = () => renderApp({engineState: {interruptionSec: 4 * 3600}});

  test('Home says for how long', async () => {
    await renderInterruptedApp();

    expect(screen.getByText('Android stopped Sunspot')).toBeVisible();
    expect(screen.getByText(/Nothing was recorded for 4h/)).toBeVisible();
  });

  test('the notice opens the battery settings', async () => {
    const {device} = await renderInterruptedApp();

    await pressButton('Battery settings');

    expect(device.system.openedSettings).toBe('battery');
  });

  test('Close dismisses the notice', async () => {
    await renderInterruptedApp();

    await pressButton('Close');

    expect(screen.queryByText('Android stopped Sunspot')).toBeNull();
  });
});

test('without notifications, Home warns that notification pause is unavailable', async () => {
  await renderApp({system: {permissions: createPermissionsWithout('notifications')}});

  expect(screen.getByText('Running')).toBeVisible();
  expect(screen.getByText(/you cannot pause from the notification/)).toBeVisible();
});

test('without usage access, Home warns that the app rules are not applied', async () => {
  await renderApp({
    system: {permissions: createPermissionsWithout('usageAccess')},
    appRules: createRules('exempt', ['Maps']),
  });

  expect(screen.getByText('Your app list is not applied')).toBeVisible();
});

test('without usage access and without rules, Home shows no warning', async () => {
  await renderApp({system: {permissions: createPermissionsWithout('usageAccess')}});

  expect(screen.queryByText('Your app list is not applied')).toBeNull();
});

test('"only chosen" with no apps leads to the app list', async () => {
  await renderApp({settings: {appMode: 'only'}});

  await pressButton('Choose apps');

  expect(screen.getByRole('tab', {name: 'Apps'})).toBeSelected();
});

test.each([
  ['Get Pro', 'Sunspot Pro'],
  ['Set a goal', 'Daily goal'],
  ['Unlocks', 'Observation log'],
  ['Pace & Appearance', 'Pace & Appearance'],
  ['Apps', 'Apps'],
])('"%s" opens %s', async (buttonName, title) => {
  await renderApp();

  await pressButton(buttonName);

  expect(screen.getByRole('heading', {name: title})).toBeVisible();
});

test('a Pro user is not offered Pro', async () => {
  await renderApp({isPro: true});

  expect(screen.queryByRole('button', {name: 'Get Pro'})).toBeNull();
});
