import fc from 'fast-check';
import {MINUTE_MS} from '../../src/constants/time';

// One test replays many sequences, which can exceed the default timeout on a busy machine.
jest.setTimeout(10 * MINUTE_MS);

/** The seed is fixed, so that a run repeats. Set both variables to search more widely. */
export function assertProperty(...propertyArguments) {
  return fc.assert(fc.asyncProperty(...propertyArguments), {
    seed: Number(process.env.PROPERTY_SEED ?? 1),
    numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 30),
  });
}
