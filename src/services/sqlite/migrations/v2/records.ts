import { trackedTable } from '../v1/tracked';

const TABLES = 'categories tags runs goals keeps journal items starting_counts'.split(' ');

const photosOf = (row: 'old' | 'new') =>
  `SELECT DISTINCT value FROM json_each(${row}.extra, '$.photos') WHERE ${row}.deleted = 0`;

const useNew = `
  INSERT INTO sync_photos (name, uses) SELECT value, 1 FROM (${photosOf('new')}) WHERE true
  ON CONFLICT (name) DO UPDATE SET uses = uses + 1, checked = checked AND uses > 0, unusedSince = NULL;`;

// `extra` is a JSON object of the fields that have no column, or null when there are none.
// `sync_photos.uses` now counts live journal entries as well as live items.
export const records = `
${trackedTable('starting_counts', 'count INTEGER NOT NULL, day TEXT NOT NULL')}
${TABLES.map((table) => `ALTER TABLE ${table} ADD COLUMN extra TEXT;`).join('\n')}

CREATE TRIGGER entry_photos_insert AFTER INSERT ON journal
WHEN new.extra IS NOT NULL BEGIN ${useNew} END;
CREATE TRIGGER entry_photos_update AFTER UPDATE OF extra, deleted ON journal
WHEN new.extra IS NOT old.extra OR new.deleted <> old.deleted BEGIN
  ${useNew}
  UPDATE sync_photos SET uses = uses - 1 WHERE name IN (${photosOf('old')});
END;
`;
