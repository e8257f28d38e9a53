import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Item } from '@/domain/records';
import { PART_RECORDS } from '@/domain/transfer/backupFormat';
import { createBackupWriter } from '@/domain/transfer/backupWriter';
import { BACKUP_LIMITS } from '@/domain/transfer/refusal';
import { madeUpItems } from './madeUpHistory';

const USAGE = 'Usage: npm run sample -- COUNT FILE [SEED]';

function stop(message: string): never {
  console.error(`${message}\n${USAGE}`);
  process.exit(2);
}

function wholeNumber(name: string, text: string, max: number) {
  if (/^\d+$/.test(text) && Number(text) <= max) return Number(text);
  return stop(`${name} must be a whole number from 0 to ${max}, in digits only, not "${text}".`);
}

async function writeSample(path: string, count: number, seed: number) {
  const now = Date.now();
  const file = await open(path, 'w');
  const writer = createBackupWriter((bytes) => file.appendFile(bytes), now);
  const part: Item[] = [];
  for (const item of madeUpItems(count, seed, now)) {
    if (part.push(item) === PART_RECORDS) await writer.addRecords('item', part.splice(0));
  }
  await writer.addRecords('item', part);
  await writer.finish();
  await file.close();
}

const [countText, fileName, seedText = '1', extra] = process.argv.slice(2);
if (countText === undefined || !fileName) stop('COUNT and FILE are both needed.');
if (extra !== undefined) stop(`Unexpected argument "${extra}".`);
const count = wholeNumber('COUNT', countText, BACKUP_LIMITS.records);
const seed = wholeNumber('SEED', seedText, Number.MAX_SAFE_INTEGER);
const path = resolve(process.env.INIT_CWD ?? '', fileName);

writeSample(path, count, seed).then(
  () => console.log(`Wrote a backup of ${count} made-up item${count === 1 ? '' : 's'} to ${path}`),
  (error: Error) => {
    console.error(`Could not write ${path}: ${error.message}`);
    process.exit(1);
  },
);
