import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {RESOURCES} from '../../src/localization/resources';
import {listBaseKeys} from './translationKeys';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const SOURCE_TEXT = readdirSync(SOURCE_DIRECTORY, {recursive: true})
  .filter(fileName => /\.jsx?$/.test(fileName))
  .map(fileName => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
  .join('\n');
const SOURCE_WORDS = new Set(SOURCE_TEXT.match(/\w+/g));
const ENGLISH_KEYS = listBaseKeys('en');

function listCaptures(pattern) {
  return [...SOURCE_TEXT.matchAll(pattern)].map(match => match[1]);
}

/** Returns the literal arguments of `t`, and the keys in conditionals and lookup tables. */
function listLiteralKeys() {
  const sectionNames = Object.keys(RESOURCES.en).join('|');
  return [
    ...listCaptures(/\bt\(\s*'([^']+)'/g),
    ...listCaptures(new RegExp(`'((?:${sectionNames})\\.[\\w.]+)'`, 'g')),
  ];
}

/** Returns the template literals passed to `t`, expanded for each `keyPrefix` prop. */
function listKeyTemplates() {
  const keyPrefixes = listCaptures(/keyPrefix="(\w+)"/g);
  const templates = listCaptures(/\bt\(\s*`([^`]+)`/g).flatMap(template =>
    keyPrefixes.map(keyPrefix => template.replace('${keyPrefix}', keyPrefix)),
  );
  return [...new Set(templates)];
}

/** Each `${…}` in `template` matches one key segment, which must be a word in the source. */
function matchesTemplate(key, template) {
  const pattern = template.replace(/\$\{.*?\}/g, '(\\w+)').replaceAll('.', '\\.');
  const match = key.match(`^${pattern}$`);
  return match !== null && match.slice(1).every(segment => SOURCE_WORDS.has(segment));
}

test('every literal key in src exists in en.json', () => {
  const missingKeys = listLiteralKeys().filter(key => !ENGLISH_KEYS.includes(key));

  expect(missingKeys).toEqual([]);
});

test('every key template in src matches a key in en.json', () => {
  const unmatchedTemplates = listKeyTemplates().filter(
    template => !ENGLISH_KEYS.some(key => matchesTemplate(key, template)),
  );

  expect(unmatchedTemplates).toEqual([]);
});

test('every key in en.json is used in src', () => {
  const literalKeys = listLiteralKeys();
  const templates = listKeyTemplates();

  const unusedKeys = ENGLISH_KEYS.filter(
    key =>
      !literalKeys.includes(key) && !templates.some(template => matchesTemplate(key, template)),
  );

  expect(unusedKeys).toEqual([]);
});
