import assert from 'node:assert/strict';
import {after, before} from 'node:test';
import {startPreviewBrowser} from '../../dev/preview/startPreviewBrowser.mjs';

/** Wide enough for the control panel to be open beside the phone. */
const DESKTOP_VIEWPORT = {width: 1000, height: 900};
export const PHONE_VIEWPORT = {width: 360, height: 640};

/**
 * Starts the preview before the file's tests. Returns `runInPreview(options, runSteps)`, which
 * takes the options of `openPreview` and fails on any console error or warning.
 */
export function setUpPreview() {
  let preview;
  before(async () => {
    preview = await startPreviewBrowser();
  });
  after(() => preview?.closePreview());

  return async function runInPreview(options, runSteps) {
    const {page, consoleMessages} = await preview.openPreview({
      viewport: DESKTOP_VIEWPORT,
      ...options,
    });
    try {
      await runSteps({page, phone: page.locator('.phone'), panel: page.locator('.panel')});
      assert.deepEqual(consoleMessages, []);
    } finally {
      await page.close();
    }
  };
}

export function pressButton(scope, name) {
  return scope.getByRole('button', {name}).click();
}

export function openTab(scope, name) {
  return scope.getByRole('tab', {name}).click();
}

export async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}
