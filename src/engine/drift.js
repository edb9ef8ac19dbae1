// The centre follows the three-petalled rose r = MAX_OFFSET × sin(3 × phase). It starts at the
// anchor, and its speed is at most 3 × MAX_OFFSET per radian.
import {SECOND_MS} from '../constants/time';

const MAX_OFFSET = 0.15;
const PETAL_COUNT = 3;
const MAX_SPEED_PX_PER_SEC = 1.9;

export const DRIFT_PERIOD = Math.PI;

/** Returns the offset from the anchor in fractions of the screen width. */
export function getDriftOffset(driftPhase) {
  const radius = MAX_OFFSET * Math.sin(PETAL_COUNT * driftPhase);
  return {driftX: radius * Math.cos(driftPhase), driftY: radius * Math.sin(driftPhase)};
}

export function advanceDrift({driftPhase, durationMs, screenWidthPx}) {
  const radiansPerSec = MAX_SPEED_PX_PER_SEC / (PETAL_COUNT * MAX_OFFSET * screenWidthPx);
  const nextPhase = (driftPhase + (radiansPerSec * durationMs) / SECOND_MS) % DRIFT_PERIOD;
  return {driftPhase: nextPhase, ...getDriftOffset(nextPhase)};
}
