import {resolveLocale} from '../../src/localization/resolveLocale';

test.each(['en-GB', 'de-AT', 'es-419', 'fr-CA', 'it-CH', 'tr'])(
  'the system setting keeps the supported system locale %s',
  systemLocale => {
    expect(resolveLocale('system', systemLocale)).toBe(systemLocale);
  },
);

test.each(['ja-JP', 'zh-Hans-CN', 'und', ''])(
  'the system setting falls back to English for the system locale "%s"',
  systemLocale => {
    expect(resolveLocale('system', systemLocale)).toBe('en');
  },
);

test('a selected language overrides the system language', () => {
  expect(resolveLocale('fr', 'de-DE')).toBe('fr');
});

test('a selected language keeps the region if it is also the system language', () => {
  expect(resolveLocale('de', 'de-CH')).toBe('de-CH');
});

test('an unsupported language setting falls back to English', () => {
  expect(resolveLocale('ja', 'de-DE')).toBe('en');
});
