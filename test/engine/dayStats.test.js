import {createSampleHistory} from '../../dev/fakes/createSampleHistory';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {EXEMPT_MAPS_RULES, MAPS, startSession, takeBreak} from '../support/sessions';

describe('screen time', () => {
  test('includes paused and hidden time', () => {
    const {device, getSnapshot} = startSession({appRules: EXEMPT_MAPS_RULES});

    device.tapTile();
    device.advanceTime(5 * MINUTE_MS);
    device.openApp(MAPS);
    device.advanceTime(5 * MINUTE_MS);

    expect(getSnapshot().todayStat.screenSec).toBe(600);
  });

  test('a grace period that crosses midnight is split between the days', () => {
    const {device, storage} = startSession({startTime: '2027-01-11T23:59:40+01:00'});

    device.advanceTime(90 * SECOND_MS);
    device.lockScreen();

    expect(storage.listDayStats()).toMatchObject([{screenSec: 70}, {screenSec: 20}]);
  });
});

describe('longest break', () => {
  test('a shorter break does not replace it', () => {
    const {device, getSnapshot} = startSession();

    takeBreak(device, 40 * MINUTE_MS);
    takeBreak(device, 10 * MINUTE_MS);

    expect(getSnapshot().todayStat.longestBreakSec).toBe(2400);
  });

  test('a quick check ends a break', () => {
    const {device, getSnapshot} = startSession();

    takeBreak(device, HOUR_MS);
    device.advanceTime(5 * SECOND_MS);
    takeBreak(device, HOUR_MS);

    expect(getSnapshot().todayStat.longestBreakSec).toBe(3600);
  });

  test('a clock change during a break does not change its length', () => {
    const {device, getSnapshot} = startSession();
    device.lockScreen();

    device.setWallClock('2027-01-11T18:00:00+01:00');
    device.advanceTime(HOUR_MS);
    device.unlockScreen();

    expect(getSnapshot().todayStat.longestBreakSec).toBe(3600);
  });

  test('the whole break belongs to the day on which it ends', () => {
    const {device, storage} = startSession({startTime: '2027-01-11T23:00:00+01:00'});

    takeBreak(device, 8 * HOUR_MS);

    expect(storage.listDayStats()).toMatchObject([{longestBreakSec: 28800}, {longestBreakSec: 0}]);
  });
});

describe('darkest moment', () => {
  test('keeps the maximum with its time and UTC offset', () => {
    const {device, getSnapshot} = startSession();
    device.advanceTime(10 * MINUTE_MS);
    const {coverage} = getSnapshot();

    takeBreak(device, HOUR_MS);
    device.advanceTime(5 * MINUTE_MS);

    expect(getSnapshot().todayStat).toMatchObject({
      darkestCoverage: coverage,
      darkestAt: Date.parse('2027-01-11T12:10:00+01:00'),
      darkestUtcOffsetMs: HOUR_MS,
    });
  });

  test('at totality, is the time at which totality was first reached', () => {
    const {device, getSnapshot} = startSession();

    device.advanceTime(HOUR_MS);

    expect(getSnapshot().todayStat.darkestAt).toBe(Date.parse('2027-01-11T12:30:30.500+01:00'));
  });

  test('growth until midnight is dated before midnight', () => {
    const {device, storage} = startSession({startTime: '2027-01-11T23:50:00+01:00'});

    device.advanceTime(20 * MINUTE_MS);

    expect(storage.listDayStats()[1].darkestAt).toBe(Date.parse('2027-01-11T23:59:59.999+01:00'));
  });

  test('ignores coverage that remained while the screen was off', () => {
    const {device, getSnapshot} = startSession({
      startTime: '2027-01-11T23:59:00+01:00',
      coverage: 1,
    });

    takeBreak(device, 10 * MINUTE_MS);

    expect(getSnapshot().todayStat.darkestCoverage).toBeCloseTo(1 / Math.E, 10);
  });
});

describe('goal', () => {
  test.each([120, null])("changing it to %s updates today's row", goalMin => {
    const {getServices, storage} = startSession({settings: {goalMin: 60}});

    getServices().settings.updateSettings({goalMin});

    expect(storage.listDayStats()).toMatchObject([{goalMin}]);
  });

  test("today's row takes the goal even if the process died before the row was saved", () => {
    const {getSnapshot} = startSession({
      settings: {goalMin: 120},
      dayStats: [{date: '2027-01-11', goalMin: 60}],
    });

    expect(getSnapshot().todayStat.goalMin).toBe(120);
  });
});

describe('retention', () => {
  const dayStats = createSampleHistory({lastDate: '2027-01-10', dayCount: 90});

  test('a new day removes the oldest of 90', () => {
    const {storage} = startSession({dayStats});

    expect(storage.listDayStats().slice(1)).toEqual(dayStats.slice(0, 89));
  });

  test('a clock that is years ahead erases only one day', () => {
    const {storage} = startSession({dayStats, startTime: '2037-01-11T12:00:00+01:00'});

    expect(storage.listDayStats().slice(1)).toEqual(dayStats.slice(0, 89));
  });

  test('a clock that is years behind erases nothing and still records today', () => {
    const {device, storage} = startSession({dayStats, startTime: '2017-01-11T12:00:00+01:00'});

    device.advanceTime(2 * MINUTE_MS);
    device.lockScreen();

    expect(storage.listDayStats()).toMatchObject([...dayStats, {screenSec: 120}]);
  });

  test('a day without use has no row', () => {
    const {device, storage} = startSession();

    takeBreak(device, 2 * DAY_MS);

    expect(storage.listDayStats()).toMatchObject([{date: '2027-01-13'}, {date: '2027-01-11'}]);
  });
});

describe('time zone', () => {
  test('later use belongs to the new local date', () => {
    const {device, storage} = startSession({startTime: '2027-01-11T20:00:00+01:00'});
    device.advanceTime(2 * MINUTE_MS);

    device.setTimeZone('Asia/Tokyo');
    device.advanceTime(3 * MINUTE_MS);
    device.lockScreen();

    expect(storage.listDayStats()).toMatchObject([
      {date: '2027-01-12', screenSec: 180},
      {date: '2027-01-11', screenSec: 120},
    ]);
  });

  test('a date that recurs continues its row', () => {
    const {device, storage} = startSession({
      startTime: '2027-01-12T01:00:00+01:00',
      dayStats: [{date: '2027-01-11', screenSec: 1000}],
    });

    device.setTimeZone('America/New_York');
    device.advanceTime(2 * MINUTE_MS);
    device.lockScreen();

    expect(storage.listDayStats()[1]).toMatchObject({date: '2027-01-11', screenSec: 1120});
  });
});
