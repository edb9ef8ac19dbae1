import {getGoalProgress, getGoalStatus} from '../../src/engine/goal';

const TODAY = '2027-01-11';
const YESTERDAY = '2027-01-10';

test.each([
  [TODAY, 3600, 60, 'onTrack'],
  [TODAY, 3601, 60, 'notMet'],
  [YESTERDAY, 3600, 60, 'met'],
  [YESTERDAY, 3601, 60, 'notMet'],
  [YESTERDAY, 3601, null, 'none'],
])('%s with %i s and goal %s is %s', (date, screenSec, goalMin, status) => {
  expect(getGoalStatus({date, screenSec, goalMin}, TODAY)).toBe(status);
});

test.each([
  [0, {isExceeded: false, differenceMin: 60, progress: 0, overflowProgress: 0}],
  [3600, {isExceeded: false, differenceMin: 0, progress: 1, overflowProgress: 0}],
  [3601, {isExceeded: true, differenceMin: 1, progress: 1, overflowProgress: 1 / 60}],
  [4500, {isExceeded: true, differenceMin: 15, progress: 1, overflowProgress: 0.25}],
  [10800, {isExceeded: true, differenceMin: 120, progress: 1, overflowProgress: 1}],
])('%i s against a goal of 60 min gives %j', (screenSec, expectedProgress) => {
  expect(getGoalProgress({screenSec, goalMin: 60})).toEqual(expectedProgress);
});

test('there is no progress without a goal', () => {
  expect(getGoalProgress({screenSec: 60, goalMin: null})).toBeNull();
});
