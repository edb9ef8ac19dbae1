import {DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform} from 'react-native';

const EVENT_NAME = 'SunspotDeviceEvent';
const NOTIFICATION_PROMPT_API_LEVEL = 33;

/**
 * Returns a function that shows the notification prompt. It resolves to false if Android has no
 * prompt to show: before API 33, once granted, or once blocked.
 */
function createNotificationPrompt() {
  const {PERMISSIONS, RESULTS} = PermissionsAndroid;
  let previousResult = null;

  return async () => {
    if (Platform.Version < NOTIFICATION_PROMPT_API_LEVEL) return false;
    if (await PermissionsAndroid.check(PERMISSIONS.POST_NOTIFICATIONS)) return false;
    const result = await PermissionsAndroid.request(PERMISSIONS.POST_NOTIFICATIONS);
    // The second refusal also reports NEVER_ASK_AGAIN, although its prompt was shown.
    const wasShown = result !== RESULTS.NEVER_ASK_AGAIN || previousResult === RESULTS.DENIED;
    previousResult = result;
    return wasShown;
  };
}

/**
 * Returns the bridge of docs/native-contract.md on BridgeModule.kt. Each method passes its
 * arguments by name because React Native throws when a native call has any other argument count.
 */
export function createAndroidBridge() {
  const nativeModule = NativeModules.SunspotBridge;
  const showNotificationPrompt = createNotificationPrompt();

  return {
    subscribe(listener) {
      const subscription = DeviceEventEmitter.addListener(EVENT_NAME, listener);
      return () => subscription.remove();
    },
    getDeviceState: () => nativeModule.getDeviceState(),
    startService: () => nativeModule.startService(),
    stopService: () => nativeModule.stopService(),
    scheduleTick: delayMs => nativeModule.scheduleTick(delayMs),
    cancelTick: () => nativeModule.cancelTick(),
    setForegroundTracking: isEnabled => nativeModule.setForegroundTracking(isEnabled),
    renderOverlay: view => nativeModule.renderOverlay(view),
    playOverlayRecovery: recovery => nativeModule.playOverlayRecovery(recovery),
    cancelOverlayRecovery: () => nativeModule.cancelOverlayRecovery(),
    renderNotification: view => nativeModule.renderNotification(view),
    renderTile: view => nativeModule.renderTile(view),
    renderWidget: view => nativeModule.renderWidget(view),
    listLaunchableApps: () => nativeModule.listLaunchableApps(),
    getAppIconUri: packageId => nativeModule.getAppIconUri(packageId),
    openSystemSettings: target => nativeModule.openSystemSettings(target),
    requestNotificationPermission: async () =>
      (await showNotificationPrompt()) || nativeModule.openSystemSettings('notifications'),
    requestAddTile: () => nativeModule.requestAddTile(),
    requestPinWidget: () => nativeModule.requestPinWidget(),
  };
}
