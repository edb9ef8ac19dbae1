import {screen} from '@testing-library/react-native';
import {MINUTE_MS} from '../../src/constants/time';
import {renderApp} from '../support/renderApp';
import {createPastDays, TODAY_DATE} from '../support/uiFixtures';
import {
  adjustControl,
  advanceTime,
  dragThrough,
  openTab,
  pressButton,
  pressControl,
  reportLayout,
  tapAt,
} from '../support/userActions';

const CHART_NAME = 'Screen time per day';
const SATURDAY_STAT = {
  date: '2027-01-09',
  screenSec: 145 * 60,
  unlocks: 41,
  longestBreakSec: 130 * 60,
  darkestCoverage: 0.64,
  darkestAt: Date.parse('2027-01-09T21:05:00+01:00'),
  goalMin: 180,
};

const getChart = () => screen.getByRole('adjustable', {name: CHART_NAME});
const getSaturdayRow = () => screen.getByLabelText(/^Sat,? 9 Jan, /);
const listRows = () => screen.getAllByLabelText(/, Screen time /);

async function openLog(options) {
  const app = await renderApp(options);
  await openTab('Log');
  return app;
}

test('with no days, the Log says "No days recorded yet."', async () => {
  await openLog({settings: {enabled: false}});

  expect(screen.getByText('No days recorded yet.')).toBeVisible();
  expect(screen.queryByRole('adjustable')).toBeNull();
});

test('with only today, the chart shows "Today so far"', async () => {
  await openLog();

  expect(screen.getByText('Today so far')).toBeVisible();
  expect(listRows()).toHaveLength(1);
});

test("today's row follows the session", async () => {
  const {device} = await openLog({settings: {goalMin: 60}});

  await advanceTime(device, 3 * MINUTE_MS);

  expect(screen.getByLabelText(/^Today, Screen time 3 min, Daily goal: On track/)).toBeVisible();
});

test('a row shows all five values', async () => {
  await openLog({dayStats: [SATURDAY_STAT]});

  expect(getSaturdayRow()).toHaveAccessibleName(
    /Screen time 2h 25m, Daily goal: Met, Unlocks 41, Longest break 2h 10m, Darkest moment 64% at 21:05$/,
  );
});

test.each([
  ['Met', {screenSec: 180 * 60}],
  ['Not met', {screenSec: 180 * 60 + 1}],
  ['No goal', {goalMin: null}],
  ['Partly recorded', {isPartial: true}],
])('a row says "%s" for %j', async (expectedText, overrides) => {
  await openLog({dayStats: [{...SATURDAY_STAT, ...overrides}]});

  expect(getSaturdayRow()).toContainElement(screen.getAllByText(expectedText).at(-1));
});

test('the average and the goal count leave out today', async () => {
  await openLog({dayStats: [SATURDAY_STAT, {date: TODAY_DATE, screenSec: 600 * 60}]});

  expect(screen.getByText('Daily average')).toBeVisible();
  expect(screen.getAllByText('2h 25m')).toHaveLength(2);
  expect(screen.getByText('Goal met on 1 of 1 day')).toBeVisible();
});

test('a missing day has no row, and its bar says "Not recorded"', async () => {
  await openLog({dayStats: [SATURDAY_STAT]});

  await adjustControl(CHART_NAME, 'decrement');

  expect(listRows()).toHaveLength(2);
  expect(getChart()).toHaveAccessibilityValue({text: /^Sun,? 10 Jan · Not recorded$/});
});

test('a tap selects the bar under it', async () => {
  await openLog({dayStats: [SATURDAY_STAT]});
  await reportLayout(getChart(), {width: 280});

  await tapAt('barChart', {x: 180});

  expect(getChart()).toHaveAccessibilityValue({text: /^Sat,? 9 Jan · 2h 25m$/});
});

test('TalkBack cannot select a day after today', async () => {
  await openLog();

  await adjustControl(CHART_NAME, 'increment');

  expect(getChart()).toHaveAccessibilityValue({text: 'Today · 0 min'});
});

test.each([
  ['7 days', /5 Jan/],
  ['30 days', /13 Dec/],
  ['90 days', /14 Oct/],
])('with Pro, the chart of %s starts on %s', async (rangeName, firstDatePattern) => {
  await openLog({isPro: true, dayStats: createPastDays(89)});
  await pressControl('radio', rangeName);
  await reportLayout(getChart(), {width: 280});

  await dragThrough('barChart', [{x: 100}, {x: -50}]);

  expect(getChart()).toHaveAccessibilityValue({text: firstDatePattern});
});

test.each(['30 days', '90 days'])('on the free tier, %s opens Pro', async rangeName => {
  await openLog();

  await pressControl('radio', `${rangeName}, needs Pro`);

  expect(screen.getByRole('heading', {name: 'Sunspot Pro'})).toBeVisible();
});

test('leaving Pro without a purchase keeps 7 days', async () => {
  await openLog({dayStats: createPastDays(19)});
  await pressControl('radio', '30 days, needs Pro');

  await pressButton('Close');

  expect(screen.getByRole('radio', {name: '7 days'})).toBeChecked();
  expect(listRows()).toHaveLength(7);
});

test('the Log links to what counts as screen time', async () => {
  await openLog();

  await pressButton('What counts as screen time?');

  expect(screen.getByRole('heading', {name: 'What counts as screen time'})).toBeVisible();
});
