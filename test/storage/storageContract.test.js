import {openSqliteStorage} from '../../src/storage/openSqliteStorage';
import {VERSION_1_DATA} from '../fixtures/version1Data';
import {createFakeStorage} from '../support/createFakeStorage';
import {setUpSqlite} from '../support/sqlite';

const {settings, appRules, engineState, dayStats, entitlement} = VERSION_1_DATA;
const openDatabase = setUpSqlite();

const createRule = overrides => ({...appRules[0], ...overrides});
const createProgress = overrides => ({engineState, dayStats: [], deletedDates: [], ...overrides});

describe.each([
  ['the SQLite store', () => openSqliteStorage(openDatabase().executeSql)],
  ['the in-memory fake', createFakeStorage],
])('%s', (_name, createStorage) => {
  let storage;
  beforeEach(() => {
    storage = createStorage();
  });

  test.each([
    ['getSettings', null],
    ['getEngineState', null],
    ['getEntitlement', null],
    ['listAppRules', []],
    ['listDayStats', []],
  ])('%s returns %j at first', (methodName, expectedValue) => {
    expect(storage[methodName]()).toEqual(expectedValue);
  });

  test('returns the settings that were saved last', () => {
    storage.saveSettings({...settings, pace: 'gentle', goalMin: null});
    storage.saveSettings(settings);

    expect(storage.getSettings()).toEqual(settings);
  });

  test('returns the entitlement that was saved last', () => {
    const lostEntitlement = {...entitlement, pro: false, purchaseToken: null};

    storage.saveEntitlement(entitlement);
    storage.saveEntitlement(lostEntitlement);

    expect(storage.getEntitlement()).toEqual(lostEntitlement);
  });

  test('changing a returned object changes nothing stored', () => {
    storage.saveSettings(settings);

    storage.getSettings().pace = 'strict';

    expect(storage.getSettings()).toEqual(settings);
  });

  test('lists rules by addedAt, then in the order of saving', () => {
    const oldest = createRule({packageId: 'm', addedAt: '2026-01-01T00:00:00.000Z'});
    const [second, third] = ['z', 'a'].map(packageId => createRule({packageId}));

    [second, third, oldest].forEach(storage.saveAppRule);

    expect(storage.listAppRules()).toEqual([oldest, second, third]);
  });

  test('saving a rule again replaces it', () => {
    storage.saveAppRule(createRule({label: 'Old'}));
    storage.saveAppRule(createRule({label: 'New'}));

    expect(storage.listAppRules()).toEqual([createRule({label: 'New'})]);
  });

  test('deletes a rule by package and kind', () => {
    storage.saveAppRule(createRule({kind: 'exempt'}));
    storage.saveAppRule(createRule({kind: 'chosen'}));

    storage.deleteAppRule(createRule({kind: 'exempt'}));

    expect(storage.listAppRules()).toEqual([createRule({kind: 'chosen'})]);
  });

  test.each([
    ['SQL', "'); DROP TABLE app_rule; --"],
    ['quotes and placeholders', '"Bob\'s" ? :label \\'],
    ['emoji', '👨‍👩‍👧 🌞'],
    ['right-to-left text', 'מפות خرائط'],
    ['digits only', '007'],
    ['10,000 characters', 'x'.repeat(10_000)],
  ])('keeps %s as text', (_textName, text) => {
    const appRule = createRule({packageId: text, label: text});

    storage.saveAppRule(appRule);

    expect(storage.listAppRules()).toEqual([appRule]);
  });

  test('a package ID that contains SQL deletes no other rule', () => {
    storage.saveAppRule(createRule());

    storage.deleteAppRule(createRule({packageId: "' OR '1' = '1"}));

    expect(storage.listAppRules()).toEqual([createRule()]);
  });

  test('returns the engine state with coverage at full precision', () => {
    const preciseState = {...engineState, coverage: 1 / 3};

    storage.saveProgress(createProgress({engineState: preciseState}));

    expect(storage.getEngineState()).toEqual(preciseState);
  });

  test('lists days newest first', () => {
    storage.saveProgress(createProgress({dayStats: [...dayStats].reverse()}));

    expect(storage.listDayStats()).toEqual(dayStats);
  });

  test('saving a day replaces it and leaves the others', () => {
    const changedDay = {...dayStats[0], screenSec: 9000};
    storage.saveProgress(createProgress({dayStats}));

    storage.saveProgress(createProgress({dayStats: [changedDay]}));

    expect(storage.listDayStats()).toEqual([changedDay, dayStats[1]]);
  });

  test('deletes the listed dates only', () => {
    storage.saveProgress(createProgress({dayStats}));

    storage.saveProgress(createProgress({deletedDates: [dayStats[0].date, '2020-01-01']}));

    expect(storage.listDayStats()).toEqual([dayStats[1]]);
  });
});
