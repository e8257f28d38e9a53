import {
  type Cluster,
  CLUSTER_PAUSE_MS,
  followsOn,
  type ItemKey,
  type Span,
  spans,
} from '@/domain/clusters';
import { ITEM_FIELD_NAMES, PERSONAL_FIELDS } from '@/domain/itemFields';
import { IS_PERSONAL, itemValue } from '../layouts';
import type { Sql } from '../sql';
import { type Clause, joined } from './clauses';

/** A cluster's day and count are its own. */
const SHARED_FIELDS = ITEM_FIELD_NAMES.filter(
  (field) => ![...PERSONAL_FIELDS, 'day', 'quantity'].includes(field),
);

/** All that a bare tap says, as text. Null for a pile, and for an item with words or photos. */
export const FOLD_KEY = `iif(quantity > 1 OR ${IS_PERSONAL}, NULL,
  json_array(${SHARED_FIELDS.map(itemValue).join()}, challengeRunId))`;

export const OUTLINE = `day, removedAt, seq, quantity, ${FOLD_KEY} AS foldKey`;

/** As much of an item as folding needs. */
export type Outline = ItemKey & { quantity: number; foldKey: string | null };

const ORDERS = {
  date: ['day', 'removedAt', 'seq'],
  logging: ['loggedAt', 'seq'],
} as const;

interface Listing {
  order: keyof typeof ORDERS;
  /** The next items of the list. Items that look the same must all be in it, or none of them. */
  read(after: ItemKey | null, count: number): Promise<Outline[]>;
  /** The list leaves no item out. */
  isWhole: boolean;
  /** Where items stay apart. Without it, nothing is folded. */
  opened?: readonly Span[];
}

/** Items in a row that are known to fold together, or one item. */
type Stretch = Cluster & Pick<Outline, 'foldKey'>;

/** Enough to pass many short clusters in one query, and few enough to cost nothing in a long one. */
const LATER_READ = 200;

const keyJson = (row: string) =>
  `json_object('day', ${row}.day, 'removedAt', ${row}.removedAt, 'seq', ${row}.seq)`;

const isOutside = ({ newest, oldest }: Span): Clause => [
  'AND NOT (day = ? AND (removedAt BETWEEN ? AND ? OR head.removedAt BETWEEN ? AND ?))',
  ...[newest.day, oldest.removedAt, newest.removedAt, oldest.removedAt, newest.removedAt],
];

/**
 * The next `count` stretches of all items. Each is a `head`, with the taps that look the same,
 * directly follow it and are within one pause of it. SQLite counts those, so none of them is read.
 */
async function readStretches(
  sql: Sql,
  { order, opened = [] }: Listing,
  after: ItemKey,
  count: number,
) {
  const columns = ORDERS[order];
  const source = `items INDEXED BY items_by_${order} WHERE deleted = 0`;
  const keyOf = (row: string) => `(${columns.map((column) => `${row}.${column}`).join()})`;
  const below = (row: string) => `SELECT seq FROM ${source} AND ${keyOf('items')} < ${keyOf(row)}`;
  const first = `ORDER BY ${columns.join(' DESC, ')} DESC LIMIT 1`;
  const between = `${source} AND ${keyOf('items')} <= ${keyOf('head')}
    AND ${keyOf('items')} > (${columns.map((column) => `ifnull(stop.${column}, -1)`).join()})`;
  const [outsideOpened, ...spanParams] = joined(opened.map(isOutside), ' ');

  const rows = await sql.query<{ stretch: string }>(
    `WITH RECURSIVE stretches (headSeq, headKey, stopSeq) AS (
       SELECT NULL, NULL, (${below('last')} ${first}) FROM items AS last WHERE seq = ?
       UNION ALL
       SELECT seq, foldKey, (${below('head')} AND (
         day = head.day AND removedAt BETWEEN head.removedAt - ${CLUSTER_PAUSE_MS} AND head.removedAt
         AND ${FOLD_KEY} = foldKey ${outsideOpened}) IS NOT 1 ${first})
       FROM stretches CROSS JOIN (SELECT *, ${FOLD_KEY} AS foldKey FROM items) AS head ON seq = stopSeq
       LIMIT ? OFFSET 1
     )
     SELECT json_object(
       'foldKey', headKey,
       'count', head.quantity - 1 + (SELECT count(*) FROM ${between}),
       'newest', ${keyJson('head')},
       'oldest', json((SELECT ${keyJson('items')} FROM ${between} ORDER BY ${columns.join()} LIMIT 1))
     ) AS stretch
     FROM stretches CROSS JOIN items AS head ON head.seq = headSeq
     LEFT JOIN items AS stop ON stop.seq = stopSeq`,
    [after.seq, ...spanParams, count],
  );
  return rows.map(({ stretch }) => JSON.parse(stretch) as Stretch);
}

async function readAll(sql: Sql, list: Listing, after: ItemKey | null, count: number) {
  const clusters: Stretch[] = [];

  function add(stretch: Stretch, mayStartRow: boolean) {
    const last = clusters.at(-1);
    const foldKey = list.opened?.every((span) => !spans(span, stretch.newest))
      ? stretch.foldKey
      : null;
    if (last && foldKey && foldKey === last.foldKey && followsOn(last.oldest, stretch.newest)) {
      Object.assign(last, { count: last.count + stretch.count, oldest: stretch.oldest });
    } else if (mayStartRow) clusters.push({ ...stretch, foldKey });
  }

  for (let size = count + 1; clusters.length <= count; size = Math.max(size, LATER_READ)) {
    const outlines = await list.read(clusters.at(-1)?.oldest ?? after, size);
    for (const { quantity, foldKey, ...key } of outlines) {
      add({ count: quantity, foldKey, newest: key, oldest: key }, true);
    }
    const last = clusters.at(-1);
    if (!last || outlines.length < size || clusters.length > count) break;
    // A filter may leave out any stretch but one that carries the last row on.
    const wanted = list.isWhole ? count + 2 - clusters.length : 1;
    if (!list.isWhole && !last.foldKey) continue;
    for (const one of await readStretches(sql, list, last.oldest, wanted)) add(one, list.isWhole);
  }
  return clusters.slice(0, count + 1);
}

/** Folding two taps would hide them both to save one row. */
const splitPair = ({ count, newest, oldest }: Cluster): Cluster[] =>
  count === 2 && newest.seq !== oldest.seq
    ? [newest, oldest].map((key) => ({ count: 1, newest: key, oldest: key }))
    : [{ count, newest, oldest }];

/**
 * The `count` rows of a list that follow `after`, and the start of the next if there is one. An
 * item on its own comes as a cluster whose two ends are the same.
 */
export const readClusters = async (...what: Parameters<typeof readAll>) =>
  (await readAll(...what)).flatMap(splitPair);
