const byKey = ([a]: [string, unknown], [b]: [string, unknown]) => (a < b ? -1 : 1);

/** JSON with its keys sorted, so that equal values give equal text on every device. */
const canonical = (value: unknown) =>
  JSON.stringify(value, (_, part: unknown) =>
    part && typeof part === 'object' && !Array.isArray(part)
      ? Object.fromEntries(Object.entries(part).sort(byKey))
      : part,
  );

/** Most equal records also list their keys alike, which is quicker to check. */
export const isSame = (a: unknown, b: unknown) =>
  a === b || JSON.stringify(a) === JSON.stringify(b) || canonical(a) === canonical(b);

/**
 * The value of higher rank, comparing the numbers in turn. Content settles a tie, so the result
 * never depends on which value came first.
 */
export function higher<T>(a: T, b: T, rank: (value: T) => number[]): T {
  const ranksOfB = rank(b);
  const lead = rank(a)
    .map((part, index) => part - (ranksOfB[index] ?? 0))
    .find((difference) => difference !== 0);
  return (lead === undefined ? canonical(a) >= canonical(b) : lead > 0) ? a : b;
}

/** The later write. Of two at the same moment, a delete wins. */
export const newerOf = <R extends { updatedAt: number; deleted: boolean }>(a: R, b: R) =>
  higher(a, b, ({ updatedAt, deleted }) => [updatedAt, Number(deleted)]);
