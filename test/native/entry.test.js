import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {seedStorage} from '../../dev/fakes/seedStorage';
import appConfig from '../../app.json';
import {MINUTE_MS} from '../../src/constants/time';
import {openSqliteStorage} from '../../src/storage/openSqliteStorage';
import {setUpSqlite} from '../support/sqlite';

// Importing op-sqlite throws without its native module.
jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));

const openDatabase = setUpSqlite();

/** Loads `index.js` as the foreground service does, with `bridge` as the Kotlin module. */
function loadEntry(bridge, executeSql) {
  jest.resetModules();
  const {DeviceEventEmitter, NativeModules} = require('react-native');
  const connection = {executeSync: (sql, params) => ({rows: executeSql(sql, params)})};
  require('@op-engineering/op-sqlite').open.mockReturnValue(connection);
  NativeModules.SunspotBridge = bridge;
  bridge.subscribe(event => DeviceEventEmitter.emit('SunspotDeviceEvent', event));
  require('../../index');
}

function startService() {
  jest.useFakeTimers();
  const {executeSql} = openDatabase();
  const device = createFakeDevice({
    clock: {wallClockMs: Date.parse('2027-01-11T12:00:00Z'), timeZone: 'UTC'},
    system: {isServiceEnabled: true, isScreenOn: true},
    onProcessStart: bridge => loadEntry(bridge, executeSql),
  });
  seedStorage(openSqliteStorage(executeSql), device.getDeviceState().timestamp, {});
  device.startProcess();
  return device;
}

test('the dot grows without an Activity', () => {
  const device = startService();

  device.advanceTime(10 * MINUTE_MS);

  expect(device.getOverlayView().diameterPx).toBe(179);
});

test('the component that app.json names is registered', () => {
  startService();

  expect(require('react-native').AppRegistry.getAppKeys()).toContain(appConfig.name);
});

test('a fatal error reaches React Native as non-fatal, which keeps the process alive', () => {
  const defaultHandler = jest.fn();
  global.ErrorUtils.setGlobalHandler(defaultHandler);
  startService();
  const error = new Error('The screen failed');

  global.ErrorUtils.reportFatalError(error);

  expect(defaultHandler).toHaveBeenCalledWith(error, false);
});
