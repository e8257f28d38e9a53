import { trackedTable } from './tracked';

const linkTags = `
  INSERT INTO item_tags SELECT DISTINCT value, new.day, new.removedAt, new.seq
  FROM json_each(new.tagIds) WHERE new.deleted = 0;`;

// `item_words` holds every word that has been in a name or note, so that a search for any other
// ends without reading the items. The text is split by making a JSON list of it.
const addWords = `
  INSERT INTO item_words
  SELECT value FROM json_each('[' || replace(json_quote(new.search), ' ', '","') || ']') WHERE true
  ON CONFLICT DO NOTHING;`;

export const items = `
${trackedTable(
  'items',
  `quantity INTEGER NOT NULL CHECK (quantity BETWEEN 1 AND 999),
  day TEXT NOT NULL,
  removedAt INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  outcome TEXT NOT NULL,
  categoryId TEXT,
  tagIds TEXT NOT NULL,
  challengeRunId TEXT,
  beforePhoto TEXT,
  afterPhoto TEXT,
  name TEXT,
  note TEXT,
  search TEXT NOT NULL`,
)}
CREATE INDEX items_by_date ON items (day, removedAt) WHERE deleted = 0;
CREATE INDEX items_by_logging ON items (createdAt) WHERE deleted = 0;
CREATE INDEX items_by_category ON items (categoryId, day, removedAt) WHERE deleted = 0;
CREATE INDEX items_by_outcome ON items (outcome, categoryId, day, removedAt) WHERE deleted = 0;
CREATE INDEX items_by_run ON items (challengeRunId) WHERE deleted = 0 AND challengeRunId IS NOT NULL;
CREATE INDEX items_by_text ON items (day, removedAt, seq, search) WHERE deleted = 0 AND search <> '';
CREATE INDEX items_with_photos ON items (deleted, updatedAt, beforePhoto, afterPhoto)
  WHERE beforePhoto IS NOT NULL OR afterPhoto IS NOT NULL;

CREATE TABLE item_tags (
  tagId TEXT NOT NULL,
  day TEXT NOT NULL,
  removedAt INTEGER NOT NULL,
  seq INTEGER NOT NULL,
  PRIMARY KEY (tagId, day, removedAt, seq)
) WITHOUT ROWID;
CREATE TRIGGER item_tags_insert AFTER INSERT ON items WHEN new.tagIds <> '[]' BEGIN ${linkTags} END;
CREATE TRIGGER item_tags_update AFTER UPDATE OF tagIds, day, removedAt, deleted ON items BEGIN
  DELETE FROM item_tags WHERE tagId IN (SELECT value FROM json_each(old.tagIds))
    AND day = old.day AND removedAt = old.removedAt AND seq = old.seq;
  ${linkTags}
END;

CREATE TABLE item_words (word TEXT PRIMARY KEY) WITHOUT ROWID;
CREATE TRIGGER item_words_insert AFTER INSERT ON items WHEN new.search <> '' BEGIN ${addWords} END;
CREATE TRIGGER item_words_update AFTER UPDATE OF search ON items WHEN new.search <> old.search
BEGIN ${addWords} END;
`;
