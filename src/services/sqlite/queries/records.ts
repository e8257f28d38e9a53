import type { RecordKind, RecordOf } from '@/domain/records';
import type { RecordQueries, Topic } from '../../types/store';
import { LAYOUTS } from '../layouts';
import { IN_LIST, type Sql, type SqlValue } from '../sql';

const DECODE = {
  plain: (column: string) => column,
  flag: (column: string) => `json(iif(${column}, 'true', 'false'))`,
  json: (column: string) => `json(${column})`,
};

/** An SQL expression for a row of a kind's table as the JSON text of its record. */
export function recordJson(kind: RecordKind): string {
  const { table, columns } = LAYOUTS[kind];
  const pairs = Object.entries(columns).map(
    ([name, encoding]) => `'${name}', ${DECODE[encoding](`${table}.${name}`)}`,
  );
  const fromColumns = `json_object(${pairs.join(', ')})`;
  // The two objects are joined as text, because `json_patch` would drop fields that are null.
  const extra = `${table}.extra`;
  const joined = `substr(${extra}, 1, length(${extra}) - 1) || ',' || substr(${fromColumns}, 2)`;
  return `iif(${extra} IS NULL, ${fromColumns}, json(${joined}))`;
}

/** The fields of a record that have no column, or null when there are none. */
function extraOf(record: object, columns: ReadonlySet<string>) {
  if (Object.keys(record).every((field) => columns.has(field))) return null;
  const extra = Object.entries(record).filter(
    ([field, value]) => !columns.has(field) && value !== undefined,
  );
  return extra.length ? Object.fromEntries(extra) : null;
}

/** The records of a kind's table that `clauses` (JOIN, WHERE, ORDER BY, LIMIT) select. */
export async function selectRecords<K extends RecordKind>(
  sql: Sql,
  kind: K,
  clauses: string,
  params?: readonly SqlValue[],
): Promise<RecordOf<K>[]> {
  const rows = await sql.query<{ record: string }>(
    `SELECT ${recordJson(kind)} AS record FROM ${LAYOUTS[kind].table} ${clauses}`,
    params,
  );
  return rows.map(({ record }) => JSON.parse(record) as RecordOf<K>);
}

export const recordQueries = (about: (reads: Topic[], writes?: Topic[]) => Sql): RecordQueries => ({
  get: async (kind, ids) =>
    ids.length
      ? selectRecords(about([kind]), kind, `WHERE id ${IN_LIST}`, [JSON.stringify(ids)])
      : [],

  live: (kind) => selectRecords(about([kind]), kind, 'WHERE deleted = 0'),

  async put(kind, records, mark = 'unsent', origin = 'here') {
    if (records.length === 0) return;
    const { table, columns, search, setOnce } = LAYOUTS[kind];
    const fields = Object.keys(columns) as (keyof RecordOf<typeof kind> & string)[];
    const withColumn = new Set<string>(fields);
    const names = [...fields, 'extra', 'unsent', ...(search ? ['search'] : [])];
    const rows = records.map((record) => [
      ...fields.map((field) => record[field]),
      extraOf(record, withColumn),
      mark === 'unsent',
      search?.(record),
    ]);
    const valueOf = (name: PropertyKey) => `value ->> ${names.indexOf(String(name))}`;
    const once = setOnce?.(valueOf, origin) ?? {};
    // `->>` turns booleans into 0 or 1 and lists into text. An upsert, unlike INSERT OR REPLACE,
    // fires the update triggers that keep the totals right.
    await about([], mark === 'unsent' ? [kind, 'unsent'] : [kind]).query(
      `INSERT INTO ${table} (${[...names, ...Object.keys(once)].join(', ')})
       SELECT ${[...names.map(valueOf), ...Object.values(once)].join(', ')} FROM json_each(?) WHERE true
       ON CONFLICT (id) DO UPDATE SET ${names
         .filter((name) => name !== 'id')
         .map((name) => `${name} = excluded.${name}`)
         .join(', ')}`,
      [JSON.stringify(rows)],
    );
  },
});
