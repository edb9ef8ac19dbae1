import initSqlJs from 'sql.js';
import {createSqlJsDriver} from '../../dev/fakes/createSqlJsDriver';

/** Loads sql.js before the file's tests, and returns a function that opens a database. */
export function setUpSqlite() {
  let sqlJs;
  beforeAll(async () => {
    sqlJs = await initSqlJs();
  });

  return function openDatabase(fileBytes) {
    const database = new sqlJs.Database(fileBytes);
    return {executeSql: createSqlJsDriver(database), readFileBytes: () => database.export()};
  };
}
