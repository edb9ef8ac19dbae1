import {ALL_PERMISSIONS, createFreshScenario, createScenario} from './scenarios.mjs';

/** Opens the first permission step, then presses the buttons named by `keys`. */
function createStepState(permissions, keys, runMoreSteps) {
  return {
    scenario: createFreshScenario(permissions),
    async runSteps(driver) {
      for (const key of ['welcome.action', ...keys]) await driver.pressButton(key);
      await runMoreSteps?.(driver);
    },
  };
}

const NEXT = 'onboarding.next';
const SKIP = 'common.skip';
const GRANT = 'common.grant';
const returnFromSettings = ({pressControl}) => pressControl('button', 'Go back');

export const ONBOARDING_STATES = {
  'launch-storage-unreadable': {
    scenario: createScenario({setupSql: ['DROP TABLE settings']}),
    isErrorLogged: true,
  },
  'launch-storage-too-new': {
    scenario: createScenario({setupSql: ['PRAGMA user_version = 99']}),
    isErrorLogged: true,
  },
  'launch-reset-confirmation': {
    scenario: createScenario({setupSql: ['DROP TABLE settings']}),
    isErrorLogged: true,
    runSteps: ({pressButton}) => pressButton('launch.reset'),
  },
  'launch-unexpected-error': {
    scenario: createScenario(),
    runSteps: ({page}) => page.evaluate('previewSession.launcher.reportUnexpectedError()'),
  },
  'onboarding-0-welcome': {scenario: createFreshScenario()},
  'onboarding-1-overlay': createStepState({}, []),
  'onboarding-1-overlay-declined': createStepState({}, [GRANT], returnFromSettings),
  'onboarding-1-overlay-granted': createStepState({overlay: true}, []),
  'onboarding-2-usage': createStepState({overlay: true}, [NEXT]),
  'onboarding-2-usage-declined': createStepState(
    {overlay: true},
    [NEXT, GRANT],
    returnFromSettings,
  ),
  'onboarding-2-usage-granted': createStepState(ALL_PERMISSIONS, [NEXT]),
  'onboarding-3-notifications': createStepState({overlay: true}, [NEXT, SKIP]),
  'onboarding-3-notifications-declined': createStepState(
    {overlay: true},
    [NEXT, SKIP, GRANT],
    returnFromSettings,
  ),
  'onboarding-3-notifications-granted': createStepState(ALL_PERMISSIONS, [NEXT, NEXT]),
  'onboarding-4-guided': createStepState(ALL_PERMISSIONS, [NEXT, NEXT, NEXT]),
  'onboarding-4-guided-skipped': createStepState({overlay: true}, [NEXT, SKIP, SKIP]),
};
