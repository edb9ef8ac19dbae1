import {createSampleHistory} from '../../dev/fakes/createSampleHistory';
import {MINUTE_MS} from '../../src/constants/time';
import {createHarness} from '../support/createHarness';
import {restartProcess, startSession} from '../support/sessions';

const NINETY_DAYS = createSampleHistory({lastDate: '2027-01-11', dayCount: 90});

const getSummary = (options, dayCount = 7) =>
  createHarness(options).getServices().history.getSummary(dayCount);

test.each([
  [false, 7, 7],
  [false, 30, 7],
  [false, 90, 7],
  [true, 30, 30],
  [true, 90, 90],
])('with isPro %s, a range of %i days has %i rows', (isPro, dayCount, rowCount) => {
  const summary = getSummary({isPro, dayStats: NINETY_DAYS}, dayCount);

  expect(summary.dayStats).toEqual(
    NINETY_DAYS.slice(0, rowCount).map(({date}) => expect.objectContaining({date})),
  );
});

test('only recorded days in the range have rows', () => {
  const dates = ['2027-01-12', '2027-01-09', '2027-01-05', '2027-01-04'];

  const summary = getSummary({dayStats: dates.map(date => ({date}))});

  expect(summary.dayStats).toMatchObject([{date: '2027-01-09'}, {date: '2027-01-05'}]);
});

test('the average and the goal counts use completed days only', () => {
  const summary = getSummary({
    settings: {goalMin: 60},
    dayStats: [
      {date: '2027-01-11', screenSec: 60, goalMin: 60},
      {date: '2027-01-10', screenSec: 3600, goalMin: 60},
      {date: '2027-01-09', screenSec: 7200, goalMin: 60},
      {date: '2027-01-07', screenSec: 1800, goalMin: null},
    ],
  });

  expect(summary).toMatchObject({averageSec: 4200, goalDayCount: 2, goalMetDayCount: 1});
});

test('there is no average on the first day', () => {
  expect(getSummary({dayStats: [{date: '2027-01-11', screenSec: 60}]}).averageSec).toBeNull();
});

test('an unknown range is rejected', () => {
  expect(() => getSummary({}, 14)).toThrow('dayCount must be one of 7,30,90, received 14');
});

describe('deleteHistory', () => {
  test('removes every stored day', () => {
    const {getServices, storage} = startSession({dayStats: NINETY_DAYS});

    getServices().history.deleteHistory();

    expect(storage.listDayStats()).toEqual([]);
  });

  test("removes Home's notices about the deleted time", () => {
    const {getServices, getSnapshot} = startSession({engineState: {interruptionSec: 3600}});

    getServices().history.deleteHistory();

    expect(getSnapshot()).toMatchObject({interruptionSec: null, lastBreak: null});
  });

  test('keeps the dot and the used pauses', () => {
    const {device, getServices, getSnapshot} = startSession({coverage: 0.5});
    device.tapTile();

    getServices().history.deleteHistory();
    restartProcess(device);

    expect(getSnapshot()).toMatchObject({coverage: 0.5, remainingPauseCount: 2});
  });

  test('today counts again from 0', () => {
    const {device, getServices, getSnapshot} = startSession();
    device.advanceTime(10 * MINUTE_MS);

    getServices().history.deleteHistory();
    device.advanceTime(MINUTE_MS);

    expect(getSnapshot().todayStat).toMatchObject({screenSec: 60, unlocks: 0});
  });
});
