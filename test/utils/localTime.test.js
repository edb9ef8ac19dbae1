import {HOUR_MS} from '../../src/constants/time';
import {
  getLocalDate,
  getTimeOfDayMs,
  listDates,
  shiftTimeOfDay,
  splitAtMidnight,
} from '../../src/utils/localTime';

test.each([
  ['2027-01-11T22:59:59.999Z', 1, '2027-01-11'],
  ['2027-01-11T23:00:00.000Z', 1, '2027-01-12'],
  ['2027-01-01T04:59:59.999Z', -5, '2026-12-31'],
  ['2027-01-11T18:15:00.000Z', 5.75, '2027-01-12'],
])('%s at an offset of %d h is on %s', (isoTime, offsetHours, date) => {
  const timestamp = {wallClockMs: Date.parse(isoTime), utcOffsetMs: offsetHours * HOUR_MS};

  expect(getLocalDate(timestamp)).toBe(date);
});

test('the time of day is positive when the clock resets to 1970 west of Greenwich', () => {
  expect(getTimeOfDayMs({wallClockMs: 0, utcOffsetMs: -5 * HOUR_MS})).toBe(19 * HOUR_MS);
});

test('splitAtMidnight returns one segment for each local date', () => {
  const segments = splitAtMidnight({startMs: 0, endMs: 48 * HOUR_MS, utcOffsetMs: HOUR_MS});

  expect(segments).toEqual([
    {date: '1970-01-01', startMs: 0, endMs: 23 * HOUR_MS},
    {date: '1970-01-02', startMs: 23 * HOUR_MS, endMs: 47 * HOUR_MS},
    {date: '1970-01-03', startMs: 47 * HOUR_MS, endMs: 48 * HOUR_MS},
  ]);
});

test('listDates includes a leap day', () => {
  expect(listDates('2028-03-01', 3)).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

test.each([
  ['23:45', 15, '00:00'],
  ['00:00', -15, '23:45'],
])('%s shifted by %i min is %s', (timeOfDay, minuteCount, expectedTime) => {
  expect(shiftTimeOfDay(timeOfDay, minuteCount)).toBe(expectedTime);
});
