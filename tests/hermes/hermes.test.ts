import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { nodeSql } from '../support/nodeSql';
import { runScenario } from './scenario';

const FOLDERS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };

/** `HERMES_PATH` names a build of the engine that phones have, which needs less of Babel. */
const ENGINE = process.env.HERMES_PATH
  ? { path: process.env.HERMES_PATH, profile: 'hermes-stable' }
  : {
      path: `node_modules/hermes-engine-cli/${FOLDERS[process.platform]}/hermes`,
      profile: 'hermes-v0',
    };

function recording(recorded) {
  return (name) => {
    const sql = nodeSql();
    const record =
      (run) =>
      async (statement, params = []) => {
        const rows = (await run(statement, params)) ?? [];
        (recorded[JSON.stringify([name, statement, params])] ??= []).push(structuredClone(rows));
        return rows;
      };
    return { query: record(sql.query), script: record(sql.script) };
  };
}

function runOnHermes(recorded) {
  const [bundle] = buildSync({
    entryPoints: ['tests/hermes/onHermes.ts'],
    bundle: true,
    write: false,
    // As in Metro, a module's own names must not replace the engine's globals.
    format: 'iife',
    tsconfig: 'tsconfig.json',
    conditions: ['react-native'],
    // As in Metro, a package's `react-native` field wins over code that needs a browser.
    platform: 'neutral',
    mainFields: ['react-native', 'module', 'main'],
    external: ['fs', 'stream'],
  }).outputFiles;
  const { code } = transformSync(bundle.text, {
    filename: 'scenario.js',
    configFile: false,
    compact: false,
    sourceType: 'script',
    caller: { name: 'metro', platform: 'ios', engine: 'hermes' },
    presets: [
      [
        'babel-preset-expo',
        { unstable_transformProfile: ENGINE.profile, enableBabelRuntime: false },
      ],
    ],
  });
  mkdirSync('.cache', { recursive: true });
  const data = `globalThis.RECORDED = JSON.parse(${JSON.stringify(JSON.stringify(recorded))});`;
  writeFileSync('.cache/scenario.js', `${data}\n${code}`);
  return JSON.parse(execFileSync(ENGINE.path, ['-w', '.cache/scenario.js'], { encoding: 'utf8' }));
}

let onNode;
let onHermes;

beforeAll(async () => {
  const recorded = {};
  onNode = JSON.parse(JSON.stringify(await runScenario(recording(recorded))));
  const { results, error, lacking } = runOnHermes(recorded);
  if (error) throw new Error(error);
  expect(lacking).toEqual(process.env.HERMES_PATH ? [] : ['at']);
  onHermes = results;
}, 300_000);

test('Hermes gives every result that Node gives', () => {
  expect(onHermes).toEqual(onNode);
});

test('on Hermes, taps count at once, fall on the local day and advance all four challenges', () => {
  const states = (runs) =>
    Object.fromEntries(runs.map(({ type, state, count }) => [type, `${state} ${count}`]));
  expect(onHermes.taps).toEqual([6, 5]);
  expect(onHermes.days).toEqual({ '2027-01-06': 5, '2027-01-07': 2 });
  expect(states(onHermes.secondDay)).toEqual({
    sprint: 'completed 5',
    minimalist30: 'active 3',
    categoryAttack: 'completed 5',
    seasonal: 'active 1',
  });
});

test('on Hermes, impossible days are refused, and text is folded, merged and exported', () => {
  expect(onHermes.calendar).toEqual([['2028-02-29'], '2028-02-29', '2027-01-03']);
  expect(onHermes.sameName.problem).toEqual({ code: 'duplicateName' });
  expect(onHermes.found.rows.map(({ item }) => item.name)).toContain('Küche');
  expect([onHermes.merged.record.text, onHermes.merged.rescued[0].text]).toEqual([
    'There',
    'Here 🧸',
  ]);
  expect(onHermes.csv).toContain(`,🧸,1,Uncategorised,undecided,Küche,"'=1, ""2""\n3"\r\n`);
});

test('on Hermes, a backup restores whole', () => {
  expect(onHermes.saved.flat()).toHaveLength(30);
  expect(onHermes.restored).toEqual(onHermes.saved);
  expect(onHermes.photo).toEqual([0xff, 0xd8, 1, 2]);
});

test('on Hermes, a spreadsheet reads alike in each encoding and as a workbook', () => {
  const { lists, accented, photo, totals } = onHermes.sheets;
  expect(lists[0].map(({ day, name, quantity }) => [day, name, quantity])).toEqual([
    ['2026-02-13', 'Café jug', 1200],
    ['2026-03-02', 'Rug', 3],
  ]);
  expect(lists).toEqual(Array(5).fill(lists[0]));
  expect(accented).toEqual(['Żółw', '本']);
  expect(photo).toEqual({ code: 'photo' });
  expect(totals).toEqual([16, 0, 0]);
});

test('on Hermes, Polish is right for 1, 2, 5, 12 and 22 things, and so are ordinals', () => {
  const { polish, french, english } = onHermes.plurals;
  const [one, few, many] = ['rzecz opuściła', 'rzeczy opuściły', 'rzeczy opuściło'].map(
    (things) => `${things} Twój dom`,
  );
  expect(polish).toEqual([one, few, many, many, few, many, few]);
  expect(french).toEqual(['1re', '2e', '21e']);
  expect(english).toEqual(['1st', '2nd', '3rd', '11th', '22nd', '113th']);
});
