import {useEffect} from 'react';
import {AppShell} from './AppShell';
import {ServicesContext, useEngine, useServices, useSnapshot} from './context/ServicesContext';
import {SystemSettingsProvider} from './context/SystemSettingsContext';
import {getTranslator} from './localization/getTranslator';
import {LaunchErrorScreen} from './screens/launch/LaunchErrorScreen';
import {RootStack} from './stacks/RootStack';

function AppContent({onThemeChange}) {
  const {engine} = useServices();
  const translator = useSnapshot('engine', getTranslator, Object.is);
  const theme = useEngine(({config}) => config.settings.theme);
  const hasEngineFailed = useEngine(({hasFailed}) => hasFailed);

  useEffect(() => {
    onThemeChange?.(theme);
  }, [onThemeChange, theme]);

  return (
    <AppShell theme={theme} translator={translator}>
      {hasEngineFailed ? (
        <LaunchErrorScreen failure="unexpected" onRetry={() => engine.restartEngine()} />
      ) : (
        <SystemSettingsProvider>
          <RootStack />
        </SystemSettingsProvider>
      )}
    </AppShell>
  );
}

/** `onThemeChange` receives the theme setting, so that the entry can apply it to the system bars. */
export function App({services, onThemeChange}) {
  return (
    <ServicesContext value={services}>
      <AppContent onThemeChange={onThemeChange} />
    </ServicesContext>
  );
}
