/** Each table of totals, with its key column and that key's value for an item row. */
const TOTALS = [
  ['day_totals', 'day', (row: string) => `${row}.day`],
  ['outcome_totals', 'outcome', (row: string) => `${row}.outcome`],
  ['category_totals', 'categoryId', (row: string) => `coalesce(${row}.categoryId, '')`],
] as const;

const create = TOTALS.map(
  ([table, key]) =>
    `CREATE TABLE ${table} (${key} TEXT PRIMARY KEY, total INTEGER NOT NULL) WITHOUT ROWID;`,
).join('\n');

const addNew = TOTALS.map(
  ([table, key, value]) => `
  INSERT INTO ${table} SELECT ${value('new')}, new.quantity WHERE new.deleted = 0
  ON CONFLICT (${key}) DO UPDATE SET total = total + excluded.total;`,
).join('');

const subtractOld = TOTALS.map(
  ([table, key, value]) => `
  UPDATE ${table} SET total = total - old.quantity WHERE ${key} = ${value('old')} AND old.deleted = 0;
  DELETE FROM ${table} WHERE ${key} = ${value('old')} AND total = 0;`,
).join('');

export const totals = `
${create}
CREATE TRIGGER totals_insert AFTER INSERT ON items BEGIN ${addNew} END;
CREATE TRIGGER totals_update AFTER UPDATE OF quantity, day, outcome, categoryId, deleted ON items
BEGIN ${addNew} ${subtractOld} END;

CREATE TABLE streak_starts (day TEXT PRIMARY KEY) WITHOUT ROWID;
CREATE TRIGGER streak_day_filled AFTER INSERT ON day_totals BEGIN
  DELETE FROM streak_starts WHERE day = date(new.day, '+1 day');
  INSERT INTO streak_starts SELECT new.day
  WHERE NOT EXISTS (SELECT 1 FROM day_totals WHERE day = date(new.day, '-1 day'));
END;
CREATE TRIGGER streak_day_emptied AFTER DELETE ON day_totals BEGIN
  DELETE FROM streak_starts WHERE day = old.day;
  INSERT INTO streak_starts SELECT day FROM day_totals WHERE day = date(old.day, '+1 day');
END;
`;
