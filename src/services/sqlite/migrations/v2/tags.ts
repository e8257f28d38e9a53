const addNew = `
  INSERT INTO tag_totals SELECT DISTINCT value, new.quantity FROM json_each(new.tagIds)
  WHERE new.deleted = 0 ON CONFLICT (tagId) DO UPDATE SET total = total + excluded.total;`;

export const tags = `
CREATE TABLE tag_totals (tagId TEXT PRIMARY KEY, total INTEGER NOT NULL) WITHOUT ROWID;
INSERT INTO tag_totals
SELECT tagId, sum(quantity) FROM item_tags CROSS JOIN items USING (seq) GROUP BY tagId;
CREATE TRIGGER tag_totals_insert AFTER INSERT ON items WHEN new.tagIds <> '[]' BEGIN ${addNew} END;
CREATE TRIGGER tag_totals_update AFTER UPDATE OF quantity, tagIds, deleted ON items
WHEN new.tagIds <> '[]' OR old.tagIds <> '[]' BEGIN
  ${addNew}
  UPDATE tag_totals SET total = total - old.quantity
  WHERE tagId IN (SELECT value FROM json_each(old.tagIds)) AND old.deleted = 0;
END;
`;
