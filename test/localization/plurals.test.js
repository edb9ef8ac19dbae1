const NativePluralRules = Intl.PluralRules;
let createTranslator;

// Hermes has `Intl` without `PluralRules`, so the module is loaded after the deletion.
beforeAll(() => {
  delete Intl.PluralRules;
  ({createTranslator} = require('../../src/localization/createTranslator'));
});

afterAll(() => {
  Intl.PluralRules = NativePluralRules;
});

test('createTranslator installs a polyfill if Intl.PluralRules is absent', () => {
  expect(Intl.PluralRules.polyfill).toBe(true);
});

test.each([
  ['en-GB', 0, '0 days'],
  ['en-GB', 1, '1 day'],
  ['de-DE', 1, '1 Tag'],
  ['de-DE', 7, '7 Tage'],
  ['es-ES', 1, '1 día'],
  ['es-ES', 7, '7 días'],
  ['es-ES', 1_000_000, '1000000 días'],
  ['fr-FR', 0, '0 jour'],
  ['fr-FR', 1, '1 jour'],
  ['fr-FR', 7, '7 jours'],
  ['fr-FR', 1_000_000, '1000000 jours'],
  ['it-IT', 1, '1 giorno'],
  ['it-IT', 7, '7 giorni'],
  ['it-IT', 1_000_000, '1000000 giorni'],
  ['tr-TR', 1, '1 gün'],
  ['tr-TR', 7, '7 gün'],
])('with the polyfill, %s translates a count of %i as "%s"', (locale, count, expectedText) => {
  const {t} = createTranslator({locale, is24HourFormat: true});

  expect(t('log.range', {count})).toBe(expectedText);
});
