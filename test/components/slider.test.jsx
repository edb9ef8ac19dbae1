import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {
  adjustControl,
  dragThrough,
  openSetting,
  pressButton,
  reportLayout,
  tapAt,
} from '../support/userActions';

const SLIDER_WIDTH = 228;
const PACE = 'Pace & Appearance';
const GOAL = {name: 'Daily goal', rowName: 'Daily goal', field: 'goalMin', min: 15, max: 720};
const SLIDERS = [
  {name: 'Grow time', rowName: PACE, field: 'customGrowMin', min: 10, max: 240},
  {name: 'Clear time', rowName: PACE, field: 'customClearMin', min: 5, max: 120},
  {name: 'Maximum size', rowName: PACE, field: 'maxSizePct', min: 20, max: 100},
  {name: 'Pauses per day', rowName: 'Pause rules', field: 'pausesPerDay', min: 1, max: 20},
  {name: 'Pause length', rowName: 'Pause rules', field: 'pauseLenMin', min: 1, max: 30},
  GOAL,
];

async function openSlider({name, rowName}, goalMin = 180) {
  const app = await renderApp({isPro: true, settings: {pace: 'custom', goalMin}});
  await openSetting(rowName);
  await reportLayout(screen.getByRole('adjustable', {name}), {width: SLIDER_WIDTH});
  return app;
}

describe.each(SLIDERS)('$name', slider => {
  test.each([
    [slider.min, -500, 'Decrease'],
    [slider.max, 500, 'Increase'],
  ])('stops at %d when dragged to x = %d', async (bound, x, stepName) => {
    const {storage} = await openSlider(slider);

    await dragThrough(slider.name, [{x: 100}, {x}]);

    expect(storage.getSettings()[slider.field]).toBe(bound);
    expect(screen.getByRole('button', {name: `${stepName}: ${slider.name}`})).toBeDisabled();
  });
});

test('a drag writes once, at its release', async () => {
  const {storage} = await openSlider(GOAL);
  const saveSettings = jest.spyOn(storage, 'saveSettings');

  await dragThrough(
    GOAL.name,
    [60, 80, 100, 120, 140].map(x => ({x})),
  );

  expect(saveSettings.mock.calls).toMatchObject([[{goalMin: 465}]]);
});

test('a tap moves to the nearest step', async () => {
  await openSlider(GOAL);

  await tapAt(GOAL.name, {x: 112});

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: '6h'});
});

test.each([
  ['increment', 180, 195],
  ['decrement', 180, 165],
  ['increment', 720, 720],
  ['decrement', 15, 15],
])("TalkBack's %s takes the goal from %d to %d", async (actionName, goalMin, expectedGoalMin) => {
  const {storage} = await openSlider(GOAL, goalMin);

  await adjustControl(GOAL.name, actionName);

  expect(storage.getSettings().goalMin).toBe(expectedGoalMin);
});

test.each([
  ['Increase', 195],
  ['Decrease', 165],
])('the %s button takes the goal from 180 to %d', async (stepName, expectedGoalMin) => {
  const {storage} = await openSlider(GOAL);

  await pressButton(`${stepName}: Daily goal`);

  expect(storage.getSettings().goalMin).toBe(expectedGoalMin);
});
