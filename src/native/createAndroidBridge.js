import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createNotificationPrompt} from './createNotificationPrompt';

const EVENT_NAME = 'SunspotDeviceEvent';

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
