import { expect, test } from 'vitest';
import { deleteRecords } from '@/application/records';
import { openPair, syncAll } from '../../support/sync/syncedApp';
import { addItems } from '../../support/testApp';

/** Every statement that two devices run to sync one new item with a photo, and one delete. */
async function statementsWith(history) {
  const { phone, pad } = await openPair({ pageSize: 200 });
  const [old] = await addItems(phone, Array(history).fill({}));
  await syncAll(phone, pad);
  await phone.photoFiles.write('a.jpg', new Uint8Array(1));
  await addItems(phone, [{ beforePhoto: 'a.jpg' }]);
  await deleteRecords(phone, 'item', [old.id]);
  const statements = [];
  phone.sql.before = pad.sql.before = (statement) => statements.push(statement);
  await syncAll(phone, pad);
  return { statements, database: phone.sql.database };
}

test('syncing a change runs the same statements whatever the size of the history', async () => {
  expect((await statementsWith(1000)).statements).toEqual((await statementsWith(10)).statements);
});

test('sync finds rows by key, or in an index that holds only what is waiting', async () => {
  const { statements, database } = await statementsWith(10);
  const steps = [...new Set(statements)]
    .filter((statement) => /sync_|unsent/.test(statement))
    .flatMap((statement) => {
      const params = (statement.match(/\?/g) ?? []).map(() => '[]');
      const plan = database.prepare(`EXPLAIN QUERY PLAN ${statement}`).all(params);
      // A list of ids must not be matched against every unsent row.
      const byId = statement.includes(' id IN (');
      return plan.map(({ detail }) =>
        byId && detail.includes('_unsent') ? `SCAN ${detail}` : detail,
      );
    });
  const scans = steps.filter((step) => step.startsWith('SCAN'));
  expect(
    scans.filter((step) => !/json_each|CONSTANT|sync_link|sync_photos_open/.test(step)),
  ).toEqual([]);
});
