import {open} from '@op-engineering/op-sqlite';

const DATABASE_NAME = 'sunspot.db';

/** The file opens on first use, so that a failure reaches the launcher's error screen. */
export function createDatabase() {
  let connection = null;

  function getConnection() {
    connection ??= open({name: DATABASE_NAME});
    return connection;
  }

  return {
    executeSql: (sql, params) => getConnection().executeSync(sql, params).rows,
    deleteFile() {
      try {
        getConnection().delete();
      } finally {
        // op-sqlite closes the connection even if it cannot delete the file.
        connection = null;
      }
    },
  };
}
