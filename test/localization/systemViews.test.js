import {SECOND_MS} from '../../src/constants/time';
import {createHarness} from '../support/createHarness';
import {restartProcess, startSession} from '../support/sessions';

const EXPECTED_TEXTS = {
  en: {notification: '3 pauses left today', tile: 'Active', widget: 'Today'},
  de: {notification: 'Heute noch 3 Pausen', tile: 'Aktiv', widget: 'Heute'},
  es: {notification: 'Hoy te quedan 3 pausas', tile: 'Activo', widget: 'Hoy'},
  fr: {notification: 'Encore 3 pauses aujourd’hui', tile: 'Actif', widget: 'Aujourd’hui'},
  it: {notification: 'Oggi ti restano 3 pause', tile: 'Attivo', widget: 'Oggi'},
  tr: {notification: 'Bugün 3 duraklatma hakkın kaldı', tile: 'Etkin', widget: 'Bugün'},
};

function getViewTexts(device) {
  return {
    notification: device.getNotificationView().text,
    tile: device.getTileView().label,
    widget: device.getWidgetView().title,
  };
}

describe('the notification, tile and widget', () => {
  test.each([
    ['en-US', 'en'],
    ['de-AT', 'de'],
    ['es-MX', 'es'],
    ['fr-CA', 'fr'],
    ['it-IT', 'it'],
    ['tr-TR', 'tr'],
    ['ja-JP', 'en'],
  ])('on a system set to %s default to %s', (locale, expectedLanguage) => {
    const {device} = startSession({system: {locale}});

    expect(getViewTexts(device)).toEqual(EXPECTED_TEXTS[expectedLanguage]);
  });

  test.each(Object.keys(EXPECTED_TEXTS))('follow a change of the setting to %s', language => {
    const {device, getServices} = startSession({system: {locale: 'de-DE'}});

    getServices().settings.updateSettings({language});

    expect(getViewTexts(device)).toEqual(EXPECTED_TEXTS[language]);
  });

  test('follow a change of the system locale', () => {
    const {device} = startSession();

    device.updateSystem({locale: 'it-IT'});

    expect(getViewTexts(device)).toEqual(EXPECTED_TEXTS.it);
  });

  test('keep a selected language when the system locale changes', () => {
    const {device} = startSession({settings: {language: 'es'}});

    device.updateSystem({locale: 'it-IT'});

    expect(getViewTexts(device)).toEqual(EXPECTED_TEXTS.es);
  });

  test('return to the system language when the setting is reset', () => {
    const {device, getServices} = startSession({
      settings: {language: 'es'},
      system: {locale: 'fr-FR'},
    });

    getServices().settings.updateSettings({language: 'system'});

    expect(getViewTexts(device)).toEqual(EXPECTED_TEXTS.fr);
  });

  test('keep a selected language after a process restart', () => {
    const {device, getServices} = startSession();
    getServices().settings.updateSettings({language: 'tr'});

    restartProcess(device);

    expect(getViewTexts(device)).toEqual(EXPECTED_TEXTS.tr);
  });
});

test('the notification translates its title, channel and action', () => {
  const {device} = startSession({coverage: 0.42, settings: {language: 'tr'}});

  expect(device.getNotificationView()).toMatchObject({
    title: 'Çalışıyor · %42',
    channelName: 'Durum ve duraklatma',
    actions: [{label: '5\u00a0dk duraklat'}],
  });
});

test('the tile counts down in the selected language', () => {
  const {device} = startSession({settings: {language: 'de'}});
  device.tapTile();

  device.advanceTime(48 * SECOND_MS);

  expect(device.getTileView().label).toBe('Pausiert 4:12');
});

test('the tile keeps the selected language without the process', () => {
  const {device} = startSession({settings: {language: 'de'}});

  device.killProcess();

  expect(device.getTileView().label).toBe('Sunspot aus');
});

test('the widget follows the system locale while the dot is off', () => {
  const {device} = createHarness({settings: {enabled: false}});

  device.updateSystem({locale: 'fr-FR'});

  expect(device.getWidgetView().coverageText).toBe('Point désactivé');
});

test('the expired view of the widget follows a change of the setting', () => {
  const {device, getServices} = startSession();

  getServices().settings.updateSettings({language: 'es'});

  expect(device.getWidgetView().expiredView.title).toBe('Hoy');
});
