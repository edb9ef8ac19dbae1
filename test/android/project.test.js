import appConfig from '../../app.json';
import colors from '../../src/constants/colors.json';
import {LANGUAGES} from '../../src/constants/settings';
import {listAppFiles, listElements, readAppFile} from './androidFiles';

const TRANSLATED_LANGUAGES = LANGUAGES.filter(language => language !== 'en');

function listStringNames(valuesDirectory) {
  return listElements(readAppFile(`src/main/res/${valuesDirectory}/strings.xml`), 'string')
    .filter(({translatable}) => translatable !== 'false')
    .map(({name}) => name);
}

test('MainActivity starts the component that app.json names', () => {
  const source = readAppFile('src/main/java/com/sunspot/MainActivity.kt');

  expect(source).toContain(`getMainComponentName(): String = "${appConfig.name}"`);
});

test.each(TRANSLATED_LANGUAGES)('the language %s has every string resource', language => {
  expect(listStringNames(`values-${language}`)).toEqual(listStringNames('values'));
});

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('the %s colour resources equal the theme tokens', (scheme, valuesDirectory) => {
  const {background, surface, text, textMuted, primary, overflow} = colors[scheme];
  const xml = readAppFile(`src/main/res/${valuesDirectory}/colors.xml`);

  const matches = [...xml.matchAll(/<color name="(\w+)">(#\w+)</g)];
  const resources = Object.fromEntries(matches.map(([, name, value]) => [name, value]));

  expect(resources).toMatchObject({
    background,
    surface,
    text,
    text_muted: textMuted,
    primary,
    overflow,
  });
});

test('the release build is signed only with the upload key', () => {
  const assignments = readAppFile('build.gradle').match(/\bsigningConfig\b.*/g);

  expect(assignments).toEqual(['signingConfig = signingConfigs.findByName("upload")']);
});

test('the widget requests no periodic update', () => {
  const widgetXml = readAppFile('src/main/res/xml/today_widget_info.xml');

  const [provider] = listElements(widgetXml, 'appwidget-provider');

  expect(provider['android:updatePeriodMillis']).toBe('0');
});

test('no Kotlin takes a wake lock or sets an alarm that wakes the phone', () => {
  const wakingFiles = listAppFiles('src/main/java', '.kt').filter(fileName =>
    /newWakeLock|_WAKEUP|setAlarmClock|AllowWhileIdle/.test(readAppFile(fileName)),
  );

  expect(wakingFiles).toEqual([]);
});
