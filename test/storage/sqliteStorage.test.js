import {SETTING_OPTIONS, SETTING_RANGES} from '../../src/constants/settings';
import {openSqliteStorage} from '../../src/storage/openSqliteStorage';
import {VERSION_1_DATA} from '../fixtures/version1Data';
import {setUpSqlite} from '../support/sqlite';

const {settings, appRules, engineState, dayStats} = VERSION_1_DATA;
const PROGRESS = {engineState, dayStats, deletedDates: []};
const RANGES = Object.entries(SETTING_RANGES);
const openDatabase = setUpSqlite();

let database;
let storage;
beforeEach(() => {
  database = openDatabase();
  storage = openSqliteStorage(database.executeSql);
});

describe('constraints', () => {
  test.each([
    ...RANGES.flatMap(([name, {min, max}]) => [min, max].map(value => [name, value])),
    ...Object.entries(SETTING_OPTIONS).flatMap(([name, values]) =>
      values.map(value => [name, value]),
    ),
  ])('accept a %s of %p, as validation does', (name, value) => {
    storage.saveSettings({...settings, [name]: value});

    expect(storage.getSettings()[name]).toBe(value);
  });

  test.each([
    ...RANGES.flatMap(([name, {min, max, step}]) => [
      [name, min - step],
      [name, max + step],
    ]),
    ['goalMin', 20],
    ['maxSizePct', 70.5],
    ['pace', 'fast'],
    ['anchor', null],
    ['bedStart', '24:00'],
    ['enabled', 2],
  ])('reject a %s of %p and keep the stored settings', (name, value) => {
    storage.saveSettings(settings);

    expect(() => storage.saveSettings({...settings, [name]: value})).toThrow(name);
    expect(storage.getSettings()).toEqual(settings);
  });

  test.each([
    ['packageId', ''],
    ['kind', 'only'],
  ])('reject a rule with a %s of %p', (name, value) => {
    expect(() => storage.saveAppRule({...appRules[0], [name]: value})).toThrow(name);
  });

  test.each([
    ['coverage', 1.01],
    ['coverage', -0.01],
    ['coverage', NaN],
    ['pausesUsedToday', -1],
  ])('reject an engine state with a %s of %p', (name, value) => {
    const progress = {...PROGRESS, engineState: {...engineState, [name]: value}};

    expect(() => storage.saveProgress(progress)).toThrow(name);
  });

  test.each([
    ['date', '11.01.2027'],
    ['screenSec', -1],
    ['unlocks', -1],
    ['longestBreakSec', -1],
    ['darkestCoverage', 1.01],
  ])('reject a day with a %s of %p', (name, value) => {
    const progress = {...PROGRESS, dayStats: [{...dayStats[0], [name]: value}]};

    expect(() => storage.saveProgress(progress)).toThrow(name);
  });
});

describe('saveProgress', () => {
  test('saves the engine state, the days and the deletions together or not at all', () => {
    storage.saveProgress(PROGRESS);

    const saveInvalidProgress = () =>
      storage.saveProgress({
        engineState: {...engineState, coverage: 1},
        dayStats: [{...dayStats[0], screenSec: -1}],
        deletedDates: [dayStats[1].date],
      });

    expect(saveInvalidProgress).toThrow('screenSec');
    expect(storage.getEngineState()).toEqual(engineState);
    expect(storage.listDayStats()).toEqual(dayStats);
  });

  describe('on a full disk', () => {
    const manyDays = Array.from({length: 500}, (_, index) => ({
      ...dayStats[0],
      date: `${2000 + index}-01-01`,
    }));
    const saveManyDays = () => storage.saveProgress({...PROGRESS, dayStats: manyDays});

    beforeEach(() => {
      database.executeSql('PRAGMA max_page_count = 1', []);
    });

    test('throws the error of the write, not of the rollback', () => {
      expect(saveManyDays).toThrow('database or disk is full');
    });

    test('works again once there is space', () => {
      expect(saveManyDays).toThrow();
      database.executeSql('PRAGMA max_page_count = 1000', []);

      saveManyDays();

      expect(storage.listDayStats()).toHaveLength(500);
    });
  });

  test('leaves no trace of a deleted day in the file', () => {
    storage.saveProgress(PROGRESS);

    storage.saveProgress({...PROGRESS, dayStats: [], deletedDates: ['2027-01-09']});

    expect(Buffer.from(database.readFileBytes()).includes('2027-01-09')).toBe(false);
  });
});
