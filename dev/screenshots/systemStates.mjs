import {ALL_PERMISSIONS, createScenario, MINUTE_MS, TODAY} from './scenarios.mjs';

/** The notification, tile and widget, as the preview draws them from their view models. */
function createSurfaceState(options, runMoreSteps) {
  return {
    scenario: createScenario({coverage: 0.42, ...options}),
    selector: '[data-testid=systemSurfaces]',
    async runSteps(driver) {
      await runMoreSteps?.(driver);
      await driver.page.locator('.panel').evaluate(panel => panel.setAttribute('open', ''));
    },
  };
}

function createOverlayState(style) {
  return {
    scenario: createScenario({isPro: true, settings: {style}, coverage: 0.6}),
    async runSteps({callDevice}) {
      await callDevice('openApp', 'com.example.video');
      await callDevice('advanceTime', 10 * MINUTE_MS);
    },
  };
}

export const SYSTEM_STATES = {
  'system-running': createSurfaceState(),
  'system-paused-no-goal': createSurfaceState({settings: {goalMin: null}}, async ({callDevice}) => {
    await callDevice('tapTile');
    await callDevice('advanceTime', 48_000);
  }),
  'system-no-pauses-goal-exceeded': createSurfaceState({
    engineState: {pausesUsedToday: 3},
    dayStats: [{...TODAY, screenSec: 236 * 60}],
  }),
  'system-permission-needed': createSurfaceState({
    system: {permissions: {...ALL_PERMISSIONS, overlay: false}},
  }),
  'system-off': createSurfaceState({settings: {enabled: false}}),
  'overlay-solid': createOverlayState('solid'),
  'overlay-soft': createOverlayState('soft'),
  'overlay-corona': createOverlayState('corona'),
};
