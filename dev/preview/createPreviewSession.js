import {SECOND_MS} from '../../src/constants/time';
import {createLauncher} from '../../src/services/createLauncher';
import {openSqliteStorage} from '../../src/storage/openSqliteStorage';
import {getLocalDate, listDates} from '../../src/utils/localTime';
import {createFakeBilling, createFakePurchase} from '../fakes/createFakeBilling';
import {createFakeDevice, SUNSPOT_PACKAGE_ID} from '../fakes/createFakeDevice';
import {createSampleHistory} from '../fakes/createSampleHistory';
import {SAMPLE_APPS} from '../fakes/sampleApps';
import {seedStorage} from '../fakes/seedStorage';
import {createPreviewDatabase} from './createPreviewDatabase';

const SAVED_SESSION_KEY = 'sunspot.preview';
const CLOCK_STEP_MS = SECOND_MS / 4;
const SAMPLE_DAY_COUNT = 89;

function createFreshInstall() {
  return {
    clock: {wallClockMs: Date.now(), timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone},
    system: {permissions: {overlay: false, usageAccess: false, notifications: false}},
  };
}

/**
 * The fake phone, its database and the app's process. A page load is a process start.
 * `?scenario=` takes JSON `{clock, system, billing, seed, sampleDayCount, setupSql, isClockPaused}`,
 * which replaces the saved session and is not saved itself.
 */
export async function createPreviewSession() {
  const scenario = JSON.parse(new URLSearchParams(location.search).get('scenario'));
  const savedSession = JSON.parse(localStorage.getItem(SAVED_SESSION_KEY));
  const {clock, system, seed, ...options} = scenario ?? savedSession ?? createFreshInstall();
  const database = await createPreviewDatabase(options.databaseBytes);
  const openStorage = () => openSqliteStorage(database.executeSql);
  const billing = createFakeBilling({
    purchase: seed?.isPro ? createFakePurchase() : null,
    ...options.billing,
  });
  const session = {
    billing,
    database,
    launcher: null,
    isClockPaused: options.isClockPaused ?? false,
  };

  const device = createFakeDevice({
    clock,
    system: {apps: SAMPLE_APPS, isScreenOn: true, packageId: SUNSPOT_PACKAGE_ID, ...system},
    onProcessStart(bridge) {
      // A second process in one page would share the page with the first one's timers.
      if (session.launcher !== null) return;
      session.launcher = createLauncher({
        bridge,
        billing,
        openStorage,
        deleteStorage: database.deleteFile,
      });
    },
  });

  function saveSession() {
    const {apps, ...savedSystem} = device.system;
    const nextSession = {
      clock: device.clockState,
      system: savedSystem,
      billing: billing.state,
      isClockPaused: session.isClockPaused,
      databaseBytes: database.exportBytes(),
    };
    localStorage.setItem(SAVED_SESSION_KEY, JSON.stringify(nextSession));
  }

  /** Stores `dayCount` days that end yesterday. The next process start reads them. */
  function storeSampleHistory(dayCount) {
    const {timestamp} = device.getDeviceState();
    const [lastDate] = listDates(getLocalDate(timestamp), 2);
    const storage = openStorage();
    storage.saveProgress({
      engineState: storage.getEngineState(),
      dayStats: createSampleHistory({lastDate, dayCount, utcOffsetMs: timestamp.utcOffsetMs}),
      deletedDates: [],
    });
  }

  function addSampleHistory() {
    storeSampleHistory(SAMPLE_DAY_COUNT);
    location.reload();
  }

  function rebootDevice(offDurationMs) {
    device.rebootDevice(offDurationMs);
    location.reload();
  }

  function reinstallApp() {
    removeEventListener('pagehide', saveSession);
    const freshInstall = {...createFreshInstall(), billing: billing.state};
    localStorage.setItem(SAVED_SESSION_KEY, JSON.stringify(freshInstall));
    location.reload();
  }

  // lodash.throttle reads `Date.now`, so writes are throttled in the phone's time.
  Date.now = () => device.clockState.wallClockMs;
  if (seed) seedStorage(openStorage(), device.getDeviceState().timestamp, seed);
  if (options.sampleDayCount) storeSampleHistory(options.sampleDayCount);
  options.setupSql?.forEach(sql => database.executeSql(sql, []));
  device.startProcess();
  if (scenario === null) addEventListener('pagehide', saveSession);
  setInterval(() => {
    if (!session.isClockPaused) device.advanceTime(CLOCK_STEP_MS);
  }, CLOCK_STEP_MS);

  return Object.assign(session, {device, addSampleHistory, rebootDevice, reinstallApp});
}
