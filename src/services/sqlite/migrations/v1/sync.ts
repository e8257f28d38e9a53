const photosOf = (row: 'old' | 'new') =>
  `SELECT name FROM (SELECT ${row}.beforePhoto AS name UNION SELECT ${row}.afterPhoto)
  WHERE name IS NOT NULL AND ${row}.deleted = 0`;

const useNew = `
  INSERT INTO sync_photos (name, uses) SELECT name, 1 FROM (${photosOf('new')}) WHERE true
  ON CONFLICT (name) DO UPDATE SET uses = uses + 1, checked = checked AND uses > 0, unusedSince = NULL;`;

// `uses` counts the live items that name a photo. `checked` is 0 until sync has compared this
// device's file with the sync store's.
export const sync = `
CREATE TABLE sync_link (
  account TEXT,
  copyId TEXT,
  cursor TEXT,
  erased INTEGER NOT NULL
);
INSERT INTO sync_link (erased) VALUES (0);

CREATE TABLE sync_aside (key TEXT PRIMARY KEY, reason TEXT NOT NULL, payload TEXT NOT NULL);
CREATE INDEX sync_aside_by_reason ON sync_aside (reason);

CREATE TABLE sync_photos (
  name TEXT PRIMARY KEY,
  uses INTEGER NOT NULL DEFAULT 0,
  inCloud INTEGER NOT NULL DEFAULT 0,
  checked INTEGER NOT NULL DEFAULT 0,
  unusedSince INTEGER
) WITHOUT ROWID;
CREATE INDEX sync_photos_open ON sync_photos (name) WHERE uses > 0 AND checked + inCloud < 2;
CREATE INDEX sync_photos_unused ON sync_photos (unusedSince) WHERE uses = 0 AND inCloud = 1;

CREATE TRIGGER sync_photos_insert AFTER INSERT ON items
WHEN coalesce(new.beforePhoto, new.afterPhoto) IS NOT NULL BEGIN ${useNew} END;
CREATE TRIGGER sync_photos_update AFTER UPDATE OF beforePhoto, afterPhoto, deleted ON items
WHEN coalesce(new.beforePhoto, new.afterPhoto, old.beforePhoto, old.afterPhoto) IS NOT NULL BEGIN
  ${useNew}
  UPDATE sync_photos SET uses = uses - 1 WHERE name IN (${photosOf('old')});
END;
`;
