import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {createScenario} from '../../dev/screenshots/scenarios.mjs';
import {getCenter, pressButton, setUpPreview} from './setUpPreview.mjs';

async function completeOnboarding(phone) {
  await pressButton(phone, 'Set up in three steps');
  for (const title of ['Display over other apps', 'Usage access', 'Notifications']) {
    await phone.getByRole('heading', {name: title}).waitFor();
    await pressButton(phone, 'Grant');
    await pressButton(phone, 'Allow');
    await pressButton(phone, 'Next');
  }
  await pressButton(phone, 'Start');
  await phone.getByText('Running').waitFor();
}

async function readHomeFigures(phone) {
  return {
    coverage: await phone.getByRole('img', {name: /The dot is at/}).getAttribute('aria-label'),
    screenTime: await phone.getByRole('button', {name: /today/}).innerText(),
    darkest: await phone.getByRole('button', {name: /^Darkest/}).getAttribute('aria-label'),
    unlocks: await phone.getByRole('button', {name: /^Unlocks/}).getAttribute('aria-label'),
  };
}

/** Clicks the point where the sample app's button lies under the dot, and returns its label. */
async function clickUnderDot({page, phone, panel}) {
  await panel.getByLabel('Open app').selectOption('Video');
  const likeButton = phone.getByRole('button', {name: 'Like'});
  const dotBox = await phone.getByTestId('overlayDot').boundingBox();
  const {x, y} = await getCenter(likeButton);
  assert.ok(Math.hypot(dotBox.x + dotBox.width / 2 - x, dotBox.y + dotBox.height / 2 - y) < 10);
  await page.mouse.click(x, y);
  return likeButton.innerText();
}

describe('the dot in the preview', () => {
  const runInPreview = setUpPreview();

  test('appears after 10 min in a sample app, and its figures survive a reload', () =>
    runInPreview({timezoneId: 'UTC'}, async ({page, phone, panel}) => {
      await panel.getByLabel('Pause the clock').check();
      // The session must not cross midnight, whenever the test runs.
      await page.evaluate("previewSession.device.setWallClock('2027-01-11T12:00:00Z')");
      await completeOnboarding(phone);

      await panel.getByLabel('Open app').selectOption('Video');
      await pressButton(panel, '+10 min');
      await phone.getByTestId('overlayDot').waitFor();
      await pressButton(phone, 'Open Sunspot');
      await phone.getByText('10 min', {exact: true}).waitFor();
      const figures = await readHomeFigures(phone);
      await page.reload();

      assert.equal(figures.coverage, 'The dot is at 24% of its full size');
      assert.deepEqual(await readHomeFigures(phone), figures);
    }));

  for (const [tapBlocking, expectedLabel] of [
    [false, 'Like · 1'],
    [true, 'Like · 0'],
  ]) {
    test(`with tapBlocking ${tapBlocking}, a button under it shows "${expectedLabel}" after a click`, () => {
      const scenario = createScenario({coverage: 0.8, settings: {tapBlocking}});
      return runInPreview({scenario}, async preview => {
        assert.equal(await clickUnderDot(preview), expectedLabel);
      });
    });
  }

  test('is paused from the notification', () =>
    runInPreview({scenario: createScenario({coverage: 0.42})}, async ({phone, panel}) => {
      const notification = panel.getByRole('region', {name: 'Notification'});
      await notification.getByText('Running · 42%').waitFor();

      await pressButton(notification, 'Pause 5 min');

      await notification.getByText('Paused · 42%').waitFor();
      assert.ok(await phone.getByRole('button', {name: 'Resume now'}).isVisible());
    }));

  test('is paused from the tile, which counts down', () =>
    runInPreview({scenario: createScenario()}, async ({panel}) => {
      const tile = panel.getByRole('button', {name: 'Tile'});
      assert.equal(await tile.innerText(), 'Active');

      await tile.click();
      await pressButton(panel, '+1 min');

      await tile.getByText('Paused 4:00').waitFor();
    }));

  test("is on the widget, with today's figures, and a tap opens Home", () =>
    runInPreview({scenario: createScenario({coverage: 0.42})}, async ({phone, panel}) => {
      const widget = panel.getByRole('button', {name: 'Widget'});
      await pressButton(phone, 'Get Pro');
      await panel.getByLabel('Open app').selectOption('Video');

      await widget.click();

      assert.match(await widget.innerText(), /1h 32m\s+of 3h goal\s+Dot at 42%/);
      await phone.getByRole('tab', {name: 'Home', selected: true}).click();
    }));
});
