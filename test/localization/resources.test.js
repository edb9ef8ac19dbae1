import {LANGUAGE_NAMES} from '../../src/constants/languageNames';
import {LANGUAGES} from '../../src/constants/settings';
import {RESOURCES} from '../../src/localization/resources';
import {getStrings, isPluralKey, removePluralSuffix} from './translationKeys';

const ENGLISH_STRINGS = getStrings('en');

/** Returns the English keys, with each plural expanded to the CLDR categories of `language`. */
function listExpectedKeys(language) {
  const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(ENGLISH_STRINGS).flatMap(key =>
    isPluralKey(key)
      ? pluralCategories.map(category => `${removePluralSuffix(key)}_${category}`)
      : [key],
  );
  return [...new Set(keys)];
}

function getEnglishString(key) {
  return ENGLISH_STRINGS[isPluralKey(key) ? `${removePluralSuffix(key)}_other` : key];
}

function listPlaceholders(text = '') {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

function findKeys(language, predicate) {
  const strings = getStrings(language);
  return Object.keys(strings).filter(key => predicate(strings[key], key));
}

test('every language has resources', () => {
  expect(Object.keys(RESOURCES)).toEqual(LANGUAGES);
});

test('every language has a name', () => {
  expect(Object.keys(LANGUAGE_NAMES)).toEqual(LANGUAGES);
});

describe.each(LANGUAGES)('%s', language => {
  test('has the English keys in its own plural categories', () => {
    const keys = Object.keys(getStrings(language));

    expect(keys.sort()).toEqual(listExpectedKeys(language).sort());
  });

  test('has the English placeholders in every string', () => {
    const mismatchedKeys = findKeys(
      language,
      (text, key) =>
        listPlaceholders(text).join() !== listPlaceholders(getEnglishString(key)).join(),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  test('has no blank string', () => {
    expect(findKeys(language, text => text.trim() === '')).toEqual([]);
  });
});

// Vowel harmony makes a suffix depend on how the substituted value is pronounced.
// The letters after a placeholder in `format` are unit symbols, which do not vary.
test('Turkish attaches no suffix to a placeholder', () => {
  const suffixedKeys = findKeys('tr', text => /\}\}['’\p{L}]/u.test(text));

  expect(suffixedKeys.filter(key => !key.startsWith('format.'))).toEqual([]);
});

test('French has no breaking space before double punctuation or inside guillemets', () => {
  expect(findKeys('fr', text => / [:;?!%»]|« /.test(text))).toEqual([]);
});
