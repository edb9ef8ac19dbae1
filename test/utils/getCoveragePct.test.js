import {getCoveragePct} from '../../src/utils/getCoveragePct';

test.each([
  [0, 0],
  [0.416, 42],
  [0.999, 99],
  [1, 100],
])('coverage %d is shown as %i percent', (coverage, coveragePct) => {
  expect(getCoveragePct(coverage)).toBe(coveragePct);
});
