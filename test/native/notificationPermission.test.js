import {PermissionsAndroid, Platform} from 'react-native';
import {createAndroidBridge} from '../../src/native/createAndroidBridge';
import {installNativeModule} from './installNativeModule';
import {loadKotlinParser} from './kotlinSource';

const OPEN_SETTINGS_CALL = {name: 'openSystemSettings', args: ['notifications']};

function createBridge({apiLevel = 33, isGranted = false, promptResult = 'granted'}) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(promptResult);
  installNativeModule('bridge/BridgeModule.kt');
  return createAndroidBridge();
}

function requestPermission(options) {
  return createBridge(options).requestNotificationPermission();
}

async function createBridgeAfterFirstRefusal() {
  const bridge = createBridge({promptResult: 'never_ask_again'});
  PermissionsAndroid.request.mockResolvedValueOnce('denied');
  await bridge.requestNotificationPermission();
  return bridge;
}

beforeAll(loadKotlinParser);

test.each(['granted', 'denied'])('the prompt result %s opens no settings', async promptResult => {
  expect(await requestPermission({promptResult})).toBe(true);
});

test('a blocked prompt opens the settings', async () => {
  expect(await requestPermission({promptResult: 'never_ask_again'})).toEqual(OPEN_SETTINGS_CALL);
});

test('the second refusal opens no settings', async () => {
  const bridge = await createBridgeAfterFirstRefusal();

  expect(await bridge.requestNotificationPermission()).toBe(true);
});

test('a request after the second refusal opens the settings', async () => {
  const bridge = await createBridgeAfterFirstRefusal();
  await bridge.requestNotificationPermission();

  expect(await bridge.requestNotificationPermission()).toEqual(OPEN_SETTINGS_CALL);
});

test('API level 32, which has no prompt, opens the settings', async () => {
  expect(await requestPermission({apiLevel: 32})).toEqual(OPEN_SETTINGS_CALL);
});

test('a granted permission opens the settings, where the channel can be unblocked', async () => {
  expect(await requestPermission({isGranted: true})).toEqual(OPEN_SETTINGS_CALL);
});
