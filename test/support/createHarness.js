import {createFakeBilling, createFakePurchase} from '../../dev/fakes/createFakeBilling';
import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {SAMPLE_APPS} from '../../dev/fakes/sampleApps';
import {seedStorage} from '../../dev/fakes/seedStorage';
import {createAppServices} from '../../src/services/createAppServices';
import {createFakeStorage} from './createFakeStorage';

const NO_PERMISSIONS = {overlay: false, usageAccess: false, notifications: false};

/**
 * Runs the real services on a fake device: enabled, all permissions granted, screen off,
 * 1080 × 2400. `seed` takes the options of `seedStorage`; `system` overrides the device's state.
 * `isFreshInstall` starts with empty storage and no permissions instead.
 *
 * JavaScript timers fire only if a test advances them, and `Date.now` follows the device's clock.
 */
export function createHarness({
  startTime = '2027-01-11T12:00:00+01:00',
  timeZone = 'Europe/Berlin',
  isFreshInstall = false,
  system,
  storage = createFakeStorage(),
  billing,
  ...seed
} = {}) {
  const playBilling =
    billing ?? createFakeBilling({purchase: seed.isPro ? createFakePurchase() : null});
  let services = null;

  const device = createFakeDevice({
    clock: {wallClockMs: Date.parse(startTime), timeZone},
    system: {
      apps: SAMPLE_APPS,
      isServiceEnabled: !isFreshInstall && seed.settings?.enabled !== false,
      ...(isFreshInstall && {permissions: NO_PERMISSIONS}),
      ...system,
    },
    onProcessStart(bridge) {
      services = createAppServices({bridge, billing: playBilling, openStorage: () => storage});
    },
  });

  // Reinstalling the fake timers also discards the previous harness's timers and `Date.now`.
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
  Date.now = () => device.clockState.wallClockMs;

  if (!isFreshInstall) seedStorage(storage, device.getDeviceState().timestamp, seed);
  device.startProcess();

  return {
    device,
    billing: playBilling,
    storage,
    getServices: () => services,
    getSnapshot: () => services.engine.getSnapshot(),
  };
}
