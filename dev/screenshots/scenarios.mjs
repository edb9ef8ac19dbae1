export const MINUTE_MS = 60_000;
export const ALL_PERMISSIONS = {overlay: true, usageAccess: true, notifications: true};
export const TODAY = {
  date: '2027-01-10',
  screenSec: 92 * 60,
  unlocks: 38,
  longestBreakSec: 130 * 60,
  darkestCoverage: 0.64,
  darkestAt: Date.parse('2027-01-10T13:05:00+01:00'),
  goalMin: 180,
};

const CLOCK = {wallClockMs: Date.parse('2027-01-10T17:30:00+01:00'), timeZone: 'Europe/Berlin'};

export function createFreshScenario(permissions = {}) {
  const noPermissions = {overlay: false, usageAccess: false, notifications: false};
  return {
    clock: CLOCK,
    isClockPaused: true,
    system: {permissions: {...noPermissions, ...permissions}},
  };
}

/** A user with a 3 h goal and a week of history, in the app on a Sunday afternoon. */
export function createScenario({
  settings,
  system,
  billing,
  sampleDayCount = 6,
  setupSql,
  ...seed
} = {}) {
  return {
    clock: CLOCK,
    isClockPaused: true,
    system: {isServiceEnabled: settings?.enabled !== false, ...system},
    billing,
    sampleDayCount,
    setupSql,
    seed: {coverage: 0.18, dayStats: [TODAY], settings: {goalMin: 180, ...settings}, ...seed},
  };
}

export function createRules(kind, labels) {
  return labels.map(label => ({packageId: `com.example.${label.toLowerCase()}`, label, kind}));
}
