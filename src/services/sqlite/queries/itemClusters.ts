import {
  type Cluster,
  CLUSTER_PAUSE_MS,
  followsOn,
  type ItemKey,
  type Span,
  spans,
} from '@/domain/clusters';
import type { Sql } from '../sql';

/** All that a bare tap says, as text. Null for a pile, and for an item with words or photos. */
export const LOOK = `iif(quantity = 1 AND coalesce(name, note, beforePhoto, afterPhoto) IS NULL,
  outcome || ifnull(' ' || categoryId, '') || tagIds || ifnull(challengeRunId, ''), NULL)`;

export const OUTLINE = `day, removedAt, seq, quantity, ${LOOK} AS look`;

/** As much of an item as folding needs. */
export type Outline = ItemKey & { quantity: number; look: string | null };

const ORDERS = {
  date: ['day', 'removedAt', 'seq'],
  storing: ['seq'],
} as const;

interface Listing {
  order: keyof typeof ORDERS;
  /** The next items of the list. Items that look the same must all be in it, or none of them. */
  read(after: ItemKey | null, count: number): Promise<Outline[]>;
  /** Where items stay apart. Without it, nothing is folded. */
  opened?: readonly Span[];
}

/** Enough to pass many short clusters in one query, and few enough to cost nothing in a long one. */
const LATER_READ = 200;

/**
 * Takes into a cluster the taps that look the same, directly follow it and are within one pause of
 * its end. SQLite counts them, so none of them is read.
 */
async function extend(sql: Sql, { order, opened = [] }: Listing, cluster: Cluster, look: string) {
  const columns = ORDERS[order];
  const source = `items INDEXED BY items_by_${order} WHERE deleted = 0`;
  const keyIs = (sign: string) => `(${columns.join()}) ${sign} (${columns.map(() => '?').join()})`;
  const valuesOf = (key?: ItemKey) => (key ? columns.map((column) => key[column]) : []);
  const end = cluster.oldest;
  const openedBelow = opened
    .filter(({ newest }) => newest.day === end.day && newest.removedAt <= end.removedAt)
    .map(({ newest }) => newest.removedAt + 1);
  const earliest = Math.max(end.removedAt - CLUSTER_PAUSE_MS, ...openedBelow);

  const [stop] = await sql.query<ItemKey>(
    `SELECT day, removedAt, seq FROM ${source} AND ${keyIs('<')}
     AND NOT (day = ? AND removedAt BETWEEN ? AND ? AND ${LOOK} IS ?)
     ORDER BY ${columns.join(' DESC, ')} DESC LIMIT 1`,
    [...valuesOf(end), end.day, earliest, end.removedAt, look],
  );
  const between = `${source} AND ${keyIs('<')} ${stop ? `AND ${keyIs('>')}` : ''}`;
  const bounds = [...valuesOf(end), ...valuesOf(stop)];
  const [rest] = await sql.query<ItemKey & { count: number }>(
    `SELECT day, removedAt, seq, (SELECT count(*) FROM ${between}) AS count
     FROM ${between} ORDER BY ${columns.join()} LIMIT 1`,
    [...bounds, ...bounds],
  );
  if (!rest) return;
  const { count, ...oldest } = rest;
  Object.assign(cluster, { count: cluster.count + count, oldest });
}

async function readAll(sql: Sql, list: Listing, after: ItemKey | null, count: number) {
  const clusters: Cluster[] = [];
  let lastLook: string | null = null;
  for (let size = count + 1; ; size = Math.max(size, LATER_READ)) {
    const outlines = await list.read(clusters.at(-1)?.oldest ?? after, size);
    for (const { quantity, look, ...key } of outlines) {
      const last = clusters.at(-1);
      const ownLook = list.opened?.every((span) => !spans(span, key)) ? look : null;
      if (last && ownLook && ownLook === lastLook && followsOn(last.oldest, key)) {
        Object.assign(last, { count: last.count + quantity, oldest: key });
      } else if (clusters.push({ count: quantity, newest: key, oldest: key }) > count)
        return clusters;
      lastLook = ownLook;
    }
    const last = clusters.at(-1);
    if (!last || outlines.length < size) return clusters;
    if (lastLook) await extend(sql, list, last, lastLook);
  }
}

/** Folding two taps would hide them both to save one row. */
const splitPair = ({ count, newest, oldest }: Cluster): Cluster[] =>
  count === 2 && newest !== oldest
    ? [newest, oldest].map((key) => ({ count: 1, newest: key, oldest: key }))
    : [{ count, newest, oldest }];

/**
 * The `count` rows of a list that follow `after`, and the start of the next if there is one. An
 * item on its own comes as a cluster whose two ends are the same.
 */
export const readClusters = async (...what: Parameters<typeof readAll>) =>
  (await readAll(...what)).flatMap(splitPair);
