import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {openSetting, pressButton} from '../support/userActions';

async function openPauseRules(options) {
  await renderApp(options);
  await openSetting('Pause rules');
}

test('the free rules are 3 pauses of 5 min, read-only', async () => {
  await openPauseRules();

  expect(screen.getByRole('button', {name: 'Pauses per day, 3, needs Pro'})).toBeVisible();
  expect(screen.getByRole('button', {name: 'Pause length, 5 min, needs Pro'})).toBeVisible();
  expect(screen.queryByRole('adjustable')).toBeNull();
});

test('a read-only rule opens Pro', async () => {
  await openPauseRules();

  await pressButton('Pause length');

  expect(screen.getByRole('heading', {name: 'Sunspot Pro'})).toBeVisible();
});

test('with Pro, one more pause per day is available at once', async () => {
  await openPauseRules({isPro: true});

  await pressButton('Increase: Pauses per day');

  expect(screen.getByText('4 pauses left today')).toBeVisible();
});

test.each([
  [0, '3 pauses left today'],
  [2, '1 pause left today'],
  [3, 'No pauses left'],
])('after %d pauses the screen says "%s"', async (pausesUsedToday, expectedText) => {
  await openPauseRules({engineState: {pausesUsedToday}});

  expect(screen.getByText(expectedText)).toBeVisible();
});
