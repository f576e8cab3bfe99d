/** Holds the five languages to each other and to the code. ESLint catches a label that is written in a screen. */
import 'intl-pluralrules';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ERROR_CODES, LANGUAGES } from '#rules';
import { labels } from '@/locales';

const APP = path.dirname(path.dirname(expect.getState().testPath));
const APP_FOLDERS = ['app', 'components', 'context', 'hooks', 'services'];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'object' ? flatten(value, `${prefix}${name}.`) : [[prefix + name, value]],
  );
const textsOf = (language) => new Map(flatten(labels[language]));
const sortedOnce = (items) => [...new Set(items)].sort();
const captured = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

/** "One photo" needs no number, so `count` is left out of a singular. */
const placeholdersOf = (text, key) =>
  sortedOnce(captured(text, /{{\s*(.*?)\s*}}/g)).filter(
    (name) => name !== 'count' || !/_(zero|one)$/.test(key),
  );

const english = textsOf('en');
const counted = sortedOnce(captured([...english.keys()].join('\n'), /^(.+)_(?:one|other)$/gm));
/** A counted key without its plural suffix. Others, such as `errors.too_many`, only look as if they had one. */
const stemOf = (key) => counted.find((stem) => stem === key.replace(PLURAL_SUFFIX, '')) ?? key;
const stems = sortedOnce([...english.keys()].map(stemOf));
const englishFor = (key) => english.get(key) ?? english.get(`${stemOf(key)}_other`) ?? '';

describe.each(LANGUAGES)('the labels in %s', (language) => {
  const texts = textsOf(language);
  const keysWhere = (isWrong) => [...texts].filter(([key, text]) => isWrong(text, key)).map(([key]) => key);

  test('have exactly the keys that English has', () => {
    expect(sortedOnce([...texts.keys()].map(stemOf))).toEqual(stems);
  });

  test('have every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const forms = counted.flatMap((stem) => pluralCategories.map((category) => `${stem}_${category}`));
    expect(forms.filter((key) => !texts.has(key))).toEqual([]);
  });

  test('have the placeholders that English has', () => {
    const differs = (text, key) =>
      String(placeholdersOf(text, key)) !== String(placeholdersOf(englishFor(key), key));
    expect(keysWhere(differs)).toEqual([]);
  });

  test('are never blank, and have no broken placeholder', () => {
    expect(keysWhere((text) => text.trim() === '' || /[{}]/.test(text.replace(/{{[^{}]+}}/g, '')))).toEqual(
      [],
    );
  });

  test('word every refusal of the server', () => {
    expect(ERROR_CODES.filter((code) => !texts.has(`errors.${code}`))).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'no sentence in %s is left in English',
  (language) => {
    const isSentence = (text) => captured(text.replace(/{{.*?}}/g, ''), /([a-z]{2,})/g).length > 2;
    expect(
      [...textsOf(language)].filter(([key, text]) => isSentence(text) && text === englishFor(key)),
    ).toEqual([]);
  },
);

test('Romanian writes ș and ț with a comma, not a cedilla', () => {
  expect([...textsOf('ro')].filter(([, text]) => /[şţ]/i.test(text))).toEqual([]);
});

describe('the code', () => {
  const sourceIn = (folders) =>
    folders
      .flatMap((folder) =>
        readdirSync(path.join(APP, folder), { recursive: true })
          .filter((file) => file.endsWith('.js') && !/\.test\.js$|\btest\b/.test(file))
          .map((file) => readFileSync(path.join(APP, folder, file), 'utf8')),
      )
      .join('\n');
  const appSource = sourceIn(APP_FOLDERS);
  const source = appSource + sourceIn(['../backend/app']);
  const groups = Object.keys(labels.en).join('|');

  test('names no key that is missing', () => {
    const called = captured(source, /\bt\(\s*'([^']+)'/g);
    // On the server, such a text is a table's column. In the app, it may be the path of a report's cost line.
    const isLinePath = (text) => /^costs\.(\d|(amount|description|stageId)$)/.test(text);
    const keptForLater = captured(appSource, new RegExp(`'((?:${groups})\\.[\\w.]*\\w)'`, 'g'));
    expect(called).toContain('common.save');
    expect(
      sortedOnce([...called, ...keptForLater.filter((text) => !isLinePath(text))]).filter(
        (key) => !stems.includes(key),
      ),
    ).toEqual([]);
  });

  test('builds keys only from beginnings that exist', () => {
    const beginnings = sortedOnce(captured(source, /\bt\(\s*\[?`([\w.]+)\$\{/g));
    expect(beginnings).toContain('errors.');
    expect(beginnings.filter((beginning) => !stems.some((key) => key.startsWith(beginning)))).toEqual([]);
  });
});
