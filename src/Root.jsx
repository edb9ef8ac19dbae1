import {useEffect, useSyncExternalStore} from 'react';
import {App} from './App';
import {AppShell} from './AppShell';
import {ErrorBoundary} from './components/ErrorBoundary';
import {DEFAULT_SETTINGS} from './constants/settings';
import {getTranslator} from './localization/getTranslator';
import {LaunchErrorScreen} from './screens/launch/LaunchErrorScreen';

/** Shows the app, or the reason why `launcher` cannot. `onReady` runs after the first render. */
export function Root({launcher, onReady, onThemeChange}) {
  const {services, failure} = useSyncExternalStore(launcher.subscribe, launcher.getSnapshot);

  useEffect(() => {
    onReady?.();
  }, [onReady]);

  if (failure === null) {
    return (
      <ErrorBoundary onError={launcher.reportUnexpectedError}>
        <App services={services} onThemeChange={onThemeChange} />
      </ErrorBoundary>
    );
  }

  const settings = services?.settings.getSnapshot() ?? DEFAULT_SETTINGS;
  const translator = getTranslator({config: {settings}, deviceState: launcher.getDeviceState()});
  return (
    <AppShell theme={settings.theme} translator={translator}>
      <LaunchErrorScreen
        failure={failure}
        onRetry={() => launcher.launchApp()}
        onReset={services === null ? launcher.resetStorage : null}
      />
    </AppShell>
  );
}
