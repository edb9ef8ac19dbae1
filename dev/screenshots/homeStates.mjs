import {ALL_PERMISSIONS, createRules, createScenario, MINUTE_MS, TODAY} from './scenarios.mjs';

/** Home 10 minutes into a session. */
function createHomeState(options, runMoreSteps) {
  return {
    scenario: createScenario(options),
    async runSteps(driver) {
      await driver.callDevice('advanceTime', 10 * MINUTE_MS);
      await runMoreSteps?.(driver);
    },
  };
}

const revokePermission = name => ({permissions: {...ALL_PERMISSIONS, [name]: false}});

export const HOME_STATES = {
  'home-running': createHomeState(),
  'home-running-scrolled': createHomeState({}, ({scrollTo}) => scrollTo('pace.title')),
  'home-first-day': {
    scenario: createScenario({
      coverage: 0,
      dayStats: [],
      sampleDayCount: 0,
      settings: {goalMin: null},
    }),
  },
  'home-grace': {scenario: createScenario()},
  'home-off': {scenario: createScenario({coverage: 0, settings: {enabled: false}})},
  'home-totality': createHomeState({coverage: 0.95}),
  'home-paused': createHomeState({}, async ({callDevice}) => {
    await callDevice('tapTile');
    await callDevice('advanceTime', 48_000);
  }),
  'home-no-pauses-left': createHomeState({engineState: {pausesUsedToday: 3}}),
  'home-hidden': createHomeState({
    settings: {appMode: 'only'},
    appRules: createRules('chosen', ['Video']),
  }),
  'home-no-chosen-apps': createHomeState({settings: {appMode: 'only'}}),
  'home-overlay-revoked': {scenario: createScenario({system: revokePermission('overlay')})},
  'home-notifications-missing': createHomeState(
    {system: revokePermission('notifications')},
    ({scrollTo}) => scrollTo('home.notificationsTitle'),
  ),
  'home-usage-access-missing': createHomeState({
    system: revokePermission('usageAccess'),
    appRules: createRules('exempt', ['Maps']),
  }),
  'home-service-refused': createHomeState({system: {isServiceStartRefused: true}}),
  'home-service-was-stopped': createHomeState({engineState: {interruptionSec: 4 * 3600}}),
  'home-no-goal': createHomeState({settings: {goalMin: null}}, ({scrollTo}) =>
    scrollTo('home.setGoal'),
  ),
  'home-goal-exceeded': createHomeState(
    {dayStats: [{...TODAY, screenSec: 226 * 60}]},
    ({scrollTo}) => scrollTo('stats.unlocks'),
  ),
  'home-bedtime': createHomeState({isPro: true, settings: {bedtimeBoost: true, bedStart: '17:00'}}),
  'home-recovery': createHomeState({coverage: 0.6}, async ({callDevice}) => {
    await callDevice('lockScreen');
    await callDevice('advanceTime', 12 * MINUTE_MS);
    await callDevice('unlockScreen');
  }),
  'home-write-failure': {
    ...createHomeState({}, async ({page, callDevice}) => {
      await page.evaluate("previewSession.database.executeSql('PRAGMA query_only = ON', [])");
      await callDevice('advanceTime', 3 * MINUTE_MS);
    }),
    isErrorLogged: true,
  },
};
