import {screen} from '@testing-library/react-native';
import {LAUNCHER_PACKAGE_ID} from '../../dev/fakes/createFakeDevice';
import {renderApp} from '../support/renderApp';
import {createRules} from '../support/uiFixtures';
import {
  findOpenModal,
  openSetting,
  openTab,
  performBackGesture,
  pressButton,
  pressControl,
  runAction,
} from '../support/userActions';

const getTab = name => screen.getByRole('tab', {name});

async function tapWidget(device) {
  await runAction(() => device.openApp(LAUNCHER_PACKAGE_ID));
  await runAction(() => device.tapWidget());
}

test.each([
  ['the Back button', () => pressButton('Back')],
  ['the back gesture', performBackGesture],
])('%s returns from a pushed screen to its tab', async (_, goBack) => {
  await renderApp();
  await openSetting('Daily goal');

  await goBack();

  expect(getTab('Settings')).toBeSelected();
});

test('the back gesture returns from a tab to Home', async () => {
  await renderApp();
  await openTab('Log');

  await performBackGesture();

  expect(getTab('Home')).toBeSelected();
});

describe('a tap on the widget', () => {
  test.each([
    ['another tab', () => openTab('Log')],
    ['a pushed screen', () => openSetting('Daily goal')],
  ])('opens Home from %s', async (_, leaveHome) => {
    const {device} = await renderApp();
    await leaveHome();

    await tapWidget(device);

    expect(getTab('Home')).toBeSelected();
  });

  test('opens Home a second time', async () => {
    const {device} = await renderApp();
    await tapWidget(device);
    await openTab('Log');

    await tapWidget(device);

    expect(getTab('Home')).toBeSelected();
  });

  test.each([
    ['theme sheet', () => openSetting('Theme')],
    ['Pro prompt', () => openTab('Apps').then(() => pressControl('checkbox', 'Browser'))],
  ])('closes the %s, which would cover Home', async (_, openSheet) => {
    const {device} = await renderApp({appRules: createRules('exempt', ['Chat', 'Mail', 'Maps'])});
    await openSheet();

    await tapWidget(device);

    expect(findOpenModal()?.type).toBeUndefined();
  });

  test('leaves onboarding on its step', async () => {
    const {device} = await renderApp({isFreshInstall: true});
    await pressButton('Set up in three steps');

    await tapWidget(device);

    expect(screen.getByRole('heading', {name: 'Display over other apps'})).toBeVisible();
  });
});
