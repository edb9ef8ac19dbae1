import {screen} from '@testing-library/react-native';
import {SUNSPOT_PACKAGE_ID} from '../../dev/fakes/createFakeDevice';
import {MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {renderApp} from '../support/renderApp';
import {takeBreak, VIDEO} from '../support/sessions';
import {createPastDays} from '../support/uiFixtures';
import {
  advanceTime,
  advanceTimers,
  openTab,
  pressButton,
  pressControl,
  runAction,
} from '../support/userActions';

/** Returns the strings of the texts that `action` renders again: those whose props are replaced. */
async function listRenderedTexts(action) {
  const listTextProps = () =>
    screen.UNSAFE_root.findAll(element => element.type === 'Text').map(({props}) => props);
  const initialProps = new Set(listTextProps());
  await action();
  return listTextProps()
    .filter(props => !initialProps.has(props))
    .map(({children}) => [children].flat()[0]);
}

/** Mounts every tab and lets their animations and list batches finish. */
async function renderAllTabs(options) {
  const app = await renderApp({dayStats: createPastDays(6), ...options});
  for (const tabName of ['Log', 'Apps', 'Settings', 'Home']) await openTab(tabName);
  await advanceTimers(2 * SECOND_MS);
  return app;
}

test('nothing renders while the Activity is not resumed', async () => {
  const {device, getCommitCount} = await renderAllTabs();
  const initialCommitCount = getCommitCount();

  await runAction(() => device.openApp(VIDEO));
  await advanceTime(device, 20 * MINUTE_MS);
  await runAction(() => device.tapTile());
  await runAction(() => takeBreak(device, 10 * MINUTE_MS));
  await advanceTimers(2 * SECOND_MS);

  expect(getCommitCount() - initialCommitCount).toBe(0);
});

test('the screens catch up when the Activity resumes', async () => {
  const {device} = await renderApp();
  await runAction(() => device.openApp(VIDEO));
  await advanceTime(device, 10 * MINUTE_MS);

  await runAction(() => device.openApp(SUNSPOT_PACKAGE_ID));

  expect(screen.getByText('10 min')).toBeVisible();
});

test('a tick that changes no displayed value renders nothing', async () => {
  const {device, getCommitCount} = await renderAllTabs({coverage: 1});
  await advanceTime(device, 70 * SECOND_MS);
  await advanceTimers(2 * SECOND_MS);
  const initialCommitCount = getCommitCount();

  await advanceTime(device, SECOND_MS);

  expect(getCommitCount() - initialCommitCount).toBe(0);
});

test('a tick of the grace countdown renders only the texts that depend on the dot', async () => {
  const {device} = await renderAllTabs();

  const renderedTexts = await listRenderedTexts(() => advanceTime(device, SECOND_MS));

  expect(renderedTexts).toEqual(['0%', 'of full size', 'Appears over other apps in 0:59 · Centre']);
});

test("a new minute of screen time does not render the Log's earlier days", async () => {
  const {device} = await renderAllTabs({coverage: 1});
  await advanceTime(device, 119 * SECOND_MS);

  const renderedTexts = await listRenderedTexts(() => advanceTime(device, SECOND_MS));

  expect(renderedTexts).toContain('Today');
  expect(renderedTexts).not.toContainEqual(expect.stringMatching(/ Jan$/));
});

test('a pause countdown does not render the screen pushed over Home', async () => {
  const {device} = await renderApp();
  await pressButton(/Pause 5 min/);
  await pressButton('Pace & Appearance');

  const renderedTexts = await listRenderedTexts(() => advanceTime(device, SECOND_MS));

  expect(renderedTexts).not.toContain('Maximum size');
});

test('ticking an app renders no other row', async () => {
  await renderApp();
  await openTab('Apps');

  const renderedTexts = await listRenderedTexts(() => pressControl('checkbox', 'Maps'));

  expect(renderedTexts).toContain('Maps');
  expect(renderedTexts).not.toContain('Video');
});
