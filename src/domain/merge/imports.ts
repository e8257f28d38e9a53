import type { Tracked } from '../fieldStamps';

/** An item or a starting count. */
export interface Importable extends Tracked {
  imports?: Record<string, boolean>;
  importedAs?: string;
}

/** Stands for every import of 1.1.0, which did not name them. */
export const EARLIER_IMPORT = 'earlier';

/**
 * Imports stamp in seconds. A later one then wins over an earlier one, and all of them lose to a
 * tap, an edit or a deletion on any device.
 */
export const importStamp = (now: number) => Math.floor(now / 1000);
const LAST_IMPORT_STAMP = 1e11;

export const isOnlyImported = ({ updatedAt }: Tracked) => updatedAt <= LAST_IMPORT_STAMP;

export const importsOf = ({ imports }: Importable) => imports ?? { [EARLIER_IMPORT]: true };

/** Every import that brought it was taken back. This is no deletion: it is as if it had never come. */
export const isTakenBack = (record: Importable) =>
  isOnlyImported(record) && !Object.values(importsOf(record)).includes(true);

/** Merges by `rule`, except that a record stays for as long as any import of it stands. */
export function mergeImported<R extends Importable>(
  a: R,
  b: R,
  rule: (a: R, b: R) => R,
  removal: (record: R) => Partial<R>,
): R {
  if (!(a.imports || b.imports) || !isOnlyImported(a) || !isOnlyImported(b)) return rule(a, b);
  const imports = { ...importsOf(a), ...importsOf(b) };
  for (const [key, stands] of Object.entries(importsOf(a))) imports[key] &&= stands;
  const content = isTakenBack(a) === isTakenBack(b) ? rule(a, b) : isTakenBack(a) ? b : a;
  const merged = { ...content, imports, updatedAt: Math.max(a.updatedAt, b.updatedAt) };
  return isTakenBack(merged) && !merged.deleted
    ? { ...merged, ...removal(merged), imports, updatedAt: merged.updatedAt }
    : merged;
}
