/** How many characters `word_parts` keeps, from each place in a word. */
export const PART_LENGTH = 8;

/**
 * The words of an item, split by making a JSON list of its text. A NUL ends a word too, since
 * `substr` stops at one; backslashes are respelled first so that only a real NUL is taken for one.
 */
function wordsOf(row: string) {
  const quoted = `json_quote(replace(${row}.search, char(10), ' '))`;
  const spaced = String.raw`replace(replace(${quoted}, '\\', '\u005c'), '\u0000', ' ')`;
  return `json_each('[' || replace(${spaced}, ' ', '","') || ']')`;
}

const isIndexed = (row: string) => `${row}.deleted = 0 AND ${row}.search <> ''`;

/** A join of each word of an item to its row in `words`. */
const storedWordsOf = (row: string) => `${wordsOf(row)} CROSS JOIN words ON word = value`;

const partsOf = (row: string) => `
  WITH RECURSIVE places(at) AS (
    SELECT 1 UNION ALL SELECT at + 1 FROM places WHERE at < length(${row}.word)
  ) SELECT substr(${row}.word, at, ${PART_LENGTH}) AS part FROM places`;

const addNew = `
  INSERT INTO words (word) SELECT value FROM ${wordsOf('new')} WHERE true ON CONFLICT DO NOTHING;
  INSERT INTO item_words SELECT words.id, new.day, new.removedAt, new.seq
  FROM ${storedWordsOf('new')} WHERE true ON CONFLICT DO NOTHING;`;

const CHANGED = `(new.search, new.day, new.removedAt, new.deleted)
  <> (old.search, old.day, old.removedAt, old.deleted)`;

// Search's index, since the browser's SQLite has no full-text search. `word_parts` leads from any
// piece of text to the `words` that hold it, and `item_words` from a word to its live items, in the
// order of the list. A word goes with its last item, so that erased text leaves nothing behind.
export const words = `
DROP TRIGGER item_words_insert;
DROP TRIGGER item_words_update;
DROP TABLE item_words;

CREATE TABLE words (id INTEGER PRIMARY KEY, word TEXT NOT NULL UNIQUE);
CREATE TABLE word_parts (
  part TEXT NOT NULL,
  wordId INTEGER NOT NULL,
  PRIMARY KEY (part, wordId)
) WITHOUT ROWID;
CREATE TRIGGER word_parts_insert AFTER INSERT ON words BEGIN
  INSERT INTO word_parts SELECT part, new.id FROM (${partsOf('new')}) WHERE true ON CONFLICT DO NOTHING;
END;
CREATE TRIGGER word_parts_delete AFTER DELETE ON words BEGIN
  DELETE FROM word_parts WHERE wordId = old.id AND part IN (${partsOf('old')});
END;

CREATE TABLE item_words (
  wordId INTEGER NOT NULL,
  day TEXT NOT NULL,
  removedAt INTEGER NOT NULL,
  seq INTEGER NOT NULL,
  PRIMARY KEY (wordId, day, removedAt, seq)
) WITHOUT ROWID;
CREATE TRIGGER words_unused AFTER DELETE ON item_words BEGIN
  DELETE FROM words
  WHERE id = old.wordId AND NOT EXISTS (SELECT 1 FROM item_words WHERE wordId = old.wordId);
END;

INSERT INTO words (word) SELECT DISTINCT value FROM items, ${wordsOf('items')}
WHERE ${isIndexed('items')};
INSERT INTO item_words SELECT DISTINCT words.id, day, removedAt, seq
FROM items CROSS JOIN ${storedWordsOf('items')} WHERE ${isIndexed('items')};

CREATE TRIGGER item_words_insert AFTER INSERT ON items WHEN ${isIndexed('new')} BEGIN ${addNew} END;
CREATE TRIGGER item_words_remove BEFORE UPDATE OF search, day, removedAt, deleted ON items
WHEN ${isIndexed('old')} AND ${CHANGED} BEGIN
  DELETE FROM item_words WHERE wordId IN (SELECT words.id FROM ${storedWordsOf('old')})
    AND day = old.day AND removedAt = old.removedAt AND seq = old.seq;
END;
CREATE TRIGGER item_words_update AFTER UPDATE OF search, day, removedAt, deleted ON items
WHEN ${isIndexed('new')} AND ${CHANGED} BEGIN ${addNew} END;
`;
