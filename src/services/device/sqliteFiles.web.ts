// SQLite's worker gets its file system through this module: see metro.config.js.
// @ts-expect-error -- the library ships this file without types
import { AccessHandlePoolVFS } from '../../../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';

const SQLITE_IOERR = 10;
const SQLITE_FULL = 13;

// The library lets a refused write throw straight through SQLite, which is left halfway through its
// work and then finds the database malformed. Given an error code, SQLite rolls back.
for (const name of ['jWrite', 'jTruncate', 'jSync', 'jClose', 'jDelete']) {
  const call = AccessHandlePoolVFS.prototype[name];
  AccessHandlePoolVFS.prototype[name] = function (...args: unknown[]) {
    try {
      return call.apply(this, args);
    } catch (error) {
      return (error as DOMException).name === 'QuotaExceededError' ? SQLITE_FULL : SQLITE_IOERR;
    }
  };
}

export { AccessHandlePoolVFS };
