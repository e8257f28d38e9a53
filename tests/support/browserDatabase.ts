import { once } from 'node:events';
import { createServer } from 'node:http';
import { nodeSql } from './nodeSql';

/**
 * Runs in the page. SQLite's files live in a pool, each with its name in a 4096-byte header.
 * Given bytes, it replaces the app's database; it returns the database's bytes otherwise.
 */
async function accessPool(replacementUrl) {
  const HEADER = 4096;
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of pool.values()) {
    const file = await handle.getFile();
    if (!/declutter\.db\0/.test(await file.slice(0, 512).text())) continue;
    if (!replacementUrl) {
      const reader = new FileReader();
      reader.readAsDataURL(file.slice(HEADER));
      await new Promise((resolve) => (reader.onload = resolve));
      return String(reader.result).split(',')[1];
    }
    const header = await file.slice(0, HEADER).arrayBuffer();
    const replacement = await (await fetch(replacementUrl)).blob();
    // The app's worker lets go of the file a moment after its page has closed.
    for (let tries = 0; tries < 100; tries++) {
      const writable = await handle.createWritable().catch(() => null);
      if (writable) return new Blob([header, replacement]).stream().pipeTo(writable);
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  }
  throw new Error('The database could not be opened');
}

/** Leaves the app for a page on the same origin that does not hold the database. */
const leaveApp = (page, url) => page.goto(`${url}/metadata.json`);

/** Makes these the bytes of the browser's database, and leaves the app closed. */
export async function replaceDatabase(page, url, bytes) {
  await page.goto(url);
  await page.getByTestId('log-one').waitFor();
  await leaveApp(page, url);
  const { server, address } = await offer(bytes);
  await page.evaluate(accessPool, address).finally(() => server.close());
}

/** Closes the app and opens a copy of its database. */
export async function copyDatabase(page, url) {
  await leaveApp(page, url);
  return nodeSql(Buffer.from(await page.evaluate(accessPool, null), 'base64'));
}

async function offer(bytes) {
  const server = createServer((_, response) =>
    response.writeHead(200, { 'Access-Control-Allow-Origin': '*', Connection: 'close' }).end(bytes),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { server, address: `http://127.0.0.1:${server.address().port}` };
}
