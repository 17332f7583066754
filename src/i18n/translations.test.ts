import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { activateLocale } from './i18n';
import { LOCALES, type LocaleTag } from './localeTable';
import { loadTranslation } from './translations';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function loadTexts(tag: LocaleTag) {
  return new Map(flattenTexts(loadTranslation(tag)));
}

/** A plural form may spell out its count, as Arabic does for "two days". */
function listPlaceholders(key: string, text = '') {
  const placeholders = text.match(/{{.*?}}/g) ?? [];
  const isCountOptional = /_(zero|one|two)$/.test(key);
  return placeholders.filter((name) => !(isCountOptional && name.startsWith('{{count'))).sort();
}

function readProductionSource() {
  return readdirSync(path.join(ROOT_DIRECTORY, 'src'), { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(ROOT_DIRECTORY, 'src', fileName), 'utf8'))
    .join('\n');
}

const englishTexts = loadTexts('en');

describe.each(LOCALES)('the $englishName translation', ({ tag }) => {
  test('has exactly the English keys, each in all its plural forms', () => {
    activateLocale(tag);
    const { pluralCategories } = new Intl.PluralRules(tag).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect([...loadTexts(tag).keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('keeps the placeholders', () => {
    const mismatches = [...loadTexts(tag)].filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
      return listPlaceholders(key, text).join() !== listPlaceholders(key, englishText).join();
    });

    expect(mismatches).toEqual([]);
  });
});

test.each(LOCALES.filter(({ tag }) => tag !== 'en'))(
  'leaves no English sentence in $englishName',
  ({ tag }) => {
    const copiedSentences = [...loadTexts(tag)].filter(
      ([key, text]) => /[a-z]+ [a-z]+ [a-z]+/i.test(text) && text === englishTexts.get(key),
    );

    expect(copiedSentences).toEqual([]);
  },
);

test('has no key that the app does not use', () => {
  const source = readProductionSource();
  // app.config.ts reads the permission texts; a template literal uses every key under its prefix.
  const templatePrefixes = [...source.matchAll(/`([\w.]+\.)\$\{/g)].map(([, prefix]) => prefix);
  const usedPrefixes = ['permissions.', ...templatePrefixes];

  const unusedKeys = [...englishTexts.keys()].filter(
    (key) =>
      !source.includes(`'${key.replace(PLURAL_SUFFIX, '')}'`) &&
      !usedPrefixes.some((prefix) => prefix && key.startsWith(prefix)),
  );

  expect(unusedKeys).toEqual([]);
});

test('has the same locales as the server', () => {
  const serverFileNames = readdirSync(path.join(ROOT_DIRECTORY, 'server/internal/i18n/locales'));

  expect(serverFileNames.sort()).toEqual(LOCALES.map(({ tag }) => `${tag}.json`).sort());
});
