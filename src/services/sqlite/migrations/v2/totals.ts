const keyOf = (row: string) => `substr(${row}.day, 1, 7), coalesce(${row}.categoryId, '')`;

const addNew = `
  INSERT INTO month_totals SELECT ${keyOf('new')}, new.quantity WHERE new.deleted = 0
  ON CONFLICT (month, categoryId) DO UPDATE SET total = total + excluded.total;`;

// Colours a wall that is too large to read item by item.
export const totals = `
CREATE TABLE month_totals (
  month TEXT NOT NULL,
  categoryId TEXT NOT NULL,
  total INTEGER NOT NULL,
  PRIMARY KEY (month, categoryId)
) WITHOUT ROWID;
INSERT INTO month_totals
SELECT ${keyOf('items')}, sum(quantity) FROM items WHERE deleted = 0 GROUP BY 1, 2;
CREATE TRIGGER month_totals_insert AFTER INSERT ON items BEGIN ${addNew} END;
CREATE TRIGGER month_totals_update AFTER UPDATE OF quantity, day, categoryId, deleted ON items BEGIN
  ${addNew}
  UPDATE month_totals SET total = total - old.quantity
  WHERE (month, categoryId) = (${keyOf('old')}) AND old.deleted = 0;
  DELETE FROM month_totals WHERE (month, categoryId) = (${keyOf('old')}) AND total = 0;
END;
`;
