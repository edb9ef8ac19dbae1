import {readFileSync} from 'node:fs';
import path from 'node:path';
import {migrateDatabase} from '../../src/storage/migrateDatabase';
import {MIGRATIONS} from '../../src/storage/migrations';
import {openSqliteStorage} from '../../src/storage/openSqliteStorage';
import {VERSION_1_DATA} from '../fixtures/version1Data';
import {setUpSqlite} from '../support/sqlite';

const NEXT_VERSION = MIGRATIONS.at(-1).version + 1;
const openDatabase = setUpSqlite();

const openVersion1Database = () =>
  openDatabase(readFileSync(path.join(__dirname, '../fixtures/version1.sqlite')));

const getVersion = executeSql => executeSql('PRAGMA user_version', [])[0].user_version;
const listSchema = executeSql => executeSql('SELECT sql FROM sqlite_schema ORDER BY name', []);

function readAllData(executeSql) {
  const storage = openSqliteStorage(executeSql);
  return {
    settings: storage.getSettings(),
    appRules: storage.listAppRules(),
    engineState: storage.getEngineState(),
    dayStats: storage.listDayStats(),
    entitlement: storage.getEntitlement(),
  };
}

test('a version 1 database opens whole', () => {
  expect(readAllData(openVersion1Database().executeSql)).toMatchObject(VERSION_1_DATA);
});

test('a migrated version 1 database has the schema of a new one', () => {
  const [migratedSchema, newSchema] = [openVersion1Database(), openDatabase()].map(
    ({executeSql}) => {
      migrateDatabase(executeSql, MIGRATIONS);
      return listSchema(executeSql);
    },
  );

  expect(migratedSchema).toEqual(newSchema);
});

test('only pending migrations run', () => {
  const {executeSql} = openVersion1Database();
  const migration = {version: NEXT_VERSION, statements: ['CREATE TABLE note (text TEXT)']};

  migrateDatabase(executeSql, [...MIGRATIONS, migration]);

  expect(getVersion(executeSql)).toBe(NEXT_VERSION);
  expect(executeSql('SELECT * FROM note', [])).toEqual([]);
});

test('a failed migration rolls back, together with the ones before it', () => {
  const {executeSql} = openVersion1Database();
  const migrations = [
    ...MIGRATIONS,
    {version: NEXT_VERSION, statements: ['DROP TABLE day_stat']},
    {version: NEXT_VERSION + 1, statements: ['DELETE FROM settings', 'DROP TABLE missing']},
  ];

  expect(() => migrateDatabase(executeSql, migrations)).toThrow('no such table: missing');

  expect(getVersion(executeSql)).toBe(1);
  expect(readAllData(executeSql)).toMatchObject(VERSION_1_DATA);
});

test('a newer database is refused with both versions', () => {
  const {executeSql} = openDatabase();
  executeSql('PRAGMA user_version = 99', []);

  expect(() => openSqliteStorage(executeSql)).toThrow(`at most ${NEXT_VERSION - 1}, received 99`);
});
