import {renderApp} from './renderApp';
import {createPastDays, createPermissionsWithout, createRules} from './uiFixtures';
import {openTab, pressButtons} from './userActions';

/** A free user whose data and missing permission bring out each screen's banners and badges. */
const USER_OPTIONS = {
  coverage: 0.4,
  settings: {goalMin: 180},
  dayStats: createPastDays(3),
  appRules: createRules('exempt', ['Books', 'Camera', 'Maps']),
  system: {permissions: createPermissionsWithout('notifications')},
};
const PRO_OPTIONS = {isPro: true, settings: {pace: 'custom', bedtimeBoost: true}};
const FRESH_INSTALL_OPTIONS = {isFreshInstall: true, system: USER_OPTIONS.system};
const SET_UP = 'Set up in three steps';

function createOnboardingRoute(title, buttonNames) {
  return {name: title, title, buttonNames, options: FRESH_INSTALL_OPTIONS};
}

function createTabRoute(tabName, title) {
  return {name: tabName, title, tabName, buttonNames: [], options: USER_OPTIONS};
}

function createPushedRoute(title) {
  return {...createTabRoute('Settings', title), name: title, buttonNames: [title]};
}

/** Every screen. `title` is its heading; an `isNight` screen is dark in both themes. */
export const SCREEN_ROUTES = [
  {
    ...createOnboardingRoute('See your screen time as it happens', []),
    name: 'Welcome',
    isNight: true,
  },
  createOnboardingRoute('Display over other apps', [SET_UP]),
  createOnboardingRoute('Usage access', [SET_UP, 'Next']),
  createOnboardingRoute('Notifications', [SET_UP, 'Next', 'Next']),
  createOnboardingRoute('Choose your pace', [SET_UP, 'Next', 'Next', 'Skip']),
  createTabRoute('Home', 'Sunspot'),
  createTabRoute('Log', 'Observation log'),
  createTabRoute('Apps', 'Apps'),
  createTabRoute('Settings', 'Settings'),
  createPushedRoute('Pace & Appearance'),
  {...createPushedRoute('Pace & Appearance'), name: 'Pace with Pro', options: PRO_OPTIONS},
  createPushedRoute('Pause rules'),
  createPushedRoute('Daily goal'),
  {...createPushedRoute('Sunspot Pro'), isNight: true},
  createPushedRoute('Permissions'),
  createPushedRoute('Widget and tile'),
  createPushedRoute('Language'),
  createPushedRoute('How it works'),
  createPushedRoute('Privacy and credits'),
];

/** Navigates to `route` as a user does. `windowOptions` are those of `renderInWindow`. */
export async function openRoute({options, tabName, buttonNames}, windowOptions) {
  await renderApp({...options, ...windowOptions});
  if (tabName) await openTab(tabName);
  await pressButtons(buttonNames);
}
