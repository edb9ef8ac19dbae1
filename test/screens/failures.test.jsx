import {screen} from '@testing-library/react-native';
import {createFakeBilling} from '../../dev/fakes/createFakeBilling';
import {createFakeDevice, SUNSPOT_PACKAGE_ID} from '../../dev/fakes/createFakeDevice';
import {seedStorage} from '../../dev/fakes/seedStorage';
import {MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {Root} from '../../src/Root';
import {createLauncher} from '../../src/services/createLauncher';
import {DATABASE_TOO_NEW} from '../../src/storage/migrateDatabase';
import {createFakeStorage} from '../support/createFakeStorage';
import {getHeading} from '../support/queries';
import {renderApp, renderInWindow} from '../support/renderApp';
import {VIDEO} from '../support/sessions';
import {silenceConsole} from '../support/silenceConsole';
import {advanceTime, openTab, pressButton, pressButtons, runAction} from '../support/userActions';

function throwError() {
  throw new Error('Injected failure');
}

/** Renders what `index.js` registers. Opening storage throws `database.openError` unless null. */
async function renderRoot({openError = null, onReady} = {}) {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
  const database = {storage: createFakeStorage(), openError};
  let launcher;
  const device = createFakeDevice({
    clock: {wallClockMs: Date.parse('2027-01-11T12:00:00Z'), timeZone: 'UTC'},
    system: {isScreenOn: true},
    onProcessStart(bridge) {
      launcher = createLauncher({
        bridge,
        billing: createFakeBilling(),
        openStorage() {
          if (database.openError !== null) throw database.openError;
          return database.storage;
        },
        deleteStorage: () =>
          Object.assign(database, {storage: createFakeStorage(), openError: null}),
      });
    },
  });
  seedStorage(database.storage, device.getDeviceState().timestamp, {settings: {pace: 'strict'}});
  device.openApp(SUNSPOT_PACKAGE_ID);
  await renderInWindow(<Root launcher={launcher} onReady={onReady} />);
  return {device, database, launcher};
}

test('the splash screen is hidden after the first render', async () => {
  const onReady = jest.fn();

  await renderRoot({onReady});

  expect(onReady).toHaveBeenCalledTimes(1);
});

describe('when storage cannot be opened', () => {
  const openError = new Error('file is not a database');
  beforeEach(() => {
    silenceConsole('warn');
  });

  test('the error replaces the splash screen', async () => {
    const onReady = jest.fn();

    await renderRoot({openError, onReady});

    expect(getHeading('Your data could not be opened')).toBeVisible();
    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('a newer database asks for an update', async () => {
    await renderRoot({openError: Object.assign(new Error('version 99'), {code: DATABASE_TOO_NEW})});

    expect(getHeading('Update Sunspot to continue')).toBeVisible();
  });

  test('"Try again" opens the stored data once it is readable', async () => {
    const {database} = await renderRoot({openError});
    database.openError = null;

    await pressButton('Try again');

    expect(screen.getByText('Strict')).toBeVisible();
  });

  test('a reset that is not confirmed deletes nothing', async () => {
    const {database} = await renderRoot({openError});

    await pressButtons(['Erase data and start over', 'Cancel']);

    expect(database.storage.getSettings().pace).toBe('strict');
  });

  test('a confirmed reset starts onboarding', async () => {
    await renderRoot({openError});

    await pressButtons(['Erase data and start over', 'Erase everything']);

    expect(getHeading('See your screen time as it happens')).toBeVisible();
  });
});

describe('when a screen throws', () => {
  async function openFailingLog() {
    silenceConsole('error');
    const root = await renderRoot();
    const {history} = root.launcher.getSnapshot().services;
    jest.spyOn(history, 'getSummary').mockImplementation(throwError);
    await openTab('Log');
    return root;
  }

  test('the error offers no reset', async () => {
    await openFailingLog();

    expect(getHeading('Something went wrong')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Erase data and start over'})).toBeNull();
  });

  test('the dot keeps growing', async () => {
    const {device} = await openFailingLog();

    await runAction(() => device.openApp(VIDEO));
    await advanceTime(device, 5 * MINUTE_MS);

    expect(device.getOverlayView().diameterPx).toBeGreaterThan(100);
  });

  test('"Try again" returns to Home', async () => {
    await openFailingLog();

    await pressButton('Try again');

    expect(screen.getByText('Running')).toBeVisible();
  });
});

describe('when the engine fails', () => {
  async function failEngine() {
    silenceConsole('error');
    const {device} = await renderApp();
    const renderTile = jest.spyOn(device.bridge, 'renderTile').mockImplementation(throwError);
    await pressButton(/Pause 5 min/);
    return {renderTile};
  }

  test('an error replaces the screens', async () => {
    await failEngine();

    expect(getHeading('Something went wrong')).toBeVisible();
  });

  test('"Try again" restarts it', async () => {
    const {renderTile} = await failEngine();
    renderTile.mockRestore();

    await pressButton('Try again');

    expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
  });
});

describe('when writes keep failing', () => {
  const TITLE = 'Changes are not being saved';

  async function failWrites() {
    silenceConsole('warn');
    const {device, storage} = await renderApp();
    const saveProgress = jest.spyOn(storage, 'saveProgress').mockImplementation(throwError);
    await advanceTime(device, 2 * MINUTE_MS + 5 * SECOND_MS);
    return {saveProgress};
  }

  test('a banner says so while the dot runs', async () => {
    await failWrites();

    expect(screen.getByText(TITLE)).toBeVisible();
    expect(screen.getByText('Running')).toBeVisible();
  });

  test('the banner is shown on the other screens too', async () => {
    await failWrites();

    await pressButton('Pace & Appearance');

    expect(screen.getByText(TITLE)).toBeVisible();
  });

  test('"Try again" removes the banner once a write succeeds', async () => {
    const {saveProgress} = await failWrites();
    saveProgress.mockRestore();

    await pressButton('Try again');

    expect(screen.queryByText(TITLE)).toBeNull();
  });
});
