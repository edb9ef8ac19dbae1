/** Returns the storage driver function for a sql.js `Database`. */
export function createSqlJsDriver(database) {
  return function executeSql(sql, params) {
    const statement = database.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  };
}
