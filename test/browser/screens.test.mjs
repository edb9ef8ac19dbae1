import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  createFreshScenario,
  createRules,
  createScenario,
} from '../../dev/screenshots/scenarios.mjs';
import {getCenter, openTab, PHONE_VIEWPORT, pressButton, setUpPreview} from './setUpPreview.mjs';

const MIN_TARGET_SIZE_PX = 48;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox', 'slider', 'searchbox'];
const PUSHED_SCREEN_TITLES = [
  'Pace & Appearance',
  'Pause rules',
  'Daily goal',
  'Sunspot Pro',
  'Permissions',
  'Widget and tile',
  'Language',
  'How it works',
  'Privacy and credits',
];
const THREE_RULES = createRules('exempt', ['Books', 'Camera', 'Maps']);

function readStoredSetting(page, name) {
  return page.evaluate(
    `previewSession.launcher.getSnapshot().services.settings.getSnapshot().${name}`,
  );
}

/** Waits for the heading `title`, then measures each control within `scope`. */
async function assertTouchTargets(scope, title) {
  await scope.getByRole('heading', {name: title, exact: true}).waitFor();
  const controls = CONTROL_ROLES.map(role => scope.getByRole(role)).reduce((all, next) =>
    all.or(next),
  );
  // The offset size leaves out the scale of a control that is being pressed.
  const targets = await controls.evaluateAll(elements =>
    elements.map(({ariaLabel, textContent, offsetWidth, offsetHeight}) => ({
      name: ariaLabel ?? textContent,
      sizePx: Math.min(offsetWidth, offsetHeight),
    })),
  );
  const smallTargets = targets.filter(({sizePx}) => sizePx < MIN_TARGET_SIZE_PX);
  assert.notEqual(targets.length, 0, `${title} has no controls`);
  assert.deepEqual({title, smallTargets}, {title, smallTargets: []});
}

