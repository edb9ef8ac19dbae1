import {screen} from '@testing-library/react-native';
import colors from '../../src/constants/colors.json';
import {RESOURCES} from '../../src/localization/resources';
import {getHeading} from '../support/queries';
import {getTextColor} from '../support/renderedColors';
import {renderApp} from '../support/renderApp';
import {createPastDays, createPermissionsWithout} from '../support/uiFixtures';
import {
  openSetting,
  openTab,
  performBackGesture,
  pressButton,
  pressControl,
  runAction,
} from '../support/userActions';

test('the rows show the current values', async () => {
  await renderApp({settings: {pace: 'strict', goalMin: 90}});

  await openTab('Settings');

  ['Strict', '3 × 5 min', '1h 30m', 'All set'].forEach(value =>
    expect(screen.getByText(value)).toBeVisible(),
  );
});

describe('permissions', () => {
  const system = {permissions: createPermissionsWithout('usageAccess')};

  test('the row counts the missing ones', async () => {
    await renderApp({system});

    await openTab('Settings');

    expect(screen.getByText('1 missing')).toBeVisible();
  });

  test('each has its status', async () => {
    await renderApp({system});

    await openSetting('Permissions');

    expect(screen.getAllByText('Allowed')).toHaveLength(2);
    expect(screen.getAllByText('Not allowed')).toHaveLength(1);
  });

  test.each([
    ['Grant: Usage access', 'usageAccess'],
    ['Open App info', 'appInfo'],
    ['Open battery settings', 'battery'],
  ])('"%s" opens the system setting %s', async (buttonName, target) => {
    const {device} = await renderApp({system});
    await openSetting('Permissions');

    await pressButton(buttonName);

    expect(device.system.openedSettings).toBe(target);
  });
});

test.each([
  ['Add widget', {pinWidgetOutcome: 'requested'}, /^Confirm on your home screen/],
  ['Add widget', {pinWidgetOutcome: 'unsupported'}, /^Touch and hold your home screen/],
  ['Add tile', {addTileOutcome: 'added'}, /^The tile is in your Quick Settings/],
  ['Add tile', {addTileOutcome: 'declined'}, /^Swipe down twice/],
  ['Add tile', {addTileOutcome: 'unsupported'}, /^Swipe down twice/],
])('"%s" with %j shows %s', async (buttonName, system, expectedPattern) => {
  await renderApp({system});
  await openSetting('Widget and tile');

  await pressButton(buttonName);

  expect(screen.getByText(expectedPattern)).toBeVisible();
});

describe('the theme', () => {
  test.each([
    ['light', 'Dark', 'dark'],
    ['dark', 'Light', 'light'],
  ])('on a %s phone, %s recolours the open screen', async (colorScheme, name, scheme) => {
    await renderApp({colorScheme});
    await openSetting('Theme');

    await pressControl('radio', name);

    expect(getTextColor(getHeading('Settings'))).toBe(colors[scheme].text);
    expect(getTextColor(screen.getByText('Language'))).toBe(colors[scheme].text);
  });

  test('is reported to the entry, for the system bars', async () => {
    const onThemeChange = jest.fn();
    await renderApp({onThemeChange});
    await openSetting('Theme');

    await pressControl('radio', 'Dark');

    expect(onThemeChange).toHaveBeenLastCalledWith('dark');
  });
});

describe('the language', () => {
  test('applies to the open screen and to the screens beneath it', async () => {
    await renderApp();
    await openSetting('Language');

    await pressControl('radio', 'Deutsch');

    expect(getHeading('Sprache')).toBeVisible();
    await performBackGesture();
    expect(screen.getByRole('tab', {name: RESOURCES.de.tabs.Settings})).toBeSelected();
  });

  test('follows a change of the system language', async () => {
    const {device} = await renderApp();

    await runAction(() => device.updateSystem({locale: 'de-DE'}));

    expect(screen.getByText(RESOURCES.de.stats.longestBreak)).toBeVisible();
  });
});

test('"How it works" covers grace, screen time, opacity and hidden overlays', async () => {
  await renderApp();

  await openSetting('How it works');

  [
    'Quick checks are free',
    'What counts as screen time',
    'Why the dot is slightly see-through',
    'Where the dot does not show',
  ].forEach(title => expect(getHeading(title)).toBeVisible());
});

test('the credits give the full source of the photograph', async () => {
  await renderApp();

  await openSetting('Privacy and credits');

  expect(screen.getByText(/AIA 193 Å exposure of 24 June 2013/)).toBeVisible();
});

describe('"Delete history"', () => {
  async function requestDeletion() {
    const app = await renderApp({dayStats: createPastDays(3)});
    await openSetting('Delete history');
    return app;
  }

  test('deletes the days once confirmed', async () => {
    const {storage} = await requestDeletion();

    await pressButton('Delete all days');

    expect(screen.getByText('History deleted')).toBeVisible();
    expect(storage.listDayStats().filter(({screenSec}) => screenSec > 0)).toEqual([]);
  });

  test.each([
    ['Cancel', () => pressButton('Cancel')],
    ['the back gesture', performBackGesture],
  ])('deletes nothing after %s', async (_, cancelDeletion) => {
    const {storage} = await requestDeletion();

    await cancelDeletion();

    expect(screen.queryByText('Delete your history?')).toBeNull();
    expect(storage.listDayStats()).toHaveLength(4);
  });

  test('empties a Log that is already open', async () => {
    await renderApp({dayStats: createPastDays(3), settings: {enabled: false}});
    await openTab('Log');
    await openSetting('Delete history');

    await pressButton('Delete all days');
    await openTab('Log');

    expect(screen.getByText('No days recorded yet.')).toBeVisible();
  });
});
