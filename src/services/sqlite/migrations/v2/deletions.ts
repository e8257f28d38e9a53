/**
 * In a trigger on a record that has just been deleted: when its 30 days begin on this device. Its
 * own stamp can be far older, from a clock that is behind or a device that was long offline.
 */
export const DELETED_HERE_AT = 'max(new.updatedAt, (SELECT earliest FROM deletion_clock))';

/** A bare tap that was never live here may be one that 1.0.0 took back with Undo. */
const worthListing = (row: string) => `${row}.deleted = 1 AND ${row}.createdAt <> 0 AND
  (${row}.quantity > 1 OR coalesce(${row}.name, ${row}.note, ${row}.beforePhoto, ${row}.afterPhoto) IS NOT NULL)`;

// Both tables stay on this device. `deleted_items` is what Recently deleted holds or once held.
export const deletions = `
CREATE TABLE deletion_clock (latest INTEGER NOT NULL, behindSince INTEGER, earliest INTEGER NOT NULL);
INSERT INTO deletion_clock VALUES (0, NULL, 0);

CREATE TABLE deleted_items (seq INTEGER PRIMARY KEY, deletedAt INTEGER NOT NULL);
CREATE INDEX deleted_items_by_time ON deleted_items (deletedAt);
INSERT INTO deleted_items SELECT seq, updatedAt FROM items WHERE ${worthListing('items')};

CREATE TRIGGER deleted_items_insert AFTER INSERT ON items WHEN ${worthListing('new')} BEGIN
  INSERT INTO deleted_items VALUES (new.seq, new.updatedAt);
END;
CREATE TRIGGER deleted_items_update AFTER UPDATE OF deleted, createdAt ON items
WHEN new.deleted OR old.deleted BEGIN
  DELETE FROM deleted_items WHERE seq = new.seq AND (new.deleted = 0 OR new.createdAt = 0);
  INSERT INTO deleted_items SELECT new.seq, ${DELETED_HERE_AT}
  WHERE new.deleted > old.deleted AND new.createdAt <> 0;
  INSERT INTO deleted_items SELECT new.seq, new.updatedAt WHERE ${worthListing('new')}
  ON CONFLICT DO NOTHING;
END;
`;
