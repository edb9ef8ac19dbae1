import {listAppFiles, listElements, readAppFile} from './androidFiles';

const PERMISSION_TAG = 'uses-permission[\\w-]*';
const manifest = readAppFile('src/main/AndroidManifest.xml');

test('the app requests exactly these permissions', () => {
  const names = listElements(manifest, PERMISSION_TAG).map(element => element['android:name']);

  expect(names).toEqual([
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
    'android.permission.PACKAGE_USAGE_STATS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SYSTEM_ALERT_WINDOW',
  ]);
});

test('the release manifest adds no permission and removes INTERNET', () => {
  const releaseManifest = readAppFile('src/release/AndroidManifest.xml');

  expect(listElements(releaseManifest, PERMISSION_TAG)).toEqual([
    {'android:name': 'android.permission.INTERNET', 'tools:node': 'remove'},
  ]);
});

test('backup is switched off', () => {
  const [application] = listElements(manifest, 'application');

  expect(application).toMatchObject({
    'android:allowBackup': 'false',
    'android:fullBackupContent': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', section => {
  const rules = readAppFile('src/main/res/xml/data_extraction_rules.xml');

  const [sectionXml] = rules.match(new RegExp(`<${section}>.*</${section}>`, 's'));

  expect(listElements(sectionXml, 'exclude')).toEqual(
    ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({domain, path: '.'})),
  );
});

test('only the Activity and the tile are exported', () => {
  const exportedNames = listElements(manifest, 'activity|service|receiver|provider')
    .filter(component => component['android:exported'] !== 'false')
    .map(component => component['android:name']);

  expect(exportedNames).toEqual(['.MainActivity', '.tile.PauseTileService']);
});

test('the billing code, which holds purchase tokens, writes no log', () => {
  const loggingFiles = listAppFiles('src/main/java/com/sunspot/billing', '.kt').filter(fileName =>
    /\bLog\.|println|printStackTrace|runLoggingFailure/.test(readAppFile(fileName)),
  );

  expect(loggingFiles).toEqual([]);
});
