import {RESOURCES} from '../../src/localization/resources';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenEntries(node, keyPrefix) {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenEntries(value, `${keyPrefix}${name}.`),
  );
}

/** Returns the strings of `language` by dotted key, such as `pause.left_one`. */
export function getStrings(language) {
  return Object.fromEntries(flattenEntries(RESOURCES[language], ''));
}

export function isPluralKey(key) {
  return PLURAL_SUFFIX_PATTERN.test(key);
}

export function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

/** Returns the keys of `language` as `t` takes them, without plural suffixes. */
export function listBaseKeys(language) {
  return [...new Set(Object.keys(getStrings(language)).map(removePluralSuffix))];
}
