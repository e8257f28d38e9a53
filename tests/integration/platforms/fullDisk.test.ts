import { readFileSync } from 'node:fs';
import { afterEach, expect, test, vi } from 'vitest';
import { AccessHandlePoolVFS } from '@/services/device/sqliteFiles.web';
import { inTransaction } from '@/services/sqlite/sql';
import { Factory } from '../../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-api';
import loadSqlite from '../../../node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite';

afterEach(() => void vi.unstubAllGlobals());

/** A file of the origin's private file system. As in Chromium, a write past the quota throws. */
function fileOn(disk) {
  const bytes = new Uint8Array(2e6);
  let size = 0;
  function truncate(to) {
    if (to - size > disk.spare) throw new DOMException('No space', 'QuotaExceededError');
    disk.spare -= to - size;
    bytes.fill(0, to, size);
    size = to;
  }
  return {
    truncate,
    flush() {},
    getSize: () => size,
    read(into, { at }) {
      const found = bytes.subarray(at, Math.min(size, at + into.byteLength));
      new Uint8Array(into.buffer, into.byteOffset).set(found);
      return found.length;
    },
    write({ buffer, byteOffset, byteLength }, { at }) {
      truncate(Math.max(size, at + byteLength));
      bytes.set(new Uint8Array(buffer, byteOffset, byteLength), at);
      return byteLength;
    },
  };
}

/** The browser's own build of SQLite, with the app's file system. */
async function openBrowserSqlite(disk) {
  const folder = Object.assign([], {
    getDirectoryHandle: () => folder,
    getFileHandle: () => ({ createSyncAccessHandle: () => fileOn(disk) }),
  });
  vi.stubGlobal('navigator', { storage: { getDirectory: () => folder } });
  const wasmBinary = readFileSync('node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite.wasm');
  const module = await loadSqlite({ wasmBinary });
  const sqlite = Factory(module);
  sqlite.vfs_register(await AccessHandlePoolVFS.create('pool', module), true);
  const database = await sqlite.open_v2('test.db');
  return {
    async script(statements) {
      const values = [];
      await sqlite.exec(database, statements, (row) => values.push(...row));
      return values;
    },
  };
}

const ADD_ROWS = `WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 1000)
  INSERT INTO things SELECT printf('%0100d', i) FROM n`;

// The space runs out in the journal, or at some point of the commit.
test.each([0, 50_000, 150_000, 250_000])(
  'with %i bytes spare, a write fails whole, and the same connection works once there is space',
  async (spare) => {
    const disk = { spare: Infinity };
    const sql = await openBrowserSqlite(disk);
    await sql.script(
      `CREATE TABLE things (name); CREATE INDEX names ON things (name); ${ADD_ROWS}`,
    );
    const addRows = () => inTransaction(sql, () => sql.script(ADD_ROWS));

    disk.spare = spare;
    await expect(addRows()).rejects.toThrow('disk is full');
    disk.spare = Infinity;
    await addRows();
    expect(await sql.script('SELECT count(*) FROM things; PRAGMA integrity_check')).toEqual([
      2000,
      'ok',
    ]);
  },
);
