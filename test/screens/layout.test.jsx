import {screen} from '@testing-library/react-native';
import {DeviceEventEmitter, StyleSheet} from 'react-native';
import {getHeading} from '../support/queries';
import {renderApp} from '../support/renderApp';
import {openRoute, SCREEN_ROUTES} from '../support/screenRoutes';
import {
  findOpenModal,
  openSetting,
  openTab,
  pressButton,
  reportLayout,
  runAction,
} from '../support/userActions';

// Larger than any padding of the design, and distinct, so that each edge is identified by its value.
const INSETS = {top: 101, right: 102, bottom: 103, left: 104};
const LANDSCAPE_WINDOW = {width: 800, height: 360};

function listAncestors(element) {
  return element === null ? [] : [element, ...listAncestors(element.parent)];
}

/** Returns the total of the padding `propertyName` that lies between `element` and the window. */
function sumPadding(element, propertyName) {
  return listAncestors(element)
    .filter(({type}) => typeof type === 'string')
    .map(({props}) => StyleSheet.flatten([props.style, props.contentContainerStyle]))
    .reduce((sum, style) => sum + (style[propertyName] ?? 0), 0);
}

const isInScrollView = element => listAncestors(element).some(({type}) => type === 'RCTScrollView');

test.each(SCREEN_ROUTES)('$name stays inside the safe area', async route => {
  await openRoute(route, {insets: INSETS});

  const texts = screen.getAllByText(/\S/);

  expect(sumPadding(texts[0], 'paddingTop')).toBeGreaterThanOrEqual(INSETS.top);
  expect(sumPadding(texts.at(-1), 'paddingBottom')).toBeGreaterThanOrEqual(INSETS.bottom);
  [texts[0], texts.at(-1)].forEach(text => {
    expect(sumPadding(text, 'paddingLeft')).toBeGreaterThanOrEqual(INSETS.left);
    expect(sumPadding(text, 'paddingRight')).toBeGreaterThanOrEqual(INSETS.right);
  });
});

test('a sheet stays inside the safe area', async () => {
  await renderApp({insets: INSETS});
  await openSetting('Delete history');

  const modal = findOpenModal();
  const sumSheetPadding = propertyName =>
    sumPadding(screen.getByText('Cancel'), propertyName) - sumPadding(modal, propertyName);

  expect(sumSheetPadding('paddingBottom')).toBeGreaterThanOrEqual(INSETS.bottom);
  expect(sumSheetPadding('paddingLeft')).toBeGreaterThanOrEqual(INSETS.left);
  expect(sumSheetPadding('paddingRight')).toBeGreaterThanOrEqual(INSETS.right);
});

test.each([
  ['Home', 'Pace & Appearance'],
  ['Log', 'What counts as screen time?'],
  ['Apps', 'Weather'],
  ['Settings', 'Delete history'],
])('the end of %s scrolls clear of the tab bar', async (tabName, lastText) => {
  await renderApp();
  await openTab(tabName);

  await reportLayout(screen.getByRole('tab', {name: tabName}), {height: 200});

  expect(sumPadding(screen.getByText(lastText), 'paddingBottom')).toBeGreaterThan(200);
});

test('the app list ends above the keyboard', async () => {
  await renderApp({insets: {...INSETS, top: 0}});
  await openTab('Apps');
  const list = listAncestors(screen.getByRole('searchbox')).find(
    ({type}) => type === 'RCTScrollView',
  );
  const container = listAncestors(list).find(({type, props}) => type === 'View' && props.onLayout);
  await reportLayout(container, {y: 0, height: 800});

  const keyboard = {endCoordinates: {screenY: 500, height: 300}};
  await runAction(() => DeviceEventEmitter.emit('keyboardDidShow', keyboard));

  expect(container).toHaveStyle({flexGrow: 1, paddingBottom: 300});
});

test.each(SCREEN_ROUTES)('$name renders in landscape', async route => {
  await openRoute(route, {window: LANDSCAPE_WINDOW});

  expect(getHeading(route.title)).toBeVisible();
});

test.each(SCREEN_ROUTES)('$name renders in landscape at twice the font size', async route => {
  await openRoute(route, {window: {...LANDSCAPE_WINDOW, fontScale: 2}});

  expect(getHeading(route.title)).toBeVisible();
});

test("at a 200% font scale, today's tiles are stacked", async () => {
  await renderApp({window: {fontScale: 2}});

  expect(screen.getByRole('button', {name: 'Unlocks'})).toHaveStyle({flexBasis: '100%'});
});

test.each([
  ['are pinned in portrait', {}, false],
  ['scroll at a 200% font scale', {fontScale: 2}, true],
])("a screen's actions %s", async (_, window, isScrolling) => {
  await renderApp({window});

  await pressButton('Get Pro');

  expect(isInScrollView(screen.getByText('Restore purchase'))).toBe(isScrolling);
});

test("in landscape, a screen's actions do not scroll with its content", async () => {
  const findScrollView = text =>
    listAncestors(screen.getByText(text)).find(({type}) => type === 'RCTScrollView');
  await renderApp({window: LANDSCAPE_WINDOW});

  await pressButton('Get Pro');

  expect(findScrollView('Restore purchase') === findScrollView('Custom pace')).toBe(false);
});

test.each([
  ['stays in view in portrait', {}, false],
  ['stays in view in landscape', LANDSCAPE_WINDOW, false],
  ['scrolls with the controls in split screen', {width: 360, height: 340}, true],
])('the pace preview %s', async (_, window, isScrolling) => {
  await renderApp({window});

  await pressButton('Pace & Appearance');

  expect(isInScrollView(screen.getByRole('img', {name: /^Preview/}))).toBe(isScrolling);
});
