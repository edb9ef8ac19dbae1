import {DeviceEventEmitter} from 'react-native';
import {createAndroidBridge} from '../../src/native/createAndroidBridge';
import {createHarness} from '../support/createHarness';
import {
  getStringConstant,
  listEnumValues,
  listKotlinFields,
  listObjectFields,
  listWhenConditions,
  loadKotlinParser,
} from './kotlinSource';

beforeAll(loadKotlinParser);

function emitKotlinEvent(event) {
  DeviceEventEmitter.emit(getStringConstant('bridge/BridgeModule.kt', 'EVENT_NAME'), event);
}

test('a subscriber receives the events that Kotlin emits', () => {
  const events = [];
  const unsubscribe = createAndroidBridge().subscribe(event => events.push(event));

  emitKotlinEvent({type: 'tick'});
  unsubscribe();

  expect(events).toEqual([{type: 'tick'}]);
});

test('a listener receives no event after it unsubscribes', () => {
  const events = [];
  const unsubscribe = createAndroidBridge().subscribe(event => events.push(event));

  unsubscribe();
  emitKotlinEvent({type: 'tick'});

  expect(events).toEqual([]);
});

test('the fake device emits exactly the Kotlin event types', () => {
  const {device} = createHarness({appRules: [{packageId: 'com.example.maps', kind: 'exempt'}]});
  const types = new Set();
  device.bridge.subscribe(({type}) => types.add(type));

  device.unlockScreen();
  device.openApp('com.example.maps');
  device.advanceTime(10_000);
  device.tapTile();
  device.tapNotificationAction('resume');
  device.setPermission('notifications', false);
  device.setCallType('phone');
  device.tapWidget();
  device.lockScreen();

  expect(types).toEqual(new Set(listEnumValues('bridge/DeviceEventType.kt', 'DeviceEventType')));
});

test('the fake device state has exactly the Kotlin fields', () => {
  const deviceState = createHarness().device.bridge.getDeviceState();

  expect(listObjectFields(deviceState)).toEqual(
    listKotlinFields('bridge/DeviceState.kt', 'DeviceState'),
  );
});

test('the engine hides the dot for each Kotlin call type', () => {
  const {device, getServices} = createHarness();
  device.unlockScreen();

  const statuses = listEnumValues('bridge/DeviceState.kt', 'CallType').map(callType => {
    device.setCallType(callType);
    return [callType, getServices().engine.getSnapshot().status];
  });

  expect(Object.fromEntries(statuses)).toEqual({phone: 'hidden', voip: 'hidden'});
});

test('a fake launchable app has exactly the Kotlin fields', async () => {
  const [app] = await createHarness().device.bridge.listLaunchableApps();

  expect(listObjectFields(app)).toEqual(
    listKotlinFields('usage/LaunchableApp.kt', 'LaunchableApp'),
  );
});

test('Kotlin opens each settings target of the contract', () => {
  const targets = listWhenConditions('bridge/SystemSettings.kt', 'createSettingsIntent');

  expect(targets).toEqual(['overlay', 'usageAccess', 'notifications', 'battery', 'appInfo']);
});