describe('the screens in the preview', () => {
  const runInPreview = setUpPreview();

  /** The collapsed control panel lies over the top of a phone-sized window. */
  function runOnPhone(scenario, runSteps) {
    return runInPreview({scenario, viewport: PHONE_VIEWPORT}, async preview => {
      await preview.page.addStyleTag({content: '.panel {display: none}'});
      await runSteps(preview);
    });
  }

  test('a slider follows a drag and stores its value at the release', () =>
    runInPreview({scenario: createScenario()}, async ({page, phone}) => {
      await pressButton(phone, 'Pace & Appearance');
      const slider = phone.getByRole('slider', {name: 'Maximum size'});
      await slider.hover();
      const {x, y} = await getCenter(slider);

      await page.mouse.down();
      await page.mouse.move(x + 150, y, {steps: 10});
      await phone.getByText('100% of screen width').waitFor();
      const sizeDuringDrag = await readStoredSetting(page, 'maxSizePct');
      await page.mouse.up();

      assert.equal(sizeDuringDrag, 70);
      assert.equal(await readStoredSetting(page, 'maxSizePct'), 100);
    }));

  test('the controls do not move when the text of the pace preview wraps', () =>
    runOnPhone(createScenario(), async ({page, phone}) => {
      await pressButton(phone, 'Pace & Appearance');
      const firstLabel = phone.getByRole('heading', {name: 'Pace', exact: true});
      const previewText = phone.getByText(/^Almost gone after/);
      await page.setViewportSize({width: 412, height: 640});
      const initialLabelBox = await firstLabel.boundingBox();
      const initialTextBox = await previewText.boundingBox();

      await page.setViewportSize({width: 340, height: 640});

      assert.ok((await previewText.boundingBox()).height > initialTextBox.height);
      assert.equal((await firstLabel.boundingBox()).y, initialLabelBox.y);
    }));

  test('a drag across the anchor grid moves the dot', () =>
    runInPreview({scenario: createScenario()}, async ({page, phone}) => {
      await pressButton(phone, 'Pace & Appearance');
      await phone.getByRole('radio', {name: 'Top left'}).hover();
      const {x, y} = await getCenter(phone.getByRole('radio', {name: 'Top right'}));

      await page.mouse.down();
      await page.mouse.move(x, y, {steps: 10});
      await page.mouse.up();

      assert.equal(await readStoredSetting(page, 'anchor'), 'tr');
    }));

  test('the free limit leads to a purchase, after which the refused app is ticked', () =>
    runOnPhone(createScenario({appRules: THREE_RULES}), async ({page, phone}) => {
      await openTab(phone, 'Apps');

      await phone.getByRole('checkbox', {name: 'Browser'}).click();
      await pressButton(page.getByRole('dialog'), 'See Pro');
      await pressButton(phone, 'Buy for €4.99');
      await pressButton(phone, 'Done');

      await phone.getByText('4 exempt').last().waitFor();
      assert.ok(await phone.getByRole('checkbox', {name: 'Browser'}).isChecked());
    }));

  for (const [dayCount, expectedRowCount] of [
    [7, 7],
    [30, 30],
    [90, 45],
  ]) {
    test(`with 45 days recorded, the Log's ${dayCount} days have ${expectedRowCount} rows`, () =>
      runOnPhone(createScenario({isPro: true, sampleDayCount: 44}), async ({phone}) => {
        await openTab(phone, 'Log');
        const rows = phone.getByTestId('dayRow');

        await phone.getByRole('radio', {name: `${dayCount} days`}).click();

        await rows.nth(expectedRowCount - 1).scrollIntoViewIfNeeded();
        assert.equal(await rows.count(), expectedRowCount);
      }));
  }

  test('each onboarding screen has 48 px touch targets at 360 wide', () =>
    runOnPhone(createFreshScenario({overlay: true, usageAccess: true}), async ({phone}) => {
      for (const [title, buttonName] of [
        ['See your screen time as it happens', 'Set up in three steps'],
        ['Display over other apps', 'Next'],
        ['Usage access', 'Next'],
        ['Notifications', 'Skip'],
        ['Choose your pace', 'Start'],
      ]) {
        await assertTouchTargets(phone, title);
        await pressButton(phone, buttonName);
      }
    }));

  for (const [tierName, options] of [
    ['free', {appRules: THREE_RULES, engineState: {interruptionSec: 3600}}],
    ['Pro', {isPro: true, settings: {pace: 'custom', bedtimeBoost: true}}],
  ]) {
    test(`each ${tierName} screen has 48 px touch targets at 360 wide`, () =>
      runOnPhone(createScenario(options), async ({phone}) => {
        await assertTouchTargets(phone, 'Sunspot');
        await openTab(phone, 'Log');
        await assertTouchTargets(phone, 'Observation log');
        await openTab(phone, 'Apps');
        await phone.getByRole('checkbox', {name: 'Maps'}).waitFor();
        await assertTouchTargets(phone, 'Apps');
        await openTab(phone, 'Settings');
        await assertTouchTargets(phone, 'Settings');
        for (const title of PUSHED_SCREEN_TITLES) {
          await pressButton(phone, title);
          await assertTouchTargets(phone, title);
          await pressButton(phone, /^(Back|Close)$/);
        }
      }));
  }

  test('in a desktop window, a sheet covers only the phone', () =>
    runInPreview({scenario: createScenario()}, async ({page, phone}) => {
      await openTab(phone, 'Settings');

      await pressButton(phone, 'Theme');

      assert.deepEqual(await page.getByRole('dialog').boundingBox(), await phone.boundingBox());
    }));

  test('a sheet has 48 px touch targets at 360 wide', () =>
    runOnPhone(createScenario(), async ({page, phone}) => {
      await openTab(phone, 'Settings');

      await pressButton(phone, 'Theme');

      await assertTouchTargets(page.getByRole('dialog'), 'Theme');
    }));
});
