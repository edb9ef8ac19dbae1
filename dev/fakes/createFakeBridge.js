import isEqual from 'fast-deep-equal';

/**
 * The bridge of one process on the fake device. `system` is Android's state, which outlives the
 * process; `process` is what the native module holds. Like the Kotlin, it contains no product rule.
 */
export function createFakeBridge({clock, system, process, counters, getDeviceState, emitEvent}) {
  function setServiceRunning(isServiceRunning) {
    if (process.isServiceRunning === isServiceRunning) return;
    process.isServiceRunning = isServiceRunning;
    emitEvent('deviceChange');
  }

  function storeView(surface, view) {
    counters[`${surface}Updates`] += 1;
    if (isEqual(view, system.views[surface])) counters.unchangedUpdates += 1;
    system.views[surface] = view;
  }

  async function openSystemSettings(target) {
    system.openedSettings = target;
    return system.hasSettingsScreens;
  }

  return {
    getDeviceState,
    subscribe(listener) {
      process.listeners.add(listener);
      return () => process.listeners.delete(listener);
    },
    startService() {
      system.isServiceEnabled = true;
      if (!system.isServiceStartRefused) setServiceRunning(true);
    },
    stopService() {
      system.isServiceEnabled = false;
      setServiceRunning(false);
    },
    scheduleTick(delayMs) {
      process.tickElapsedMs = clock.state.elapsedMs + (system.tickDelayOverrideMs ?? delayMs);
    },
    cancelTick() {
      process.tickElapsedMs = null;
    },
    setForegroundTracking(isEnabled) {
      process.isForegroundTracked = isEnabled;
      if (isEnabled) emitEvent('foregroundApp');
    },
    renderOverlay(view) {
      counters.overlayUpdates += 1;
      process.overlayView = view;
    },
    playOverlayRecovery(recovery) {
      process.recovery = {...recovery, endElapsedMs: clock.state.elapsedMs + recovery.durationMs};
    },
    cancelOverlayRecovery() {
      process.recovery = null;
    },
    renderNotification: view => storeView('notification', view),
    renderTile: view => storeView('tile', view),
    renderWidget: view => storeView('widget', view),
    async listLaunchableApps() {
      if (system.appListOutcome === 'hang') await new Promise(() => {});
      if (system.appListOutcome === 'error') throw new Error('PackageManager is unavailable');
      return system.apps.map(({packageId, label, isNavigation = false}) => ({
        packageId,
        label,
        isNavigation,
      }));
    },
    getAppIconUri: async packageId =>
      system.apps.find(app => app.packageId === packageId)?.iconUri ?? null,
    openSystemSettings,
    requestNotificationPermission: () => openSystemSettings('notifications'),
    requestAddTile: async () => system.addTileOutcome,
    requestPinWidget: async () => system.pinWidgetOutcome,
  };
}
