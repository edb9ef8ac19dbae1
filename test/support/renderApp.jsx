import {render} from '@testing-library/react-native';
import {Profiler} from 'react';
import {Dimensions, useColorScheme} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {SUNSPOT_PACKAGE_ID} from '../../dev/fakes/createFakeDevice';
import {App} from '../../src/App';
import {createHarness} from './createHarness';
import {runAction} from './userActions';

const DEFAULT_WINDOW = {width: 360, height: 800, scale: 3, fontScale: 1};
const DEFAULT_INSETS = {top: 24, right: 0, bottom: 16, left: 0};

/** Renders `element` in an Android window. `getCommitCount` counts React's commits since then. */
export async function renderInWindow(
  element,
  {colorScheme = 'light', window: windowOverrides, insets = DEFAULT_INSETS} = {},
) {
  const window = {...DEFAULT_WINDOW, ...windowOverrides};
  const frame = {x: 0, y: 0, width: window.width, height: window.height};
  let commitCount = 0;

  useColorScheme.mockReturnValue(colorScheme);
  Dimensions.set({window, screen: window});
  render(
    <SafeAreaProvider initialMetrics={{frame, insets}}>
      <Profiler id="window" onRender={() => (commitCount += 1)}>
        {element}
      </Profiler>
    </SafeAreaProvider>,
  );
  await runAction(() => {});

  commitCount = 0;
  return {getCommitCount: () => commitCount};
}

/**
 * Unlocks the fake device into Sunspot, on Monday 11 January 2027 at 12:00, and renders the app.
 * Takes the options of `createHarness` and of `renderInWindow`.
 */
export async function renderApp({colorScheme, window, insets, onThemeChange, ...options} = {}) {
  const harness = createHarness(options);
  harness.device.openApp(SUNSPOT_PACKAGE_ID);
  harness.device.unlockScreen();
  const app = <App services={harness.getServices()} onThemeChange={onThemeChange} />;
  return {...harness, ...(await renderInWindow(app, {colorScheme, window, insets}))};
}
