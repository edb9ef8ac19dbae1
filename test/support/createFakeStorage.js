const compareBy = fieldName => (first, second) => first[fieldName].localeCompare(second[fieldName]);
const copyRow = row => (row === null ? null : {...row});

/** The storage interface in memory. `test/storage/storageContract.test.js` keeps it faithful. */
export function createFakeStorage() {
  const dayStatsByDate = new Map();
  let settings = null;
  let appRules = [];
  let engineState = null;
  let entitlement = null;

  function deleteAppRule({packageId, kind}) {
    appRules = appRules.filter(rule => rule.packageId !== packageId || rule.kind !== kind);
  }

  return {
    getSettings: () => copyRow(settings),
    saveSettings(nextSettings) {
      settings = copyRow(nextSettings);
    },

    listAppRules: () => appRules.map(copyRow).sort(compareBy('addedAt')),
    saveAppRule(appRule) {
      deleteAppRule(appRule);
      appRules.push(copyRow(appRule));
    },
    deleteAppRule,

    getEngineState: () => copyRow(engineState),
    listDayStats: () => [...dayStatsByDate.values()].map(copyRow).sort(compareBy('date')).reverse(),
    saveProgress(progress) {
      engineState = copyRow(progress.engineState);
      progress.deletedDates.forEach(date => dayStatsByDate.delete(date));
      progress.dayStats.forEach(dayStat => dayStatsByDate.set(dayStat.date, copyRow(dayStat)));
    },

    getEntitlement: () => copyRow(entitlement),
    saveEntitlement(nextEntitlement) {
      entitlement = copyRow(nextEntitlement);
    },
  };
}
