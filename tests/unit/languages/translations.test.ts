import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { nameKey } from '@/domain/text';
import { texts as english } from '@/i18n/en/texts';
import { LANGUAGE_CODES, LANGUAGES } from '@/i18n/spoken';
import { faultsOf, messagesOf } from './faults';

const read = (path) => readFileSync(path, 'utf8');
const promptsOf = (code) => JSON.parse(read(`src/i18n/${code}/permissions.json`));

describe.each(LANGUAGE_CODES)('%s', (code) => {
  const load = async () => (await LANGUAGES[code].load?.())?.texts ?? english;

  test('has every key, list entry, plural form and placeholder, and no others', async () => {
    expect(faultsOf(code, english, await load())).toEqual([]);
    expect(faultsOf(code, promptsOf('en'), promptsOf(code))).toEqual([]);
  });

  test('has one name for no category, and topics that a folded name can match', async () => {
    const { common, steps } = await load();
    expect(common.uncategorised).toBe(LANGUAGES[code].uncategorised);
    for (const { names } of Object.values(steps)) expect(names).toMatch(/^[a-z]+( [a-z]+)*$/);
  });

  test('imports nothing from outside its folder, which would join the first bundle', () => {
    for (const file of readdirSync(`src/i18n/${code}`))
      expect(read(`src/i18n/${code}/${file}`)).not.toMatch(/^import (?!type).* from '(?!\.\/)/m);
  });
});

test('every folder is a listed language', () => {
  expect(readdirSync('src/i18n').filter((name) => !name.includes('.'))).toEqual(LANGUAGE_CODES);
});

test('no name means two starter categories', () => {
  const named = Object.values(LANGUAGES).flatMap(({ categories }) => Object.entries(categories));
  const starters = new Map(named.map(([starter, name]) => [nameKey(name), starter]));
  expect(named.filter(([starter, name]) => starters.get(nameKey(name)) !== starter)).toEqual([]);
});

test('the English prompts are those of app.json', () => {
  for (const prompt of Object.values(promptsOf('en').ios))
    expect(read('app.json')).toContain(prompt);
});

test('every English key is named in the code, in full or by a template', () => {
  const code = readdirSync('src', { recursive: true })
    .filter((path) => /\.tsx?$/.test(path) && !/^i18n.\w+[\\/]/.test(path))
    .map((path) => read(`src/${path}`))
    .join('\n');
  const named = [...code.matchAll(/['`](\w+\.(?:[\w.]|\$\{[^}]*\})+)(?=['`])/g)].map(([, key]) =>
    key.replace(/\$\{[^}]*\}|\./g, (part) => (part === '.' ? '\\.' : '\\w+')),
  );
  // A context follows its key after `_`, and a list is named as a whole.
  const used = new RegExp(`^(${named.join('|')})(_\\w+|\\.\\d+)?$`);
  const { steps: _steps, events: _events, ...keyed } = english;
  expect([...messagesOf(keyed).keys()].filter((key) => !used.test(key))).toEqual([]);
});

test('the check names each kind of fault', () => {
  const source = {
    hi: 'Hi {{name}}',
    n_one: 'One',
    n_other: '{{count, number}}',
    list: ['a', 'b'],
  };
  const polish = { hi: 'Hej {{imie}}', n_one: '1', n_two: '', n_many: '5', list: ['a'], more: 'x' };
  expect(faultsOf('pl', source, polish)).toEqual([
    'hi lacks {{name}}',
    'hi adds {{imie}}',
    'n lacks the form _few',
    'n lacks the form _other',
    'n has the extra form _two',
    'n is empty',
    'n lacks {{count, number}}',
    'list.1 is missing',
    'more is extra',
  ]);
});
