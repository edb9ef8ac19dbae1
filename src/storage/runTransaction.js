export function runTransaction(executeSql, runStatements) {
  executeSql('BEGIN', []);
  try {
    runStatements();
    executeSql('COMMIT', []);
  } catch (error) {
    try {
      executeSql('ROLLBACK', []);
    } catch (rollbackError) {
      // SQLite rolls back by itself after a full disk or an I/O error; ROLLBACK then fails.
      if (!rollbackError.message.includes('no transaction is active')) throw rollbackError;
    }
    throw error;
  }
}
