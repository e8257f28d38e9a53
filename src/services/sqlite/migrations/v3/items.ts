/** Queries repeat these word for word, or SQLite would not use their indexes. */
export const IS_WAITING = `extra ->> 'waiting' = 1`;
export const HAS_RECIPIENT = `outcome = 'donated' AND extra ->> 'givenTo' <> ''`;

const sale = (row: string, part: string) =>
  `iif(${row}.outcome = 'sold', ${row}.extra ->> '$.soldFor.${part}', NULL)`;

export const saleCurrency = (row: string) => `ifnull(${sale(row, 'currency')}, '')`;
export const saleAmount = (row: string) => `ifnull(${sale(row, 'amount')}, 0)`;

const KEY = 'waiting, outcome, month, categoryId, currency';

/** An item is summed under each of its tags, and under '' with all others. */
const tagsOf = (row: string) =>
  `(SELECT '' AS tagId UNION SELECT value FROM json_each(${row}.tagIds))`;

const keyOf = (row: string) => `ifnull(${row}.extra ->> 'waiting' = 1, 0), ${row}.outcome,
  substr(${row}.day, 1, 7), ifnull(${row}.categoryId, ''), ${saleCurrency(row)}`;

const HELD_OLD = `tagId IN ${tagsOf('old')} AND (${KEY}) = (${keyOf('old')})`;

const addNew = `
  INSERT INTO item_totals SELECT tagId, ${keyOf('new')}, new.quantity, ${saleAmount('new')}
  FROM ${tagsOf('new')} WHERE new.deleted = 0
  ON CONFLICT DO UPDATE SET things = things + excluded.things, amount = amount + excluded.amount;`;

// `item_totals` gives the waiting count, the sales and a filter's total without reading items.
export const items = `
CREATE INDEX items_by_waiting ON items (day, removedAt) WHERE deleted = 0 AND ${IS_WAITING};
CREATE INDEX items_with_recipient ON items (updatedAt) WHERE deleted = 0 AND ${HAS_RECIPIENT};
DROP TRIGGER tag_totals_insert;
DROP TRIGGER tag_totals_update;
DROP TABLE tag_totals;
CREATE TABLE item_totals (
  tagId TEXT NOT NULL,
  waiting INTEGER NOT NULL,
  outcome TEXT NOT NULL,
  month TEXT NOT NULL,
  categoryId TEXT NOT NULL,
  currency TEXT NOT NULL,
  things INTEGER NOT NULL,
  amount INTEGER NOT NULL,
  PRIMARY KEY (tagId, ${KEY})
) WITHOUT ROWID;
INSERT INTO item_totals SELECT tagId, ${keyOf('items')}, sum(quantity), sum(${saleAmount('items')})
FROM (SELECT '' AS tagId, seq FROM items UNION ALL SELECT tagId, seq FROM item_tags)
CROSS JOIN items USING (seq) WHERE deleted = 0 GROUP BY 1, 2, 3, 4, 5, 6;
CREATE TRIGGER item_totals_insert AFTER INSERT ON items BEGIN ${addNew} END;
CREATE TRIGGER item_totals_update
AFTER UPDATE OF quantity, day, outcome, categoryId, tagIds, extra, deleted ON items BEGIN
  ${addNew}
  UPDATE item_totals SET things = things - old.quantity, amount = amount - ${saleAmount('old')}
  WHERE ${HELD_OLD} AND old.deleted = 0;
  DELETE FROM item_totals WHERE ${HELD_OLD} AND things = 0;
END;
`;
