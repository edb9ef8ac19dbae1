import {screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {getContrastRatio, MIN_TEXT_CONTRAST} from '../support/getContrastRatio';
import {getTextColor, listBackgroundColors} from '../support/renderedColors';
import {openRoute, SCREEN_ROUTES} from '../support/screenRoutes';

function listLowContrastPairs() {
  const pairs = screen
    .getAllByRole('text')
    .concat(screen.getAllByRole('heading'))
    .flatMap(element =>
      listBackgroundColors(element).map(background => ({
        text: element.props.children,
        color: getTextColor(element),
        background,
      })),
    );
  return pairs.filter(
    ({color, background}) => getContrastRatio(color, background) < MIN_TEXT_CONTRAST,
  );
}

describe.each(['light', 'dark'])('in the %s theme', colorScheme => {
  test.each(SCREEN_ROUTES)('all text on $name has a contrast of 4.5:1', async route => {
    await openRoute(route, {colorScheme});

    expect(listLowContrastPairs()).toEqual([]);
  });

  test.each(SCREEN_ROUTES)('the status bar contrasts with $name', async route => {
    const isDark = route.isNight || colorScheme === 'dark';

    await openRoute(route, {colorScheme});

    expect(NativeModules.StatusBarManager.setStyle).toHaveBeenLastCalledWith(
      isDark ? 'light-content' : 'dark-content',
    );
  });
});

test('the status bar is restored after leaving a night screen', async () => {
  const proRoute = SCREEN_ROUTES.find(({name}) => name === 'Sunspot Pro');

  await openRoute({...proRoute, buttonNames: [...proRoute.buttonNames, 'Close']});

  expect(NativeModules.StatusBarManager.setStyle).toHaveBeenLastCalledWith('dark-content');
});
