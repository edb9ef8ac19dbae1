// Usage: npm run screenshots -- [--filter REGEX] [--size 360x640] [--theme dark] [--locale de-DE]
import {readFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {startPreviewBrowser} from '../preview/startPreviewBrowser.mjs';
import {createPageDriver} from './createPageDriver.mjs';
import {HOME_STATES} from './homeStates.mjs';
import {ONBOARDING_STATES} from './onboardingStates.mjs';
import {SCREEN_STATES} from './screenStates.mjs';
import {SYSTEM_STATES} from './systemStates.mjs';

const OUTPUT_DIRECTORY = 'screenshots';
const WORKER_COUNT = 3;
const ANIMATION_WAIT_MS = 1000;

const {values: options} = parseArgs({
  options: {
    filter: {type: 'string', default: ''},
    size: {type: 'string', multiple: true, default: ['360x640', '412x915']},
    theme: {type: 'string', multiple: true, default: ['light', 'dark']},
    locale: {type: 'string', default: 'en-GB'},
  },
});
const [language] = options.locale.split('-');
const strings = JSON.parse(await readFile(`src/localization/${language}.json`, 'utf8'));
const states = {...ONBOARDING_STATES, ...HOME_STATES, ...SCREEN_STATES, ...SYSTEM_STATES};
const jobs = Object.keys(states)
  .filter(name => new RegExp(options.filter).test(name))
  .flatMap(name => options.size.flatMap(size => options.theme.map(theme => ({name, size, theme}))));
const jobCount = jobs.length;
const {openPreview, closePreview} = await startPreviewBrowser();

async function captureState({name, size, theme}) {
  const {scenario, runSteps, selector = '.phone', isErrorLogged = false} = states[name];
  const [width, height] = size.split('x').map(Number);
  const {page, consoleMessages} = await openPreview({
    scenario: {...scenario, system: {...scenario.system, locale: options.locale}},
    viewport: {width, height},
    deviceScaleFactor: 2,
    colorScheme: theme,
  });
  try {
    await page.addStyleTag({content: '.panel:not([open]) {visibility: hidden}'});
    await runSteps?.(createPageDriver(page, strings));
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    const path = `${OUTPUT_DIRECTORY}/${language}-${size}-${theme}/${name}.png`;
    await page.locator(selector).screenshot({path});
    if (!isErrorLogged && consoleMessages.length > 0) throw new Error(consoleMessages.join('\n'));
  } catch (error) {
    console.error(`${name} (${size}, ${theme}): ${error.message}`);
    process.exitCode = 1;
  } finally {
    await page.close();
  }
}

async function runWorker() {
  while (jobs.length > 0) await captureState(jobs.shift());
}

try {
  await Promise.all(Array.from({length: WORKER_COUNT}, runWorker));
} finally {
  await closePreview();
}
console.log(`Processed ${jobCount} screenshots into ${OUTPUT_DIRECTORY}/`);
