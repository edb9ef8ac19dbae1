import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {createPermissionsWithout, createRules} from '../support/uiFixtures';
import {
  openTab,
  performBackGesture,
  pressButton,
  pressButtons,
  pressControl,
} from '../support/userActions';

const THREE_RULES = createRules('exempt', ['Books', 'Camera', 'Maps']);

const getCheckbox = name => screen.getByRole('checkbox', {name});

async function openApps(options) {
  const app = await renderApp(options);
  await openTab('Apps');
  return app;
}

test('ticking an app stores its rule and advances the counter', async () => {
  const {storage} = await openApps();

  await pressControl('checkbox', 'Maps');

  expect(screen.getByText('1/3')).toBeVisible();
  expect(storage.listAppRules()).toMatchObject(createRules('exempt', ['Maps']));
});

test('unticking an app removes its rule', async () => {
  const {storage} = await openApps({appRules: createRules('exempt', ['Maps'])});

  await pressControl('checkbox', 'Maps');

  expect(getCheckbox('Maps')).not.toBeChecked();
  expect(storage.listAppRules()).toEqual([]);
});

test('each mode has its own list', async () => {
  await openApps({appRules: [...THREE_RULES, ...createRules('chosen', ['Video'])]});

  await pressControl('radio', 'Only chosen');

  expect(screen.getByRole('checkbox', {checked: true})).toHaveAccessibleName('Video');
});

test('at the free limit, the screen shows "3/3" and offers Pro', async () => {
  await openApps({appRules: THREE_RULES});

  expect(screen.getByText('3/3')).toHaveAccessibleName('3 of 3 free apps used');
  expect(screen.getByRole('button', {name: 'See Pro'})).toBeVisible();
});

test('Pro has no limit', async () => {
  await openApps({isPro: true, appRules: THREE_RULES});

  await pressControl('checkbox', 'Browser');

  expect(screen.getByText('4 exempt')).toBeVisible();
});

describe('after a fourth app is refused', () => {
  async function refuseBrowser() {
    await openApps({appRules: createRules('exempt', ['Books', 'Camera'])});
    await pressControl('checkbox', 'Maps');
    await pressControl('checkbox', 'Browser');
  }

  test('a purchase from the prompt returns with that app ticked', async () => {
    await refuseBrowser();

    await pressButtons(['See Pro', 'Buy for €4.99', 'Done']);

    expect(getCheckbox('Browser')).toBeChecked();
  });

  test('leaving Pro without a purchase leaves it unticked', async () => {
    await refuseBrowser();

    await pressButtons(['See Pro', 'Close']);

    expect(getCheckbox('Browser')).not.toBeChecked();
  });

  test.each([
    ['"Not now"', () => pressButton('Not now')],
    ['the backdrop', () => pressButton('Close')],
    ['the back gesture', performBackGesture],
  ])('%s closes the prompt', async (_, closePrompt) => {
    await refuseBrowser();

    await closePrompt();

    expect(screen.queryByText(/make room in your list/)).toBeNull();
    expect(screen.getByRole('tab', {name: 'Apps'})).toBeSelected();
  });
});

test('without usage access, a banner is shown and the list is disabled', async () => {
  await openApps({system: {permissions: createPermissionsWithout('usageAccess')}});

  expect(screen.getByText('Usage access is needed')).toBeVisible();
  expect(screen.queryAllByRole('checkbox', {disabled: false})).toEqual([]);
});

test('the rule of an uninstalled app is listed and can be removed', async () => {
  const {storage} = await openApps({appRules: createRules('exempt', ['Podcasts'])});

  await pressControl('checkbox', 'Podcasts, Not installed');

  expect(storage.listAppRules()).toEqual([]);
});
