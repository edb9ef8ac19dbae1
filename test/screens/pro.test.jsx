import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeBilling, createFakePurchase} from '../../dev/fakes/createFakeBilling';
import {SECOND_MS} from '../../src/constants/time';
import {getButton} from '../support/queries';
import {renderApp} from '../support/renderApp';
import {takeBreak} from '../support/sessions';
import {createRules} from '../support/uiFixtures';
import {
  advanceTimers,
  openSetting,
  openTab,
  pressButton,
  pressButtons,
  runAction,
} from '../support/userActions';

const BUY = 'Buy for €4.99';
const RESTORE = 'Restore purchase';
const UNAVAILABLE = 'Store unavailable, try later';

async function openPro(billingState) {
  const app = await renderApp({billing: createFakeBilling(billingState)});
  await pressButton('Get Pro');
  return app;
}

test("the screen lists the features with the store's price", async () => {
  await openPro();

  expect(getButton(BUY)).toBeEnabled();
  [
    'Custom pace',
    'Drift',
    'Soft edge and corona styles',
    'Bedtime boost',
    'Unlimited exempt and chosen apps',
    'Your own pause rules',
    '30-day and 90-day history',
  ].forEach(feature => expect(screen.getByText(feature)).toBeVisible());
});

test('Buy is busy while the price loads', async () => {
  await openPro({productOutcome: 'hang'});

  expect(getButton('Loading price…')).toBeBusy();
});

test('a store that does not answer in 15 s is unavailable', async () => {
  await openPro({productOutcome: 'hang'});

  await advanceTimers(15 * SECOND_MS);

  expect(screen.getByText(UNAVAILABLE)).toBeVisible();
});

test('"Try again" loads the price once the store is reachable', async () => {
  const {billing} = await openPro({productOutcome: 'unavailable'});
  billing.state.productOutcome = 'success';

  await pressButton('Try again');

  expect(getButton(BUY)).toBeEnabled();
  expect(screen.queryByText(UNAVAILABLE)).toBeNull();
});

test.each([
  ['success', 'Purchase complete. Every Pro feature is unlocked.'],
  ['pending', 'Payment pending. Pro unlocks once Google Play confirms it.'],
  ['cancelled', 'Purchase cancelled. You were not charged.'],
  ['error', 'Google Play could not finish that. Please try again.'],
  ['unavailable', UNAVAILABLE],
])('the purchase outcome %s shows "%s"', async (buyOutcome, expectedText) => {
  await openPro({buyOutcome});

  await pressButton(BUY);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('during a purchase, Buy is busy and Restore is disabled', async () => {
  await openPro({buyOutcome: 'hang'});

  await pressButton(BUY);

  expect(getButton('Waiting for Google Play…')).toBeBusy();
  expect(getButton(RESTORE)).toBeDisabled();
});

test('a second tap on Buy starts no second purchase', async () => {
  const {billing} = await openPro({buyOutcome: 'hang'});
  const buyButton = getButton(BUY);

  await runAction(() => {
    fireEvent.press(buyButton);
    fireEvent.press(buyButton);
  });

  expect(billing.state.purchaseSheetCount).toBe(1);
});

test('a pending payment cannot be bought again', async () => {
  await openPro({buyOutcome: 'pending'});

  await pressButton(BUY);

  expect(getButton(BUY)).toBeDisabled();
});

test('a pending payment unlocks Pro once it is confirmed', async () => {
  const {billing, device} = await openPro({buyOutcome: 'pending'});
  await pressButton(BUY);
  billing.state.purchase = createFakePurchase();

  await runAction(() => takeBreak(device, SECOND_MS));

  expect(screen.getByText('Pro is yours. Thank you.')).toBeVisible();
  expect(screen.queryByText(/Payment pending/)).toBeNull();
});

test.each([
  ['Restoring…', {restoreOutcome: 'hang'}],
  ['Purchase restored. Every Pro feature is unlocked.', {purchase: createFakePurchase()}],
  ['No purchase was found for this Google account.', {purchase: null}],
  [UNAVAILABLE, {restoreOutcome: 'unavailable'}],
])('Restore shows "%s"', async (expectedText, billingState) => {
  const {billing} = await openPro();
  Object.assign(billing.state, billingState);

  await pressButton(RESTORE);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('an owner sees no offer, even when the store is unreachable', async () => {
  const billing = createFakeBilling({productOutcome: 'unavailable', restoreOutcome: 'unavailable'});
  await renderApp({isPro: true, billing});

  await openSetting('Sunspot Pro');

  expect(screen.getByText('Pro is yours. Thank you.')).toBeVisible();
  expect(screen.queryByRole('button', {name: /Buy|Try again/})).toBeNull();
});

describe('when the store confirms that Pro is no longer owned', () => {
  const renderWithLostPro = () =>
    renderApp({
      isPro: true,
      billing: createFakeBilling({purchase: null}),
      settings: {pace: 'custom', style: 'corona', drift: true, pausesPerDay: 10},
      appRules: createRules('exempt', ['Maps', 'Camera', 'Video', 'Books']),
    });
  const regainPro = () => pressButtons(['Get Pro', BUY, 'Done']);

  test('the settings fall back to Balanced and solid', async () => {
    await renderWithLostPro();

    await pressButton('Pace & Appearance');

    expect(screen.getByRole('radio', {name: 'Balanced'})).toBeChecked();
    expect(screen.getByRole('radio', {name: 'Solid'})).toBeChecked();
  });

  test('rules beyond the oldest three stay ticked and are marked', async () => {
    await renderWithLostPro();

    await openTab('Apps');

    expect(screen.getByRole('checkbox', {name: 'Not applied without Pro'})).toHaveAccessibleName(
      'Books, Not applied without Pro',
    );
    expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(4);
  });

  test('regaining Pro restores the settings', async () => {
    await renderWithLostPro();
    await regainPro();

    await pressButton('Pace & Appearance');

    expect(screen.getByRole('radio', {name: 'Custom'})).toBeChecked();
    expect(screen.getByRole('radio', {name: 'Corona'})).toBeChecked();
    expect(screen.getByRole('switch', {name: 'Drift'})).toBeChecked();
  });

  test('regaining Pro restores the rules and the pauses', async () => {
    await renderWithLostPro();

    await regainPro();

    expect(screen.getByText('4 exempt')).toBeVisible();
    expect(getButton('Pause 5 min · 10 left')).toBeVisible();
  });
});

test('the Buy button has its own accessibility label once it is no longer busy', async () => {
  await openPro();

  expect(screen.getByLabelText('Buy for €4.99')).toBeEnabled();
});
