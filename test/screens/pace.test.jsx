import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {
  dragThrough,
  performBackGesture,
  pressButton,
  pressButtons,
  pressControl,
} from '../support/userActions';

const getRadio = name => screen.getByRole('radio', {name});
const getPreview = () => screen.getByRole('img', {name: /^Preview: /});

async function openPace(options) {
  const app = await renderApp(options);
  await pressButton('Pace & Appearance');
  return app;
}

test.each([
  ['Gentle', 'gentle', '53 min', '20 min'],
  ['Balanced', 'balanced', '31 min', '30 min'],
  ['Strict', 'strict', '16 min', '45 min'],
])('%s is saved and previewed', async (name, pace, totalityText, clearText) => {
  const {storage} = await openPace({isPro: true, settings: {pace: 'custom', customGrowMin: 240}});

  await pressControl('radio', name);

  expect(storage.getSettings().pace).toBe(pace);
  expect(screen.getByText(`Full in about ${totalityText}`)).toBeVisible();
  expect(screen.getByText(`Almost gone after a ${clearText} break`)).toBeVisible();
});

test('tap blocking is saved and explained', async () => {
  const {storage} = await openPace();

  await pressControl('switch', 'Block taps on the dot');

  expect(storage.getSettings().tapBlocking).toBe(true);
  expect(screen.getByText('The dot catches taps that land on it')).toBeVisible();
});

describe('the anchor grid', () => {
  test('saves and previews a tapped cell', async () => {
    const {storage} = await openPace();

    await pressControl('radio', 'Bottom left');

    expect(storage.getSettings().anchor).toBe('bl');
    expect(getPreview()).toHaveAccessibleName(/Bottom left$/);
  });

  test('writes once for a drag across several cells', async () => {
    const {storage} = await openPace();
    const saveSettings = jest.spyOn(storage, 'saveSettings');

    await dragThrough(
      'anchorGrid',
      [20, 70, 120].map(x => ({x, y: 20})),
    );

    expect(getRadio('Top right')).toBeChecked();
    expect(saveSettings).toHaveBeenCalledTimes(1);
  });

  test.each([
    [-500, 'Top left'],
    [500, 'Bottom right'],
  ])('stops a drag to %d at "%s"', async (offset, name) => {
    await openPace();

    await dragThrough('anchorGrid', [{x: offset, y: offset}]);

    expect(getRadio(name)).toBeChecked();
  });
});

describe('on the free tier', () => {
  test.each([
    ['radio', 'Custom, needs Pro'],
    ['button', 'Drift, needs Pro'],
    ['button', 'Bedtime boost, needs Pro'],
  ])('the %s "%s" opens Pro', async (role, name) => {
    await openPace();

    await pressControl(role, name);

    expect(screen.getByRole('heading', {name: 'Sunspot Pro'})).toBeVisible();
  });

  test('a locked style is previewed without being saved', async () => {
    const {storage} = await openPace();

    await pressControl('radio', 'Corona, needs Pro');

    expect(getPreview()).toHaveAccessibleName(/Corona dot/);
    expect(screen.getByText('Your dot stays solid until you get Pro.')).toBeVisible();
    expect(storage.getSettings().style).toBe('solid');
  });

  test('the previewed style is applied after a purchase', async () => {
    await openPace();
    await pressControl('radio', 'Corona, needs Pro');

    await pressButtons(['See Pro', 'Buy for €4.99', 'Done']);

    expect(getRadio('Corona')).toBeChecked();
  });
});

describe('with Pro', () => {
  test('Custom shows both sliders and the real time to totality', async () => {
    await openPace({isPro: true});

    await pressControl('radio', 'Custom');

    expect(screen.getByRole('adjustable', {name: 'Grow time'})).toBeVisible();
    expect(screen.getByRole('adjustable', {name: 'Clear time'})).toBeVisible();
    expect(screen.getByText('Long sessions speed it up: full in about 31 min.')).toBeVisible();
  });

  test.each([
    ['Soft edge', 'soft'],
    ['Corona', 'corona'],
  ])('the style %s is saved and previewed', async (name, style) => {
    const {storage} = await openPace({isPro: true});

    await pressControl('radio', name);

    expect(storage.getSettings().style).toBe(style);
    expect(getPreview()).toHaveAccessibleName(`Preview: ${name} dot, 70% of screen width, Centre`);
  });

  test('drift is saved', async () => {
    const {storage} = await openPace({isPro: true});

    await pressControl('switch', 'Drift');

    expect(screen.getByRole('switch', {name: 'Drift'})).toBeChecked();
    expect(storage.getSettings().drift).toBe(true);
  });
});

describe('bedtime', () => {
  const openBedtime = settings =>
    openPace({isPro: true, settings: {bedtimeBoost: true, ...settings}});

  test.each([
    [true, '23:00', '06:00'],
    [false, '11:00 PM', '6:00 AM'],
  ])('with is24HourFormat %s runs from %s to %s', async (is24HourFormat, startText, endText) => {
    await openPace({isPro: true, system: {is24HourFormat}});

    await pressControl('switch', 'Bedtime boost');

    expect(screen.getByRole('button', {name: 'Starts'})).toHaveTextContent(`Starts${startText}`);
    expect(screen.getByRole('button', {name: 'Ends'})).toHaveTextContent(`Ends${endText}`);
  });

  test.each([
    ['Increase: Hour', '00:00'],
    ['Decrease: Minutes', '22:55'],
  ])('"%s" moves the start from 23:00 to %s', async (buttonName, expectedTime) => {
    const {storage} = await openBedtime();

    await pressButtons(['Starts', buttonName]);

    expect(storage.getSettings().bedStart).toBe(expectedTime);
  });

  test('TalkBack announces the edited time', async () => {
    await openBedtime();

    await pressButton('Starts');

    expect(screen.getAllByText('23:00').at(-1)).toHaveProp('accessibilityLiveRegion', 'polite');
  });

  test('the back gesture closes the time sheet and stays on the screen', async () => {
    await openBedtime();
    await pressButton('Starts');

    await performBackGesture();

    expect(screen.queryByText('Bedtime boost · Starts')).toBeNull();
    expect(screen.getByRole('heading', {name: 'Pace & Appearance'})).toBeVisible();
  });

  test('equal times get a warning', async () => {
    await openBedtime({bedEnd: '23:00'});

    expect(screen.getByText(/the boost never applies/)).toBeVisible();
  });
});
