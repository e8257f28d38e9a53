import { expect, test } from 'vitest';
import { editRecords } from '@/application/records';
import { newItem } from '@/domain/items';
import { openTestApp } from '../../support/testApp';

const more = { room: 'Attic "B" }', price: 1.5, sold: false, buyer: null, box: { in: [null] } };

test('fields with no column survive reads, edits and pages, and absent ones stay absent', async () => {
  const app = await openTestApp();
  const bare = newItem('bare', app.clock.now(), app.calendar, {});
  const rich = { ...bare, ...more, id: 'rich' };
  await app.write(({ records }) => records.put('item', [{ ...bare, unset: undefined }, rich]));
  const page = () => app.store.read(({ backup }) => backup.page('item', 0, 10));
  expect((await page()).records).toStrictEqual([bare, rich]);

  const [edited] = await editRecords(app, 'item', ['rich'], () => ({ name: 'Lamp' }));
  expect(edited).toMatchObject({ ...more, name: 'Lamp' });
  expect((await page()).records).toStrictEqual([bare, edited]);

  await app.write(({ records }) => records.put('item', [{ ...bare, id: 'rich' }]));
  expect((await page()).records).toStrictEqual([bare, { ...bare, id: 'rich' }]);
});
