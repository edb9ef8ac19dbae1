import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {createSqlJsDriver} from '../fakes/createSqlJsDriver';

/** SQLite in the browser. `savedBytes` is the result of an earlier `exportBytes`, if any. */
export async function createPreviewDatabase(savedBytes) {
  const {Database} = await initSqlJs({locateFile: () => wasmUrl});
  let database = new Database(savedBytes);
  return {
    executeSql: (sql, params) => createSqlJsDriver(database)(sql, params),
    exportBytes: () => Array.from(database.export()),
    deleteFile() {
      database = new Database();
    },
  };
}
