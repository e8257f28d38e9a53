import { deletions } from './deletions';

// The text is split by making a JSON list of it.
const wordsOf = (search: string) =>
  `json_each('[' || replace(json_quote(${search}), ' ', '","') || ']')`;

const addWords = `
  INSERT INTO item_words SELECT DISTINCT value, 1 FROM ${wordsOf('new.search')} WHERE new.search <> ''
  ON CONFLICT DO UPDATE SET uses = uses + 1;`;

const oldWords = `old.search <> '' AND word IN (SELECT value FROM ${wordsOf('old.search')})`;

// `item_words` now counts the items that hold each word, so that a word goes with its last item.
export const items = `
DROP TRIGGER item_words_insert;
DROP TRIGGER item_words_update;
DROP TABLE item_words;
CREATE TABLE item_words (word TEXT PRIMARY KEY, uses INTEGER NOT NULL) WITHOUT ROWID;
INSERT INTO item_words SELECT value, count(DISTINCT seq) FROM items, ${wordsOf('search')}
WHERE search <> '' GROUP BY value;
CREATE TRIGGER item_words_insert AFTER INSERT ON items WHEN new.search <> '' BEGIN ${addWords} END;
CREATE TRIGGER item_words_update AFTER UPDATE OF search ON items WHEN new.search <> old.search
BEGIN
  ${addWords}
  UPDATE item_words SET uses = uses - 1 WHERE ${oldWords};
  DELETE FROM item_words WHERE uses = 0 AND ${oldWords};
END;

DROP INDEX items_by_logging;
CREATE INDEX items_by_storing ON items (seq) WHERE deleted = 0;
${deletions}`;
