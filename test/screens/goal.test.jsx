import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {TODAY_DATE} from '../support/uiFixtures';
import {openSetting, pressButton, pressControl} from '../support/userActions';

const toggleGoal = () => pressControl('switch', 'Set a daily goal');

async function openGoal(options) {
  const app = await renderApp(options);
  await openSetting('Daily goal');
  return app;
}

test('without a goal there is no slider', async () => {
  await openGoal();

  expect(screen.getByText('No goal set')).toBeVisible();
  expect(screen.queryByRole('adjustable')).toBeNull();
});

test('switching the goal on stores 3 h', async () => {
  const {storage} = await openGoal();

  await toggleGoal();

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: '3h'});
  expect(storage.getSettings().goalMin).toBe(180);
});

test('the empty state offers to set a goal', async () => {
  const {storage} = await openGoal();

  await pressButton('Set a goal');

  expect(storage.getSettings().goalMin).toBe(180);
});

test('switching the goal off stores null', async () => {
  const {storage} = await openGoal({settings: {goalMin: 90}});

  await toggleGoal();

  expect(storage.getSettings().goalMin).toBeNull();
});

test('switching the goal off and on restores its value', async () => {
  const {storage} = await openGoal({settings: {goalMin: 90}});

  await toggleGoal();
  await toggleGoal();

  expect(storage.getSettings().goalMin).toBe(90);
});

test('an exceeded goal is stated in words', async () => {
  await openGoal({settings: {goalMin: 60}, dayStats: [{date: TODAY_DATE, screenSec: 75 * 60}]});

  expect(screen.getByText('1h 15m used today')).toBeVisible();
  expect(screen.getByText('15 min over 1h')).toBeVisible();
});

test('without a completed day there is no average', async () => {
  await openGoal();

  expect(screen.getByText('No full day recorded yet')).toBeVisible();
});

test('the goal is compared with the completed days', async () => {
  const dayStats = [
    {date: '2027-01-09', screenSec: 60 * 60},
    {date: '2027-01-10', screenSec: 180 * 60},
  ];

  await openGoal({settings: {goalMin: 90}, dayStats});

  expect(screen.getByText('You average 2h a day')).toBeVisible();
  expect(screen.getByText('This goal fits 1 of your last 2 days')).toBeVisible();
});
