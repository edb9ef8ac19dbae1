import {migrateDatabase} from './migrateDatabase';
import {MIGRATIONS} from './migrations';
import {runTransaction} from './runTransaction';

// Columns are named after the entities' fields. SQLite has no boolean type.
const BOOLEAN_COLUMNS = new Set([
  'enabled',
  'drift',
  'tapBlocking',
  'bedtimeBoost',
  'isOnboardingComplete',
  'isPartial',
  'pro',
]);
const SINGLE_ROW_ID = 1;

function decodeRow({id, ...row}) {
  const entries = Object.entries(row).map(([column, value]) => [
    column,
    BOOLEAN_COLUMNS.has(column) ? value === 1 : value,
  ]);
  return Object.fromEntries(entries);
}

function encodeValue(value) {
  return typeof value === 'boolean' ? Number(value) : value;
}

/**
 * Migrates the database and returns the synchronous storage interface.
 * `executeSql(sql, params)` returns the result rows as objects. Each save is one transaction.
 */
export function openSqliteStorage(executeSql) {
  migrateDatabase(executeSql, MIGRATIONS);
  // Deleted history is overwritten in the file instead of remaining in free pages.
  executeSql('PRAGMA secure_delete = ON', []);

  const selectRows = sql => executeSql(sql, []).map(decodeRow);
  const selectSingleRow = table => selectRows(`SELECT * FROM ${table}`)[0] ?? null;

  /** The keys of `row` become column names, so they must come from code. Values are bound. */
  function replaceRow(table, row) {
    const columns = Object.keys(row);
    const placeholders = columns.map(() => '?');
    executeSql(
      `REPLACE INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`,
      Object.values(row).map(encodeValue),
    );
  }

  return {
    getSettings: () => selectSingleRow('settings'),
    saveSettings: settings => replaceRow('settings', {id: SINGLE_ROW_ID, ...settings}),

    listAppRules: () => selectRows('SELECT * FROM app_rule ORDER BY addedAt, rowid'),
    saveAppRule: appRule => replaceRow('app_rule', appRule),
    deleteAppRule({packageId, kind}) {
      executeSql('DELETE FROM app_rule WHERE packageId = ? AND kind = ?', [packageId, kind]);
    },

    getEngineState: () => selectSingleRow('engine_state'),
    listDayStats: () => selectRows('SELECT * FROM day_stat ORDER BY date DESC'),
    saveProgress({engineState, dayStats, deletedDates}) {
      runTransaction(executeSql, () => {
        replaceRow('engine_state', {id: SINGLE_ROW_ID, ...engineState});
        deletedDates.forEach(date => executeSql('DELETE FROM day_stat WHERE date = ?', [date]));
        dayStats.forEach(dayStat => replaceRow('day_stat', dayStat));
      });
    },

    getEntitlement: () => selectSingleRow('entitlement'),
    saveEntitlement: entitlement => replaceRow('entitlement', {id: SINGLE_ROW_ID, ...entitlement}),
  };
}
