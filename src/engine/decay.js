import {MINUTE_MS} from '../constants/time';

const TIME_CONSTANTS_PER_CLEAR = 3;
const MIN_COVERAGE = 0.005;

/** Returns `coverage` after `breakMs` of exponential decay. A result below 0.005 becomes 0. */
export function decayCoverage({coverage, breakMs, clearMin}) {
  if (breakMs <= 0) return coverage;
  const timeConstantMs = (clearMin * MINUTE_MS) / TIME_CONSTANTS_PER_CLEAR;
  const nextCoverage = coverage * Math.exp(-breakMs / timeConstantMs);
  return nextCoverage < MIN_COVERAGE ? 0 : nextCoverage;
}
