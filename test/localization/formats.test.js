import {LANGUAGES} from '../../src/constants/settings';
import {HOUR_MS} from '../../src/constants/time';
import {createTranslator} from '../../src/localization/createTranslator';

const create24HourTranslator = locale => createTranslator({locale, is24HourFormat: true});
const create12HourTranslator = locale => createTranslator({locale, is24HourFormat: false});

describe('durations', () => {
  test.each([
    ['en', 0, '0 min'],
    ['en', 59, '59 min'],
    ['en', 60, '1h'],
    ['en', 65, '1h 05m'],
    ['de', 45, '45\u00a0min'],
    ['de', 180, '3\u00a0h'],
    ['de', 102, '1:42\u00a0h'],
    ['es', 45, '45\u00a0min'],
    ['es', 180, '3h'],
    ['es', 102, '1h\u00a042m'],
    ['fr', 45, '45\u00a0min'],
    ['fr', 180, '3\u00a0h'],
    ['fr', 102, '1\u00a0h\u00a042'],
    ['it', 45, '45\u00a0min'],
    ['it', 180, '3h'],
    ['it', 102, '1h\u00a042m'],
    ['tr', 45, '45\u00a0dk'],
    ['tr', 180, '3sa'],
    ['tr', 102, '1sa\u00a042dk'],
  ])('%s formats %i minutes as "%s"', (locale, totalMin, expectedText) => {
    expect(create24HourTranslator(locale).formatMinutes(totalMin)).toBe(expectedText);
  });

  test('formatDuration rounds seconds down to whole minutes', () => {
    expect(create24HourTranslator('en').formatDuration(119)).toBe('1 min');
  });
});

describe('countdowns', () => {
  test.each([
    [0, '0:00'],
    [9, '0:09'],
    [60, '1:00'],
    [5400, '90:00'],
  ])('%i seconds are formatted as "%s"', (durationSec, expectedText) => {
    expect(create24HourTranslator('en').formatCountdown(durationSec)).toBe(expectedText);
  });

  test.each(LANGUAGES)('%s uses minutes and seconds', locale => {
    expect(create24HourTranslator(locale).formatCountdown(252)).toBe('4:12');
  });
});

describe('percentages', () => {
  test.each([
    ['en', '42%'],
    ['de', '42\u00a0%'],
    ['es', '42\u00a0%'],
    ['fr', '42\u00a0%'],
    ['it', '42%'],
    ['tr', '%42'],
  ])('%s formats 42 as "%s"', (locale, expectedText) => {
    expect(create24HourTranslator(locale).formatPercent(42)).toBe(expectedText);
  });
});

describe('times', () => {
  test.each(LANGUAGES)('%s pads the hour in the 24-hour format', locale => {
    expect(create24HourTranslator(locale).formatTimeOfDay('06:05')).toBe('06:05');
  });

  test('the 24-hour format keeps hours after noon', () => {
    expect(create24HourTranslator('en').formatTimeOfDay('23:30')).toBe('23:30');
  });

  test.each([
    ['en', '00:00', '12:00 AM'],
    ['en', '11:59', '11:59 AM'],
    ['en', '12:00', '12:00 PM'],
    ['en', '23:30', '11:30 PM'],
    ['de', '06:05', '6:05\u00a0AM'],
    ['de', '23:30', '11:30\u00a0PM'],
    ['es', '06:05', '6:05\u00a0a.\u00a0m.'],
    ['es', '23:30', '11:30\u00a0p.\u00a0m.'],
    ['fr', '06:05', '6:05\u00a0AM'],
    ['fr', '23:30', '11:30\u00a0PM'],
    ['it', '06:05', '6:05\u00a0AM'],
    ['it', '23:30', '11:30\u00a0PM'],
    ['tr', '06:05', 'ÖÖ\u00a06:05'],
    ['tr', '23:30', 'ÖS\u00a011:30'],
  ])('%s formats %s in the 12-hour format as "%s"', (locale, timeOfDay, expectedText) => {
    expect(create12HourTranslator(locale).formatTimeOfDay(timeOfDay)).toBe(expectedText);
  });

  test('formatLocalTime applies the UTC offset of the timestamp', () => {
    const timestamp = {wallClockMs: Date.parse('2027-01-11T23:30:00Z'), utcOffsetMs: 3 * HOUR_MS};

    expect(create24HourTranslator('en').formatLocalTime(timestamp)).toBe('02:30');
  });
});

describe('dates', () => {
  const MONDAY_DATE = '2027-01-11';

  // Punctuation differs between CLDR releases, so the patterns fix only the words and their order.
  test.each([
    ['en-GB', /^Mon\W+11\W+Jan$/],
    ['en-US', /^Mon\W+Jan\W+11$/],
    ['de', /^Mo\W+11\W+Jan\W*$/],
    ['es', /^lun\W+11\W+ene\W*$/],
    ['fr', /^lun\W+11\W+janv\W*$/],
    ['it', /^lun\W+11\W+gen$/],
    ['tr', /^11\W+Oca\W+Pzt$/],
  ])('%s formats a day as %s', (locale, expectedPattern) => {
    expect(create24HourTranslator(locale).formatDate(MONDAY_DATE, 'day')).toMatch(expectedPattern);
  });

  test.each([
    ['monthDay', '11 Oca'],
    ['weekday', 'Pzt'],
  ])('the %s format has only its own fields', (formatName, expectedText) => {
    expect(create24HourTranslator('tr').formatDate(MONDAY_DATE, formatName)).toBe(expectedText);
  });
});
