import { DELETED_HERE_AT } from './deletions';

// `journal_versions` and `journal_steps` stay on this device. A tombstone has no words, so the first
// trigger keeps them, whether the delete was made here or arrived by sync.
export const journal = `
CREATE TABLE journal_versions (
  seq INTEGER PRIMARY KEY,
  entryId TEXT NOT NULL,
  reason TEXT NOT NULL,
  keptAt INTEGER NOT NULL,
  day TEXT NOT NULL,
  mood INTEGER,
  photos TEXT NOT NULL,
  textSeen TEXT,
  text TEXT NOT NULL
);
CREATE INDEX journal_versions_by_entry ON journal_versions (entryId);
CREATE INDEX journal_versions_deleted ON journal_versions (keptAt) WHERE reason = 'deleted';
CREATE VIEW journal_kept_photos AS SELECT value AS name FROM journal_versions, json_each(photos);

CREATE TRIGGER journal_deleted AFTER UPDATE OF deleted ON journal WHEN new.deleted > old.deleted BEGIN
  INSERT INTO journal_versions (entryId, reason, keptAt, day, mood, photos, textSeen, text)
  VALUES (old.id, 'deleted', ${DELETED_HERE_AT}, old.day, old.mood, coalesce(old.extra ->> 'photos', '[]'),
    old.textSeen, old.text || coalesce(old.extra ->> 'overflow', ''));
END;
CREATE TRIGGER journal_revived AFTER UPDATE OF deleted ON journal WHEN new.deleted < old.deleted BEGIN
  UPDATE journal_versions SET reason = 'whole', keptAt = min(keptAt, new.updatedAt)
  WHERE entryId = old.id AND reason = 'deleted';
END;

CREATE TABLE journal_steps (entryId TEXT PRIMARY KEY, step INTEGER NOT NULL) WITHOUT ROWID;

CREATE INDEX items_pictured_by_date ON items (day, removedAt)
  WHERE deleted = 0 AND coalesce(beforePhoto, afterPhoto) IS NOT NULL;
`;
