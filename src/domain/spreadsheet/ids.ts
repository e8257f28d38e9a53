import MurmurHash3 from 'imurmurhash';
import type { Day } from '../days';
import { LIMITS } from '../limits';
import { nameKey } from '../text';
import type { Thing } from './plan.types';

// Stored ids and fingerprints come from these, also those of 1.1.0, so their results must not change.

/** 64 bits of a text. */
export const hashOf = (text: string) =>
  [1, 2].map((seed) => new MurmurHash3(text, seed).result().toString(16).padStart(8, '0')).join('');

const plain = (text: string | null) => (text ? nameKey(text).replace(/\s+/g, ' ') : '');

export const nameHash = (name: string | null) => hashOf(plain(name));

/** `outcome` is the word in the file, so that a different answer about it changes nothing. */
export function fingerprintOf(
  thing: Omit<Thing, 'id' | 'exported' | 'fingerprint' | 'day' | 'outcome'>,
  outcome: string,
) {
  const { quantity, name, category, tags, note, waiting, soldFor, givenTo = null } = thing;
  const said: unknown[] = [quantity, outcome, ...[name, category, tags.join(';'), note].map(plain)];
  if (waiting || soldFor || givenTo)
    said.push(!!waiting, soldFor?.amount, soldFor?.currency, plain(givenTo));
  return hashOf(JSON.stringify(said));
}

/**
 * An imported item's id is this and a number. The hash is of its name, or in 1.1.0 its fingerprint.
 * The day comes first, so that a day's items are side by side in the index.
 */
export const stemOf = (day: Day | null, hash: string) =>
  `import-${(day ?? '').replace(/-/g, '')}-${hash}`;

/** A large quantity is stored as several items, of which the first has the price. */
export const piecesOf = ({ id, quantity, soldFor }: Pick<Thing, 'id' | 'quantity' | 'soldFor'>) =>
  Array.from({ length: Math.ceil(quantity / LIMITS.quantity) }, (_, index) => ({
    id: index ? `${id}-part${index + 1}` : id,
    quantity: Math.min(quantity - index * LIMITS.quantity, LIMITS.quantity),
    ...(soldFor && index === 0 && { soldFor }),
  }));

/** Returns a function that gives a stem's next id that is not taken. */
export function createNumbering(taken: ReadonlySet<string> = new Set()) {
  const last = new Map<string, number>();
  return (stem: string) => {
    let number = (last.get(stem) ?? 0) + 1;
    while (taken.has(`${stem}-${number}`)) number++;
    last.set(stem, number);
    return `${stem}-${number}`;
  };
}
