import {createFakeBridge} from './createFakeBridge';
import {createVirtualClock} from './createVirtualClock';
import {resolveTileView, resolveWidgetView} from './storedViews';

export const SUNSPOT_PACKAGE_ID = 'com.sunspot';
export const LAUNCHER_PACKAGE_ID = 'com.example.launcher';

const DEFAULT_SYSTEM = {
  isScreenOn: false,
  packageId: LAUNCHER_PACKAGE_ID,
  permissions: {overlay: true, usageAccess: true, notifications: true},
  callType: null,
  display: {widthPx: 1080, heightPx: 2400},
  locale: 'en-GB',
  is24HourFormat: true,
  apps: [],
  isServiceEnabled: false,
  isServiceStartRefused: false,
  tickDelayOverrideMs: null,
  hasSettingsScreens: true,
  openedSettings: null,
  appListOutcome: 'success',
  addTileOutcome: 'added',
  pinWidgetOutcome: 'requested',
};

/**
 * An Android phone on a virtual clock. `onProcessStart(bridge)` stands in for loading `index.js`.
 * `clock` holds the options of `createVirtualClock`, and `system` overrides `DEFAULT_SYSTEM`.
 */
export function createFakeDevice({clock: clockOptions, system: systemOverrides, onProcessStart}) {
  const clock = createVirtualClock(clockOptions);
  const views = {notification: null, tile: null, widget: null};
  const system = {...DEFAULT_SYSTEM, views, ...systemOverrides};
  const counters = {
    ticks: 0,
    overlayUpdates: 0,
    notificationUpdates: 0,
    tileUpdates: 0,
    widgetUpdates: 0,
    unchangedUpdates: 0,
  };
  let process = null;
  let bridge = null;

  function getDeviceState() {
    const isForegroundKnown = process?.isForegroundTracked && system.permissions.usageAccess;
    return {
      timestamp: clock.getTimestamp(),
      isScreenOn: system.isScreenOn,
      foregroundPackageId: isForegroundKnown ? system.packageId : null,
      permissions: system.permissions,
      callType: system.callType,
      isActivityResumed: system.isScreenOn && system.packageId === SUNSPOT_PACKAGE_ID,
      isServiceRunning: process?.isServiceRunning ?? false,
      display: system.display,
      locale: system.locale,
      is24HourFormat: system.is24HourFormat,
    };
  }

  function emitEvent(type, deviceState = getDeviceState()) {
    process?.listeners.forEach(listener => listener({type, deviceState}));
  }

  function updateSystem(changes, eventType = 'deviceChange') {
    Object.assign(system, changes);
    emitEvent(eventType);
  }

  function launchProcess({isServiceRunning}) {
    process = {
      isServiceRunning,
      listeners: new Set(),
      tickElapsedMs: null,
      isForegroundTracked: false,
      overlayView: null,
      recovery: null,
    };
    bridge = createFakeBridge({clock, system, process, counters, getDeviceState, emitEvent});
    onProcessStart(bridge);
  }

  /** As Android restarts a sticky service: the service runs first, if it is enabled and allowed. */
  function startProcess() {
    if (process !== null) return;
    launchProcess({isServiceRunning: system.isServiceEnabled && !system.isServiceStartRefused});
  }

  function killProcess() {
    process = null;
    if (system.packageId === SUNSPOT_PACKAGE_ID) system.packageId = LAUNCHER_PACKAGE_ID;
  }

  /** Opening Sunspot starts its process, without the service, if it is not running. */
  function openApp(packageId) {
    const isActivityChange = [packageId, system.packageId].includes(SUNSPOT_PACKAGE_ID);
    system.packageId = packageId;
    if (process === null && packageId === SUNSPOT_PACKAGE_ID) {
      launchProcess({isServiceRunning: false});
    } else if (process?.isForegroundTracked) emitEvent('foregroundApp');
    else if (isActivityChange) emitEvent('deviceChange');
  }

  function advanceTime(durationMs) {
    const endElapsedMs = clock.state.elapsedMs + durationMs;
    while ((process?.tickElapsedMs ?? Infinity) <= endElapsedMs) {
      clock.advance(process.tickElapsedMs - clock.state.elapsedMs);
      process.tickElapsedMs = null;
      counters.ticks += 1;
      emitEvent('tick');
    }
    clock.advance(endElapsedMs - clock.state.elapsedMs);
  }

  function updateClock(changes) {
    Object.assign(clock.state, changes);
    emitEvent('deviceChange');
  }

  const getTileView = () => resolveTileView(system.views.tile, getDeviceState());

  return {
    get bridge() {
      return bridge;
    },
    system,
    counters,
    clockState: clock.state,
    getDeviceState,
    emitEvent,
    updateSystem,
    startProcess,
    killProcess,
    openApp,
    advanceTime,
    getTileView,
    getWidgetView: () => resolveWidgetView(system.views.widget, getDeviceState()),
    unlockScreen: () => updateSystem({isScreenOn: true}, 'screenOn'),
    lockScreen: () => updateSystem({isScreenOn: false}, 'screenOff'),
    /** Android stops the service and leaves the process alive. */
    stopService() {
      if (process === null) return;
      process.isServiceRunning = false;
      emitEvent('deviceChange');
    },
    lightLockScreen: () => emitEvent('deviceChange'),
    setPermission(permissionName, isGranted) {
      const permissions = {...system.permissions, [permissionName]: isGranted};
      updateSystem({permissions}, 'permissionChange');
    },
    setCallType: callType => updateSystem({callType}),
    setDisplaySize: (widthPx, heightPx) => updateSystem({display: {widthPx, heightPx}}),
    setWallClock: isoTime => updateClock({wallClockMs: Date.parse(isoTime)}),
    setTimeZone: timeZone => updateClock({timeZone}),
    /** Sends no shutdown event, and ends unlocked: Android starts services after the first unlock. */
    rebootDevice(offDurationMs) {
      killProcess();
      clock.reboot(offDurationMs);
      Object.assign(system, {isScreenOn: true, packageId: LAUNCHER_PACKAGE_ID, callType: null});
      if (system.isServiceEnabled && !system.isServiceStartRefused) startProcess();
    },
    tapTile() {
      if (getTileView()?.opensApp ?? true) openApp(SUNSPOT_PACKAGE_ID);
      else emitEvent('pauseRequest');
    },
    tapNotificationAction(actionType) {
      if (actionType === 'fix') system.openedSettings = 'overlay';
      else emitEvent(`${actionType}Request`);
    },
    tapWidget() {
      openApp(SUNSPOT_PACKAGE_ID);
      emitEvent('openHomeRequest');
    },
    isProcessRunning: () => process !== null,
    isForegroundTracked: () => process?.isForegroundTracked ?? false,
    getOverlayView: () => process?.overlayView ?? null,
    getOverlayRecovery: () =>
      process?.recovery?.endElapsedMs > clock.state.elapsedMs ? process.recovery : null,
    getNotificationView: () => (process?.isServiceRunning ? system.views.notification : null),
  };
}
