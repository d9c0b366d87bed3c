import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from '../../src/locales/en';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;
const PROHIBITED_WORD_PATTERN =
  /\b(amounts?|portions?|calories?|weight|finished|clean plate|healthy|refused|failed|missed|overdue)\b/i;

/** Returns `[key, text]` for each string in `tree`. */
function flattenStrings(tree, keyPrefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenStrings(value, `${keyPrefix}${name}.`),
  );
}

/** Returns the string and template literals in src/ that start with a namespace of `en`. */
function listKeyReferences() {
  const namespaces = Object.keys(en).join('|');
  // A `name` prop holds the path of a form field, such as `foods.0.name`.
  const referencePattern = new RegExp(`(?<!name=\\{)(['\`])((?:${namespaces})\\..+?)\\1`, 'g');
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .map((source) => source.replace(/^\s*(\/\/|\/?\*).*$/gm, ''))
    .flatMap((code) => [...code.matchAll(referencePattern)].map((match) => match[2]));
}

/** `reference` names `key` or a group that contains it. Each `${...}` matches one segment. */
function isReferenceTo(reference, key) {
  const pattern = reference.replace(/\$\{.+?\}/g, '\\w+').replaceAll('.', '\\.');
  return new RegExp(`^${pattern}($|\\.)`).test(key.replace(PLURAL_SUFFIX_PATTERN, ''));
}

const strings = flattenStrings(en);
const keys = strings.map(([key]) => key);
const references = [...new Set(listKeyReferences())];

it('defines every key that the source references', () => {
  const undefinedReferences = references.filter(
    (reference) => !keys.some((key) => isReferenceTo(reference, key)),
  );

  expect(undefinedReferences).toEqual([]);
});

it('defines no key that the source does not reference', () => {
  const unusedKeys = keys.filter(
    (key) => !references.some((reference) => isReferenceTo(reference, key)),
  );

  expect(unusedKeys).toEqual([]);
});

it('contains no word about quantity or blame', () => {
  const prohibitedStrings = strings.filter(([, text]) => PROHIBITED_WORD_PATTERN.test(text));

  expect(prohibitedStrings).toEqual([]);
});
