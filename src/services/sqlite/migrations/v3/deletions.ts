// A row for each time that an item is deleted or brought back. The two alternate, so a live item
// with an odd number of rows since a backup was deleted when that backup was made.
export const deletions = `
CREATE TABLE deletion_log (position INTEGER PRIMARY KEY, seq INTEGER NOT NULL);
CREATE TRIGGER deletion_log_update AFTER UPDATE OF deleted ON items
WHEN new.deleted <> old.deleted BEGIN
  INSERT INTO deletion_log (seq) VALUES (new.seq);
END;
`;
