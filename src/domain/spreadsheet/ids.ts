import MurmurHash3 from 'imurmurhash';

const SEEDS = [1, 2];
const MADE_HERE = /^([0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|import-[\w-]{16,80})$/i;
const ANY_WITH_HYPHEN = /^\w[\w-]{0,40}-[\w-]{1,40}$/;

/** 64 bits of a text that comes in parts. */
export function createFingerprint() {
  const hashes = SEEDS.map((seed) => new MurmurHash3('', seed));
  return {
    add: (text: string) => hashes.forEach((hash) => hash.hash(text)),
    read: () => hashes.map((hash) => hash.result().toString(16).padStart(8, '0')).join(''),
  };
}

/**
 * Gives a row the same id on every device and in every import, so that nothing is added twice. A
 * row of the app's own export keeps its id. Any other is known by what it says, and by how many
 * equal rows came before it.
 */
export function createRowIds(ownExport: boolean) {
  const seen = new Map<string, number>();
  function count(key: string) {
    seen.set(key, (seen.get(key) ?? 0) + 1);
    return seen.get(key);
  }
  return (written: string, day: string, contents: () => unknown[]) => {
    // A column that numbers its rows 1, 2, 3 would match the rows of any other such file.
    const isId = MADE_HERE.test(written) || (ownExport && ANY_WITH_HYPHEN.test(written));
    if (isId && count(written) === 1) return written;
    const fingerprint = createFingerprint();
    fingerprint.add(JSON.stringify(contents()));
    // The day comes first, so that rows in order of date are stored side by side in the index.
    const stem = `import-${day.replace(/-/g, '')}-${fingerprint.read()}`;
    return `${stem}-${count(stem)}`;
  };
}
