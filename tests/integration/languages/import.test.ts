import { afterEach, expect, test } from 'vitest';
import { logItem } from '@/application/logging/commands';
import { writeCsv } from '@/application/transfer/exportCsv';
import { speak } from '@/i18n/spoken';
import { askedBy, openImportApp, reasonsOf } from '../../support/importApp';

afterEach(() => speak([]));

async function exportIn(app, language) {
  await speak([language]);
  const pieces = [];
  await writeCsv(
    app,
    async (bytes) => void pieces.push(bytes),
    () => {},
  );
  return Buffer.concat(pieces).toString();
}

test.each([
  `Datum;Gegenstand;Stück;Kategorie;Verbleib;Bemerkung
  3. März 2026;A;2;Küche;Gespendet;n
  4. Dez. 2026;B;3;Ohne Kategorie;Weggeworfen;
  ;Insgesamt;9;;;`,
  `Fecha;Artículo;Unidades;Categoría;Destino;Comentarios
  3 de marzo de 2026;A;2;Cocina;Donado;n
  4 dic 2026;B;3;Sin categoría;Tirada;
  ;Total general;9;;;`,
  `Date;Objet;Qté;Catégorie;Devenir;Remarques
  3 mars 2026;A;2;Cuisine;Donné;n
  4 déc. 2026;B;3;Sans catégorie;Jeté;
  ;Sous-total;9;;;`,
  `Date;Objet;Nombre;Catégorie;Devenir;Remarques
  3 mars 2026;A;2;Cuisine;Donné;n
  4 déc. 2026;B;3;;Jeté;
  ;Totaux;9;;;`,
  `Data;Nazwa;Ilość;Kategoria;Los;Uwagi
  3 marca 2026 r.;A;2;Kuchnia;Oddane;n
  4 grudnia 2026;B;3;Bez kategorii;Wyrzucone;
  ;Łącznie;9;;;`,
])('a list in another language is read, and finds the kitchen: %#', async (file) => {
  const app = await openImportApp();
  const plan = await app.import(file.replace(/^ +/gm, ''));
  expect(askedBy(plan)).toEqual([]);
  expect(reasonsOf(plan)).toEqual({ 4: 'total' });
  expect(await app.shown()).toMatchObject([
    {
      day: '2026-03-03',
      name: 'A',
      quantity: 2,
      category: 'Kitchen',
      outcome: 'donated',
      note: 'n',
    },
    { day: '2026-12-04', name: 'B', quantity: 3, category: null, outcome: 'trashed', note: null },
  ]);
});

test('a CSV has the same header in every language, and its rows are known again in another', async () => {
  const app = await openImportApp();
  await logItem(app, { name: 'Jug', categoryId: 'category-kitchen' });
  await logItem(app, { name: 'Lid' });
  const german = await exportIn(app, 'de');
  expect(german).toBe((await exportIn(app, 'en')).replace('Kitchen', 'Küche'));
  expect(reasonsOf(await app.preview(german))).toEqual({ 2: 'alreadyHere', 3: 'alreadyHere' });
});

test('a CSV from a German device arrives whole on an English one, with no new category', async () => {
  const german = await openImportApp();
  const jug = {
    name: 'Großer Krug',
    quantity: 2,
    outcome: 'donated',
    note: 'Für „Oma“; 3,50',
  } as const;
  await logItem(german, { ...jug, categoryId: 'category-kitchen' });
  await logItem(german, {
    name: 'Rad',
    outcome: 'sold',
    soldFor: { amount: 123450, currency: 'EUR' },
  });
  const expected = await exportIn(german, 'en');
  const file = await exportIn(german, 'de');

  await speak(['en']);
  const english = await openImportApp();
  expect(askedBy(await english.import(file))).toEqual([]);
  expect(await english.shown()).toMatchObject([
    { ...jug, category: 'Kitchen' },
    { category: null },
  ]);
  expect(english.liveState.getState().catalog.categories).toHaveLength(6);
  expect(expected).toContain('1234.50');
  expect(await exportIn(english, 'en')).toBe(expected);
});
