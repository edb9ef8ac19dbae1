/** Rounds `coverage` (0 to 1) to a whole percentage. 100 is reserved for totality. */
export function getCoveragePct(coverage) {
  return coverage === 1 ? 100 : Math.min(99, Math.round(coverage * 100));
}
