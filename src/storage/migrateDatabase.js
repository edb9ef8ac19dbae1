import {runTransaction} from './runTransaction';

export const DATABASE_TOO_NEW = 'DATABASE_TOO_NEW';

/** Applies the pending `migrations` in one transaction. A newer database is left untouched. */
export function migrateDatabase(executeSql, migrations) {
  const [{user_version: storedVersion}] = executeSql('PRAGMA user_version', []);
  const latestVersion = migrations.at(-1).version;
  if (storedVersion > latestVersion) {
    const message = `Database version must be at most ${latestVersion}, received ${storedVersion}`;
    throw Object.assign(new Error(message), {code: DATABASE_TOO_NEW});
  }
  if (storedVersion === latestVersion) return;

  runTransaction(executeSql, () => {
    migrations
      .filter(({version}) => version > storedVersion)
      .flatMap(({statements}) => statements)
      .forEach(sql => executeSql(sql, []));
    executeSql(`PRAGMA user_version = ${latestVersion}`, []);
  });
}
