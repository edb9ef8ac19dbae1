import {ALL_PERMISSIONS, createRules, createScenario, TODAY} from './scenarios.mjs';

/** Opens the tab `tabName`, presses the buttons named by `keys`, then runs `runMoreSteps`. */
function createState([tabName, ...keys], options, runMoreSteps) {
  return {
    scenario: createScenario(options),
    async runSteps(driver) {
      await driver.openTab(tabName);
      for (const key of keys) await driver.pressButton(key);
      await runMoreSteps?.(driver);
    },
  };
}

const createScrollStep = key => driver => driver.scrollTo(key);
const createRangeStep = dayCount => driver => driver.pressControl('radio', String(dayCount));
const createSearchStep = query => driver => driver.page.getByRole('searchbox').fill(query);
const createProSettings = settings => ({isPro: true, settings});

const APPS = ['Apps'];
const LOG = ['Log'];
const PACE = ['Settings', 'pace.title'];
const PAUSE_RULES = ['Settings', 'pauseRules.title'];
const GOAL = ['Settings', 'goal.title'];
const PRO = ['Settings', 'pro.title'];
const BUY = [...PRO, 'pro.buy'];
const RESTORE = [...PRO, 'pro.restore'];
const THREE_RULES = createRules('exempt', ['Books', 'Camera', 'Maps']);
const NO_USAGE_ACCESS = {permissions: {...ALL_PERMISSIONS, usageAccess: false}};
const UNUSUAL_APPS = [
  'A very long application name that goes on well past the end of the row and then some more',
  'Notes',
  'Notes',
  'الأخبار اليومية',
  'Bob\'s "Pizza" 🍕',
].map((label, index) => ({packageId: `org.example.app${index}`, label}));

export const SCREEN_STATES = {
  'pace-free': createState(PACE),
  'pace-free-locks': createState(PACE, {}, createScrollStep('pace.bedtime')),
  'pace-locked-style-preview': createState(PACE, {}, async driver => {
    await driver.pressRadio('pace.styles.corona');
    await driver.scrollTo('pace.stylePreviewBody');
  }),
  'pace-custom': createState(PACE, createProSettings({pace: 'custom', customGrowMin: 120})),
  'pace-soft-drift': createState(
    PACE,
    createProSettings({style: 'soft', drift: true, tapBlocking: true, anchor: 'tr'}),
    createScrollStep('pace.tapBlocking'),
  ),
  'pace-corona-bedtime': createState(
    PACE,
    {...createProSettings({style: 'corona', bedtimeBoost: true}), system: {is24HourFormat: false}},
    createScrollStep('pace.bedEnd'),
  ),
  'pace-bedtime-sheet': createState(
    [...PACE, 'pace.bedStart'],
    createProSettings({bedtimeBoost: true}),
  ),

  'apps-loading': createState(APPS, {system: {appListOutcome: 'hang'}}),
  'apps-load-failed': createState(APPS, {system: {appListOutcome: 'error'}}),
  'apps-list': createState(APPS, {appRules: createRules('exempt', ['Maps'])}),
  'apps-only-chosen': createState(APPS, createProSettings({appMode: 'only'})),
  'apps-no-result': createState(APPS, {}, createSearchStep('zebra')),
  'apps-limit': createState(APPS, {appRules: THREE_RULES}),
  'apps-limit-prompt': createState(APPS, {appRules: THREE_RULES}, ({pressControl}) =>
    pressControl('checkbox', 'Browser'),
  ),
  'apps-usage-access-missing': createState(APPS, {system: NO_USAGE_ACCESS}),
  'apps-uninstalled': createState(APPS, {appRules: createRules('exempt', ['Maps', 'Podcasts'])}),
  'apps-inactive': createState(APPS, {
    appRules: [...THREE_RULES, ...createRules('exempt', ['Browser'])],
  }),
  'apps-unusual-labels': createState(APPS, {system: {apps: UNUSUAL_APPS}}),

  'pause-rules-free': createState(PAUSE_RULES, {engineState: {pausesUsedToday: 1}}),
  'pause-rules-pro': createState(PAUSE_RULES, {
    ...createProSettings({pausesPerDay: 12, pauseLenMin: 10}),
    engineState: {pausesUsedToday: 4},
  }),

  'goal-on': createState(GOAL),
  'goal-off': createState(GOAL, {settings: {goalMin: null}}),
  'goal-exceeded-no-history': createState(GOAL, {settings: {goalMin: 75}, sampleDayCount: 0}),

  'log-empty': createState(LOG, {settings: {enabled: false}, dayStats: [], sampleDayCount: 0}),
  'log-one-day': createState(LOG, {sampleDayCount: 0}),
  'log-7-days': createState(LOG),
  'log-30-days': createState(LOG, {isPro: true, sampleDayCount: 19}, createRangeStep(30)),
  'log-90-days': createState(LOG, {isPro: true, sampleDayCount: 89}, createRangeStep(90)),
  'log-selected-bar': createState(LOG, {}, ({findByKey}) =>
    findByKey('slider', 'log.chart').click({position: {x: 60, y: 100}}),
  ),
  'log-irregular-days': createState(LOG, {
    sampleDayCount: 0,
    dayStats: [
      {...TODAY, isPartial: true},
      {...TODAY, date: '2027-01-08', screenSec: 200 * 60, goalMin: 120},
      {...TODAY, date: '2027-01-05', screenSec: 145 * 60, goalMin: null},
    ],
  }),

  'pro-loading': createState(PRO, {billing: {productOutcome: 'hang'}}),
  'pro-ready': createState(PRO),
  'pro-purchasing': createState(BUY, {billing: {buyOutcome: 'hang'}}),
  'pro-success': createState(BUY),
  'pro-pending': createState(BUY, {billing: {buyOutcome: 'pending'}}),
  'pro-cancelled': createState(BUY, {billing: {buyOutcome: 'cancelled'}}),
  'pro-error': createState(BUY, {billing: {buyOutcome: 'error'}}),
  'pro-unavailable': createState(PRO, {billing: {productOutcome: 'unavailable'}}),
  'pro-restoring': createState(RESTORE, {billing: {restoreOutcome: 'hang'}}),
  'pro-nothing-to-restore': createState(RESTORE),
  'pro-restored': createState(PRO, {}, async ({page, pressButton}) => {
    await page.evaluate("previewSession.billing.buy('sunspot_pro')");
    await pressButton('pro.restore');
  }),
  'pro-owned': createState(PRO, {isPro: true}),

  settings: createState(['Settings']),
  'settings-scrolled': createState(
    ['Settings'],
    {system: NO_USAGE_ACCESS},
    createScrollStep('settings.deleteHistory'),
  ),
  'settings-permissions': createState(['Settings', 'permissions.title'], {system: NO_USAGE_ACCESS}),
  'settings-widget-and-tile': createState(['Settings', 'shortcuts.title']),
  'settings-tile-instructions': createState(['Settings', 'shortcuts.title', 'shortcuts.tile.add'], {
    system: {addTileOutcome: 'unsupported'},
  }),
  'settings-theme': createState(['Settings', 'settings.theme']),
  'settings-language': createState(['Settings', 'settings.language']),
  'settings-how-it-works': createState(['Settings', 'help.title']),
  'settings-privacy': createState(['Settings', 'privacy.title']),
  'settings-delete-history': createState(['Settings', 'settings.deleteHistory']),
};
