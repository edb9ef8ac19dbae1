import {screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {SAMPLE_APPS} from '../../dev/fakes/sampleApps';
import {renderApp} from '../support/renderApp';
import {createRules} from '../support/uiFixtures';
import {
  openTab,
  pressButton,
  pressControl,
  runAction,
  typeSearchQuery,
} from '../support/userActions';

const listRowLabels = () =>
  screen.queryAllByRole('checkbox').map(row => row.props.accessibilityLabel);
const createApps = labels => labels.map((label, index) => ({packageId: `org.app${index}`, label}));

async function openApps(options) {
  const app = await renderApp(options);
  await openTab('Apps');
  return app;
}

test('the list says that it is loading', async () => {
  await openApps({system: {appListOutcome: 'hang'}});

  expect(screen.getByText('Loading your apps…')).toBeVisible();
});

test('a failed load is reported', async () => {
  await openApps({system: {appListOutcome: 'error'}});

  expect(screen.getByText('Your apps could not be loaded')).toBeVisible();
});

test('"Try again" loads the list after a failure', async () => {
  const {device} = await openApps({system: {appListOutcome: 'error'}});
  device.system.appListOutcome = 'success';

  await pressButton('Try again');

  expect(listRowLabels()).toHaveLength(SAMPLE_APPS.length);
});

test('ticked apps come first, then the others by label', async () => {
  await openApps({appRules: createRules('exempt', ['Maps'])});

  expect(listRowLabels().slice(0, 4)).toEqual(['Maps', 'Books', 'Browser', 'Café Finder']);
});

test('a row shows the icon of its app', async () => {
  const [app] = SAMPLE_APPS;

  await openApps({system: {apps: [app]}});

  const image = screen.getByRole('checkbox').find(element => element.type === 'Image');
  expect(image.props.source).toEqual({uri: app.iconUri});
});

test('no row moves when an app is ticked or unticked', async () => {
  await openApps({appRules: createRules('exempt', ['Maps'])});
  const initialLabels = listRowLabels();

  await pressControl('checkbox', 'Video');
  await pressControl('checkbox', 'Maps');

  expect(listRowLabels()).toEqual(initialLabels);
});

test('ticked apps are regrouped when the screen is next opened', async () => {
  await openApps();
  await pressControl('checkbox', 'Video');

  await openTab('Home');
  await openTab('Apps');

  expect(listRowLabels()[0]).toBe('Video');
});

test.each(['CAFE', '  café ', 'finder'])('the search "%s" finds Café Finder', async query => {
  await openApps();

  await typeSearchQuery(query);

  expect(listRowLabels()).toEqual(['Café Finder']);
});

test('a search without a result names the query', async () => {
  await openApps();

  await typeSearchQuery(' (.* ');

  expect(screen.getByText('No app matches “(.*”')).toBeVisible();
});

test('"Clear search" restores the list', async () => {
  await openApps();
  await typeSearchQuery('maps');

  await pressButton('Clear search');

  expect(listRowLabels()).toHaveLength(SAMPLE_APPS.length);
});

test('typing keeps the same search field mounted, so it keeps the keyboard', async () => {
  await openApps();
  const searchField = screen.getByRole('searchbox');

  await typeSearchQuery('zebra');

  expect(searchField).toBeOnTheScreen();
});

describe.each([
  ['very long', 'A very long application name '.repeat(8).trim()],
  ['right-to-left', 'الأخبار اليومية'],
  ['quoted', 'Bob\'s "Pizza" 🍕 <b>&amp;</b>'],
  ['template-like', '{{label}} $t(common.appName)'],
])('a %s label', (_, label) => {
  const system = {apps: createApps([label])};

  test('is shown as text in its row', async () => {
    await openApps({system});

    expect(screen.getByText(label)).toBeVisible();
  });

  test('is shown as text in the Pro prompt', async () => {
    await openApps({system, appRules: createRules('exempt', ['Books', 'Chat', 'Maps'])});

    await pressControl('checkbox', label);

    expect(screen.getByText(`To add ${label}, make room`, {exact: false})).toBeVisible();
  });
});

test('apps with the same label show their package IDs', async () => {
  await openApps({system: {apps: createApps(['Notes', 'Notes'])}});

  expect(listRowLabels()).toEqual(['Notes, org.app0', 'Notes, org.app1']);
});

describe('with 1,000 apps', () => {
  const apps = createApps(Array.from({length: 1000}, (_, index) => `App ${1000 + index}`));

  test('only a window of rows is rendered', async () => {
    await openApps({system: {apps}});

    expect(listRowLabels()).toContain('App 1000');
    expect(listRowLabels().length).toBeLessThan(30);
  });

  test('a search finds an app outside the window', async () => {
    await openApps({system: {apps}});

    await typeSearchQuery('1999');

    expect(listRowLabels()).toEqual(['App 1999']);
  });
});

test('an app installed while Sunspot was in the background appears on return', async () => {
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  const {device} = await openApps();
  device.system.apps = [{packageId: 'com.example.podcasts', label: 'Podcasts'}];
  const [, notifyAppState] = addAppStateListener.mock.lastCall;

  await runAction(() => notifyAppState('active'));

  expect(screen.getByRole('checkbox', {name: 'Podcasts'})).toBeVisible();
});
