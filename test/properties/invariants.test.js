import {MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {openSqliteStorage} from '../../src/storage/openSqliteStorage';
import {getLocalDate} from '../../src/utils/localTime';
import {restartProcess} from '../support/sessions';
import {setUpSqlite} from '../support/sqlite';
import {assertProperty} from './assertProperty';
import {replayUsage} from './replayUsage';
import {anyUsage, uninterruptedUsage} from './steps';

const openDatabase = setUpSqlite();

function sumDayStats({dayStats}, fieldName) {
  return dayStats.reduce((sum, dayStat) => sum + dayStat[fieldName], 0);
}

function checkAfterEachStep(usage, checkHarness) {
  return replayUsage(usage, async (harness, _step, applyStep) => {
    await applyStep();
    checkHarness(harness);
  });
}

/** Measures each session from the device's state alone, without the engine. */
async function replayAndListSessionsMs(usage) {
  const sessionsMs = [0];
  const harness = await replayUsage(usage, ({device}, [name, argument], applyStep) => {
    const {isScreenOn, isServiceRunning, permissions, callType} = device.getDeviceState();
    const isInUse = isScreenOn && isServiceRunning && permissions.overlay && callType !== 'phone';
    if (!isInUse) sessionsMs.push(0);
    else if (name === 'advanceTime') sessionsMs[sessionsMs.length - 1] += argument;
    return applyStep();
  });
  return {sessionsMs, snapshot: readCurrentSnapshot(harness)};
}

function readCurrentSnapshot({device, getSnapshot}) {
  device.startProcess();
  device.emitEvent('deviceChange');
  return getSnapshot();
}

test('coverage stays within 0 to 1', () =>
  assertProperty(anyUsage, async usage => {
    await checkAfterEachStep(usage, ({getSnapshot}) => {
      expect(getSnapshot().coverage).toBeGreaterThanOrEqual(0);
      expect(getSnapshot().coverage).toBeLessThanOrEqual(1);
    });
  }));

test('the engine never fails', () =>
  assertProperty(anyUsage, async usage => {
    await checkAfterEachStep(usage, ({getSnapshot}) => {
      expect(getSnapshot().hasFailed).toBe(false);
    });
  }));

test('SQLite accepts every write', () =>
  assertProperty(anyUsage, async usage => {
    const consoleWarn = jest.spyOn(console, 'warn');
    const storage = openSqliteStorage(openDatabase().executeSql);

    await replayUsage({...usage, storage});

    expect(consoleWarn).not.toHaveBeenCalled();
  }));

test('the dot stays on screen', () =>
  assertProperty(anyUsage, async usage => {
    await checkAfterEachStep(usage, ({device}) => {
      const {widthPx, heightPx} = device.system.display;
      const {centerXPx = 0, centerYPx = 0, diameterPx = 0} = device.getOverlayView() ?? {};
      const marginPx = Math.min(centerXPx, centerYPx, widthPx - centerXPx, heightPx - centerYPx);
      expect(marginPx).toBeGreaterThanOrEqual(diameterPx / 2);
    });
  }));

test('recorded screen time never exceeds the time in use', () =>
  assertProperty(anyUsage, async usage => {
    const {sessionsMs, snapshot} = await replayAndListSessionsMs(usage);

    const inUseMs = sessionsMs.reduce((sum, sessionMs) => sum + sessionMs);
    expect(sumDayStats(snapshot, 'screenSec') * SECOND_MS).toBeLessThanOrEqual(inUseMs);
  }));

test('without an interruption, screen time is exactly that of the sessions over 60 s', () =>
  assertProperty(uninterruptedUsage, async usage => {
    const {sessionsMs, snapshot} = await replayAndListSessionsMs(usage);

    const expectedSec = sessionsMs
      .filter(sessionMs => sessionMs > MINUTE_MS)
      .reduce((sum, sessionMs) => sum + Math.floor(sessionMs / SECOND_MS), 0);
    expect(sumDayStats(snapshot, 'screenSec')).toBe(expectedSec);
  }));

test('pauses never exceed the allowance between date changes', () =>
  assertProperty(anyUsage, async usage => {
    let grantedCount = 0;

    await replayUsage(usage, async ({device, storage, getSnapshot}, [name], applyStep) => {
      const getDate = () => getLocalDate(device.getDeviceState().timestamp);
      const getPauseEndMs = () =>
        Math.max(getSnapshot().pauseEndElapsedMs, device.clockState.elapsedMs);
      const [previousDate, previousPauseEndMs] = [getDate(), getPauseEndMs()];

      await applyStep();

      if (getDate() !== previousDate) grantedCount = 0;
      if (name !== 'requestPause' || getPauseEndMs() <= previousPauseEndMs) return;
      grantedCount += 1;
      const allowance = storage.getEntitlement()?.pro ? storage.getSettings().pausesPerDay : 3;
      expect(grantedCount).toBeLessThanOrEqual(allowance);
    });
  }));

describe('a kill at any moment', () => {
  async function replayWithAndWithoutKill(initialUsage, lastSteps = []) {
    const usage = {...initialUsage, steps: [...initialUsage.steps, ...lastSteps]};
    const intactSnapshot = readCurrentSnapshot(await replayUsage(usage));
    const harness = await replayUsage(usage);
    restartProcess(harness.device);
    return [intactSnapshot, harness.getSnapshot()];
  }

  test('loses at most 65 s', () =>
    assertProperty(anyUsage, async usage => {
      const snapshots = await replayWithAndWithoutKill(usage);

      const [intactSec, killedSec] = snapshots.map(snapshot => sumDayStats(snapshot, 'screenSec'));
      expect(intactSec - killedSec).toBeLessThanOrEqual(65);
    }));

  test('loses no unlock, even the latest', () =>
    assertProperty(anyUsage, async usage => {
      const [intact, killed] = await replayWithAndWithoutKill(usage, [['unlockScreen']]);

      expect(sumDayStats(killed, 'unlocks')).toBe(sumDayStats(intact, 'unlocks'));
    }));

  test('refunds no pause, even the latest', () =>
    assertProperty(anyUsage, async usage => {
      const [intact, killed] = await replayWithAndWithoutKill(usage, [['requestPause']]);

      expect(killed.remainingPauseCount).toBeLessThanOrEqual(intact.remainingPauseCount);
    }));
});
