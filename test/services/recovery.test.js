import {SUNSPOT_PACKAGE_ID} from '../../dev/fakes/createFakeDevice';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {restartProcess, startSession} from '../support/sessions';

describe('process death, or an app update', () => {
  test('the dot and the figures return', () => {
    const {device, getSnapshot} = startSession();
    device.advanceTime(605 * SECOND_MS);
    const {coverage, todayStat} = getSnapshot();
    const overlayView = device.getOverlayView();

    restartProcess(device);

    expect(getSnapshot()).toMatchObject({status: 'active', coverage, todayStat});
    expect(device.getOverlayView()).toEqual(overlayView);
  });

  test('finding the screen on starts a session but is not an unlock', () => {
    const {device, getSnapshot} = startSession();
    device.advanceTime(10 * MINUTE_MS);

    restartProcess(device, 5 * SECOND_MS);

    expect(getSnapshot()).toMatchObject({graceRemainingSec: 60, todayStat: {unlocks: 1}});
  });

  test('a break starts again at the restart', () => {
    const {device, getSnapshot} = startSession();
    device.lockScreen();

    restartProcess(device, HOUR_MS);
    device.advanceTime(10 * MINUTE_MS);
    device.unlockScreen();

    expect(getSnapshot().todayStat).toMatchObject({longestBreakSec: 600, unlocks: 2});
  });

  test('a clock change during the gap does not lengthen it', () => {
    const {device, getSnapshot} = startSession({coverage: 0.6});
    device.killProcess();

    device.setWallClock('2027-01-11T20:00:00+01:00');
    restartProcess(device, 10 * MINUTE_MS);

    expect(getSnapshot().coverage).toBeCloseTo(0.6 / Math.E, 10);
  });
});

describe.each([
  ['without a process', restartProcess],
  ['powered off', (device, durationMs) => device.rebootDevice(durationMs)],
])('time %s', (_name, skipTime) => {
  test('clears coverage', () => {
    const {device, getSnapshot} = startSession({coverage: 0.6});

    skipTime(device, 10 * MINUTE_MS);

    expect(getSnapshot().coverage).toBeCloseTo(0.6 / Math.E, 10);
  });

  test('elapses a pause', () => {
    const {device} = startSession();
    device.tapTile();

    skipTime(device, 2 * MINUTE_MS);

    expect(device.getTileView().label).toBe('Paused 3:00');
  });
});

describe('reboot', () => {
  test('the service restarts, and the first unlock counts', () => {
    const {device, getSnapshot} = startSession();

    device.rebootDevice(MINUTE_MS);

    expect(getSnapshot()).toMatchObject({status: 'active', todayStat: {unlocks: 2}});
  });

  test('without a new boot count, a reset monotonic clock falls back to the wall clock', () => {
    const {device, getSnapshot} = startSession({coverage: 0.6});
    device.killProcess();
    device.advanceTime(10 * MINUTE_MS);
    device.clockState.elapsedMs = 0;

    device.startProcess();

    expect(getSnapshot().coverage).toBeCloseTo(0.6 / Math.E, 10);
  });

  test('a clock that is earlier after the boot counts as no time', () => {
    const {device, getSnapshot} = startSession({coverage: 0.6});
    device.tapTile();

    device.rebootDevice(-HOUR_MS);

    expect(getSnapshot()).toMatchObject({coverage: 0.6, pauseRemainingSec: 300});
  });
});

describe('interruption notice', () => {
  function openAfterKill(device, gapMs) {
    device.killProcess();
    device.advanceTime(gapMs);
    device.openApp(SUNSPOT_PACKAGE_ID);
  }

  /** Reboots with the service refused, and opens Sunspot `uptimeMs` after the boot. */
  function openAfterRefusedBoot(device, {offDurationMs, uptimeMs}) {
    device.system.isServiceStartRefused = true;
    device.rebootDevice(offDurationMs);
    device.system.isServiceStartRefused = false;
    openAfterKill(device, uptimeMs);
  }

  test.each([
    [600, null, false],
    [601, 601, true],
  ])('a gap of %i s is reported as %s', (gapSec, interruptionSec, isPartial) => {
    const {device, getSnapshot} = startSession();

    openAfterKill(device, gapSec * SECOND_MS);

    expect(getSnapshot()).toMatchObject({interruptionSec, todayStat: {isPartial}});
  });

  test('a kill in use is reported, even if Android restarts the service', () => {
    const {device, getSnapshot} = startSession();

    restartProcess(device, HOUR_MS);

    expect(getSnapshot().interruptionSec).toBe(3600);
  });

  test('a kill with the screen off is reported if the user has to open the app', () => {
    const {device, getSnapshot} = startSession();
    device.lockScreen();

    openAfterKill(device, HOUR_MS);

    expect(getSnapshot().interruptionSec).toBe(3600);
  });

  test('a clock change while the service is stopped does not change the gap', () => {
    const {device, getSnapshot} = startSession();
    device.stopService();

    device.setWallClock('2027-01-11T18:00:00+01:00');
    device.advanceTime(HOUR_MS);
    device.openApp(SUNSPOT_PACKAGE_ID);

    expect(getSnapshot().interruptionSec).toBe(3600);
  });

  test('a gap across midnight marks both days as partly recorded', () => {
    const {device, storage} = startSession();

    openAfterKill(device, 20 * HOUR_MS);

    expect(storage.listDayStats()).toMatchObject([{isPartial: true}, {isPartial: true}]);
  });

  test('a service that Android stopped without ending the process is reported', () => {
    const {device, getSnapshot} = startSession();

    device.stopService();
    device.advanceTime(HOUR_MS);
    device.openApp(SUNSPOT_PACKAGE_ID);

    expect(getSnapshot().interruptionSec).toBe(3600);
  });

  test.each([
    [20, null],
    [3600, 3600],
  ])('%i s after a boot without the service, the gap is %s', (uptimeSec, interruptionSec) => {
    const {device, getSnapshot} = startSession();

    openAfterRefusedBoot(device, {offDurationMs: 8 * HOUR_MS, uptimeMs: uptimeSec * SECOND_MS});

    expect(getSnapshot().interruptionSec).toBe(interruptionSec);
  });

  test('a gap that starts on an unrecorded day adds no empty row for it', () => {
    const {device, storage} = startSession();

    openAfterRefusedBoot(device, {offDurationMs: 24 * HOUR_MS, uptimeMs: 24 * HOUR_MS});

    expect(storage.listDayStats()).toMatchObject([{date: '2027-01-13'}, {date: '2027-01-11'}]);
  });

  test('time switched off is not reported', () => {
    const {device, getServices, getSnapshot} = startSession({settings: {enabled: false}});

    openAfterKill(device, 5 * HOUR_MS);
    getServices().settings.updateSettings({enabled: true});

    expect(getSnapshot().interruptionSec).toBeNull();
  });

  test('a restart during the night, with the screen off, is not reported', () => {
    const {device, getSnapshot} = startSession();
    device.lockScreen();
    device.advanceTime(5 * HOUR_MS);

    restartProcess(device, SECOND_MS);

    expect(getSnapshot().interruptionSec).toBeNull();
  });

  test('it survives a restart', () => {
    const {device, getSnapshot} = startSession();
    openAfterKill(device, HOUR_MS);

    restartProcess(device);

    expect(getSnapshot().interruptionSec).toBe(3600);
  });

  test('once dismissed, it does not return', () => {
    const {device, getServices, getSnapshot} = startSession();
    openAfterKill(device, HOUR_MS);

    getServices().engine.dismissInterruption();
    restartProcess(device);

    expect(getSnapshot().interruptionSec).toBeNull();
  });
});
