import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { i18n, LANGUAGES } from '../../../src/locales/i18n';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../../src');
const ERROR_CODES_PATH = path.resolve(
  __dirname,
  '../../../../../services/api/internal/apperr/apperr.go',
);
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node, key) {
  if (typeof node === 'string') return [[key, node]];
  return Object.entries(node).flatMap(([name, child]) =>
    flattenTexts(child, key ? `${key}.${name}` : name),
  );
}

const getTexts = (language) =>
  new Map(flattenTexts(i18n.getResourceBundle(language, 'translation')));
const removeSuffix = (key) => key.replace(PLURAL_SUFFIX, '');
const listKeys = (language) =>
  [...new Set([...getTexts(language).keys()].map(removeSuffix))].sort();
const findAll = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

const keys = listKeys('en');
const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith('.js'))
  .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
  .join('\n');

/** Returns a pattern for each string or template literal in the source that can start a key. */
function listKeyPatterns() {
  const sections = [...new Set(keys.map((key) => key.split('.')[0]))].join('|');
  const literals = findAll(source, new RegExp(`['\`]((?:${sections})\\.[^'\`\\s]+)['\`]`, 'g'));
  return literals.map((literal) => new RegExp(`^${literal.replace(/\$\{.*?\}/g, '[\\w.]+')}\\b`));
}

test('Arabic and English have the same keys', () => {
  expect(listKeys('ar')).toEqual(keys);
});

test.each(LANGUAGES)('each plural in %s has every form of that language', (language) => {
  const texts = getTexts(language);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const pluralKeys = [...getTexts('en').keys(), ...texts.keys()].filter((key) =>
    key.endsWith('_other'),
  );
  const missingForms = pluralKeys
    .flatMap((key) => pluralCategories.map((category) => `${removeSuffix(key)}_${category}`))
    .filter((key) => !texts.has(key));
  expect(missingForms).toEqual([]);
});

test('no Arabic text has an ASCII digit', () => {
  expect([...getTexts('ar')].filter(([, text]) => /\d/.test(text))).toEqual([]);
});

test('every key that the source passes to t exists', () => {
  const usedKeys = findAll(source, /\bt\(\s*'([^']+)'/g);
  expect(usedKeys.length).toBeGreaterThan(0);
  expect(usedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test('every key is used in the source', () => {
  const patterns = listKeyPatterns();
  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test("every one of the API's error codes has a message", () => {
  const codes = findAll(readFileSync(ERROR_CODES_PATH, 'utf8'), /Code = "(\w+)"/g);
  expect(codes).toContain('already_nudged');
  expect(codes.filter((code) => !keys.includes(`errors.${code}`))).toEqual([]);
});
