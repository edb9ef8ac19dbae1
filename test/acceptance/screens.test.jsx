import {screen} from '@testing-library/react-native';
import {createFakeBilling, createFakePurchase} from '../../dev/fakes/createFakeBilling';
import {MINUTE_MS} from '../../src/constants/time';
import {renderApp} from '../support/renderApp';
import {createPastDays, createPermissionsWithout, createRules} from '../support/uiFixtures';
import {
  advanceTime,
  openTab,
  pressButton,
  pressButtons,
  pressControl,
} from '../support/userActions';

test('check 1: without the overlay permission, Start stays disabled and the step shows "Grant"', async () => {
  const {getSnapshot} = await renderApp({isFreshInstall: true});

  await pressButtons(['Set up in three steps', 'Start']);

  expect(screen.getByRole('button', {name: 'Start'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Grant'})).toBeEnabled();
  expect(getSnapshot().status).toBe('off');
});

test('check 6: on the free tier, a fourth chosen app is refused and the Pro prompt appears', async () => {
  const {storage} = await renderApp({
    settings: {appMode: 'only'},
    appRules: createRules('chosen', ['Chat', 'News', 'Video']),
  });
  await openTab('Apps');

  await pressControl('checkbox', 'Browser');

  expect(screen.getByRole('checkbox', {name: 'Browser'})).not.toBeChecked();
  expect(screen.getByText('3/3')).toBeVisible();
  expect(screen.getByText(/To add Browser, make room in your list, or get Pro/)).toBeVisible();
  expect(storage.listAppRules()).toHaveLength(3);
});

test('check 10: with 20 days of data, the Log shows 7 rows, and 20 after buying Pro', async () => {
  await renderApp({dayStats: createPastDays(19)});
  await openTab('Log');
  const freeRowCount = screen.getAllByLabelText(/, Screen time /).length;

  await pressControl('radio', '30 days, needs Pro');
  await pressButtons(['Buy for €4.99', 'Done']);

  expect(freeRowCount).toBe(7);
  expect(screen.getByRole('radio', {name: '30 days'})).toBeChecked();
  expect(screen.getAllByLabelText(/, Screen time /)).toHaveLength(20);
});

test('check 11: after a reinstall, Restore unlocks the Pro features', async () => {
  // The query at launch fails, so only the Restore button can find the purchase.
  const billing = createFakeBilling({
    purchase: createFakePurchase(),
    restoreOutcome: 'unavailable',
  });
  const system = {permissions: createPermissionsWithout()};
  await renderApp({isFreshInstall: true, system, billing});
  await pressButtons(['Set up in three steps', 'Next', 'Next', 'Next', 'Start', 'Get Pro']);
  billing.state.restoreOutcome = 'success';

  await pressButtons(['Restore purchase', 'Done', 'Pace & Appearance']);
  await pressControl('radio', 'Custom');

  expect(screen.getByRole('adjustable', {name: 'Grow time'})).toBeVisible();
});

test('check 12: 75 min against a 60 min goal is exceeded on Home, the widget and the Log row', async () => {
  const {device} = await renderApp({settings: {goalMin: 60}});

  await advanceTime(device, 75 * MINUTE_MS);

  expect(screen.getByText('15 min over 1h')).toBeVisible();
  expect(device.getWidgetView()).toMatchObject({
    goalText: '15 min over 1h',
    overflowProgress: 0.25,
  });
  await pressButton('Unlocks');
  expect(screen.getByLabelText(/^Today, Screen time 1h 15m, Daily goal: Not met/)).toBeVisible();
});
