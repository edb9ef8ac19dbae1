import {Appearance, AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {createAndroidBridge} from './src/native/createAndroidBridge';
import {createDatabase} from './src/native/createDatabase';
import {createPlayBilling} from './src/native/createPlayBilling';
import {createLauncher} from './src/services/createLauncher';
import {openSqliteStorage} from './src/storage/openSqliteStorage';

// Created at module scope: the foreground service starts this bundle without an Activity.
const database = createDatabase();
const launcher = createLauncher({
  bridge: createAndroidBridge(),
  billing: createPlayBilling(),
  openStorage: () => openSqliteStorage(database.executeSql),
  deleteStorage: database.deleteFile,
});

// The default handler ends the process on a fatal error, which would also end the dot.
const handleError = global.ErrorUtils.getGlobalHandler();
global.ErrorUtils.setGlobalHandler((error, isFatal) => {
  handleError(error, false);
  if (isFatal) launcher.reportUnexpectedError();
});

function applyThemeToSystemBars(theme) {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}

// The provider runs only when an Activity starts, so the service alone never loads the screens.
AppRegistry.registerComponent(appName, () => {
  require('./global.css');
  const {hide: hideSplashScreen} = require('react-native-bootsplash');
  const {Root} = require('./src/Root');
  const handleReady = () => hideSplashScreen({fade: true});
  return () => (
    <Root launcher={launcher} onReady={handleReady} onThemeChange={applyThemeToSystemBars} />
  );
});
