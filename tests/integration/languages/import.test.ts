import { afterEach, expect, test } from 'vitest';
import { logItem } from '@/application/logging/commands';
import { writeCsv } from '@/application/transfer/exportCsv';
import { speak } from '@/i18n/spoken';
import { askedBy, openImportApp, reasonsOf } from '../../support/importApp';

afterEach(() => speak([]));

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
  async function exportIn(language) {
    await speak([language]);
    const pieces = [];
    await writeCsv(
      app,
      async (bytes) => void pieces.push(bytes),
      () => {},
    );
    return Buffer.concat(pieces).toString();
  }
  const german = await exportIn('de');
  expect(german).toBe((await exportIn('en')).replace('Kitchen', 'Küche'));
  expect(reasonsOf(await app.preview(german))).toEqual({ 2: 'alreadyHere', 3: 'alreadyHere' });
});
