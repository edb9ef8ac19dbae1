import {fireEvent, screen} from '@testing-library/react-native';
import {getButton, getHeading} from '../support/queries';
import {renderApp} from '../support/renderApp';
import {createPermissionsWithout} from '../support/uiFixtures';
import {
  performBackGesture,
  pressButton,
  pressButtons,
  pressControl,
  reportLayout,
  runAction,
} from '../support/userActions';

/** Opens the first permission step of a fresh install, then presses `buttonNames`. */
async function startOnboarding({missing = [], buttonNames = [], system} = {}) {
  const permissions = createPermissionsWithout(...missing);
  const app = await renderApp({isFreshInstall: true, system: {permissions, ...system}});
  await pressButtons(['Set up in three steps', ...buttonNames]);
  return app;
}

const openGuidedStart = system => startOnboarding({buttonNames: ['Next', 'Next', 'Next'], system});

test('a fresh install opens on the welcome screen with the credited sun', async () => {
  await renderApp({isFreshInstall: true});

  expect(getHeading('See your screen time as it happens')).toBeVisible();
  expect(screen.getByText('Sun: NASA/SDO and the AIA science team')).toBeVisible();
});

describe.each([
  ['overlay', 'Display over other apps', 'Step 1 of 3 · Required', []],
  ['usageAccess', 'Usage access', 'Step 2 of 3 · Optional', ['Next']],
  ['notifications', 'Notifications', 'Step 3 of 3 · Optional', ['Next', 'Next']],
])('the %s step', (permissionName, title, stepLabel, buttonNames) => {
  const openStep = () => startOnboarding({missing: [permissionName], buttonNames});

  test('names the permission and its position', async () => {
    await openStep();

    expect(getHeading(title)).toBeVisible();
    expect(screen.getByText(stepLabel)).toBeVisible();
  });

  test.each([
    ['draws its illustration in 300 dp of free height', 300, 1],
    ['omits its illustration in 60 dp of free height', 60, 0],
  ])('%s', async (_, height, expectedChildCount) => {
    await openStep();
    const illustration = screen
      .getAllByTestId('permissionIllustration', {includeHiddenElements: true})
      .at(-1);

    await reportLayout(illustration, {width: 328, height});

    expect(illustration.children).toHaveLength(expectedChildCount);
  });

  test('opens its system setting with Grant', async () => {
    const {device} = await openStep();

    await pressButton('Grant');

    expect(device.system.openedSettings).toBe(permissionName);
  });

  test('offers Next once the permission is granted', async () => {
    const {device} = await openStep();

    await runAction(() => device.setPermission(permissionName, true));

    expect(screen.getByText('Allowed')).toBeVisible();
    expect(getButton('Next')).toBeEnabled();
  });

  test('says "Not allowed yet" after a visit that granted nothing', async () => {
    await openStep();

    await pressButton('Grant');

    expect(screen.getByText('Not allowed yet')).toBeVisible();
  });
});

test('a declined overlay step explains restricted settings and opens App info', async () => {
  const {device} = await startOnboarding({missing: ['overlay'], buttonNames: ['Grant']});

  await pressButton('Open App info');

  expect(screen.getByText(/choose “Allow restricted settings”/)).toBeVisible();
  expect(device.system.openedSettings).toBe('appInfo');
});

test('the required step cannot be skipped', async () => {
  await startOnboarding({missing: ['overlay']});

  expect(screen.queryByRole('button', {name: /Skip|Next/})).toBeNull();
});

test('a phone without the settings screen gets directions', async () => {
  const system = {hasSettingsScreens: false};

  await startOnboarding({missing: ['overlay'], buttonNames: ['Grant'], system});

  expect(getHeading('Open your phone’s Settings')).toBeVisible();
});

test('the back gesture returns to the previous step', async () => {
  await startOnboarding({buttonNames: ['Next']});

  await performBackGesture();

  expect(getHeading('Display over other apps')).toBeVisible();
});

test('a double tap on Next opens the next step once', async () => {
  await startOnboarding();
  const nextButton = getButton('Next');
  await runAction(() => fireEvent.press(nextButton));
  await runAction(() => fireEvent.press(nextButton));

  await performBackGesture();

  expect(getHeading('Display over other apps')).toBeVisible();
});

describe('the guided start', () => {
  test('states the consequence of each skipped step', async () => {
    const missing = ['usageAccess', 'notifications'];

    await startOnboarding({missing, buttonNames: ['Next', 'Skip', 'Skip']});

    expect(screen.getByText(/The dot will also show over your maps/)).toBeVisible();
    expect(screen.getByText(/you cannot pause from the notification/)).toBeVisible();
    expect(getButton('Start')).toBeEnabled();
  });

  test('previews the chosen pace', async () => {
    await openGuidedStart();

    await pressControl('radio', 'Strict');

    expect(screen.getByText('Full in about 16 min')).toBeVisible();
  });

  test('starts the dot at the chosen pace and opens Home', async () => {
    const {storage} = await openGuidedStart();
    await pressControl('radio', 'Gentle');

    await pressButton('Start');

    expect(screen.getByText('Running')).toBeVisible();
    expect(storage.getSettings()).toMatchObject({enabled: true, pace: 'gentle'});
  });

  test('exempts the navigation apps that stay ticked', async () => {
    const {storage} = await openGuidedStart();
    await pressControl('checkbox', 'Transit');

    await pressButton('Start');

    expect(storage.listAppRules()).toMatchObject([{label: 'Maps', kind: 'exempt'}]);
  });

  test('Start waits for the app list, so that no navigation app is missed', async () => {
    await openGuidedStart({appListOutcome: 'hang'});

    expect(getButton('Start')).toBeDisabled();
  });

  test('Start is available when the app list fails to load', async () => {
    await openGuidedStart({appListOutcome: 'error'});

    expect(getButton('Start')).toBeEnabled();
  });

  test('ticks only three of four navigation apps on the free tier', async () => {
    const apps = ['A', 'B', 'C', 'D'].map(label => ({packageId: label, label, isNavigation: true}));

    await openGuidedStart({apps});

    expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(3);
    expect(screen.getByRole('checkbox', {name: 'D'})).toBeDisabled();
  });

  test('stores none of the choices when skipped', async () => {
    const {storage} = await openGuidedStart();
    await pressControl('radio', 'Strict');

    await pressButton('Skip and use the defaults');

    expect(storage.getSettings()).toMatchObject({enabled: true, pace: 'balanced'});
    expect(storage.listAppRules()).toEqual([]);
  });

  test('disables Start when the overlay permission is revoked', async () => {
    const {device} = await openGuidedStart();

    await runAction(() => device.setPermission('overlay', false));

    expect(getButton('Start')).toBeDisabled();
    expect(getButton('Skip and use the defaults')).toBeDisabled();
  });

  test('cannot be reached with the back gesture after Start', async () => {
    await openGuidedStart();
    await pressButton('Start');

    await performBackGesture();

    expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
  });
});
