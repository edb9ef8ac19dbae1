import fc from 'fast-check';
import {MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {assertProperty} from './assertProperty';
import {replayUsage} from './replayUsage';
import {uninterruptedUsage} from './steps';

const CLOCK_STEP_NAMES = ['shiftClock', 'setTimeZone'];

/** Replays `usage` with a tick every `tickIntervalMs`, or as scheduled if that is null. */
async function replayAndReadResult(usage, tickIntervalMs) {
  const options = {...usage, system: {tickDelayOverrideMs: tickIntervalMs}};
  const {device, getSnapshot} = await replayUsage(options, (harness, [name], applyStep) => {
    // A date is seen only by an event, so every replay has to see the date that a change leaves.
    if (CLOCK_STEP_NAMES.includes(name)) harness.device.emitEvent('tick');
    return applyStep();
  });
  device.emitEvent('tick');
  const {status, coverage, driftX, driftY, pauseRemainingSec, remainingPauseCount, dayStats} =
    getSnapshot();
  return {status, coverage, driftX, driftY, pauseRemainingSec, remainingPauseCount, dayStats};
}

/** Allows for floating-point error, and for the 1 ms by which it can move a rounded time. */
function createApproximation(result) {
  return {
    ...result,
    coverage: expect.closeTo(result.coverage, 8),
    driftX: expect.closeTo(result.driftX, 8),
    driftY: expect.closeTo(result.driftY, 8),
    dayStats: result.dayStats.map(dayStat => ({
      ...dayStat,
      darkestCoverage: expect.closeTo(dayStat.darkestCoverage, 8),
      darkestAt: dayStat.darkestAt === null ? null : expect.closeTo(dayStat.darkestAt, -0.5),
    })),
  };
}

test('results do not depend on the tick interval', () =>
  assertProperty(
    uninterruptedUsage,
    fc.integer({min: 3 * SECOND_MS, max: 60 * MINUTE_MS}),
    async (usage, tickIntervalMs) => {
      const expectedResult = await replayAndReadResult(usage, null);

      const result = await replayAndReadResult(usage, tickIntervalMs);

      expect(result).toEqual(createApproximation(expectedResult));
    },
  ));

test('results do not depend on duplicate events', () =>
  assertProperty(uninterruptedUsage, async usage => {
    const steps = usage.steps.filter(([name]) => name !== 'repeatEvent');
    const expectedResult = await replayAndReadResult({...usage, steps}, null);

    const result = await replayAndReadResult(usage, null);

    expect(result).toEqual(createApproximation(expectedResult));
  }));
